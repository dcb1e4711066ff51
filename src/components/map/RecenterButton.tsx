import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/common/IconButton';
import {sizes, spacing} from '@/theme/tokens';

/** Fits a toast of two lines. */
const TOAST_CLEARANCE = 84;
/** From this width, the button fits beside the bottom bar and its toasts. */
const MIN_SIDE_BY_SIDE_WIDTH = sizes.dialogWidth + 2 * (sizes.touchTarget + spacing.xxxl);

interface RecenterButtonProps {
  mapWidth: number;
  /** The height of the map that the bottom bar and the safe area take. */
  coveredHeight: number;
  onPress: () => void;
}

/** Stands clear of the toast that follows a save, which is when the surveyor moves on. */
export function RecenterButton({
  mapWidth,
  coveredHeight,
  onPress,
}: RecenterButtonProps): ReactElement {
  const {t} = useTranslation();
  const bottom = coveredHeight + (mapWidth < MIN_SIDE_BY_SIDE_WIDTH ? TOAST_CLEARANCE : 0);
  return (
    <View style={[styles.container, {bottom}]}>
      <IconButton
        icon="crosshairs-gps"
        label={t('map.gps.recenter')}
        variant="floating"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', right: spacing.xl},
});
