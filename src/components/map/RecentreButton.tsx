import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/common/IconButton';
import {sizes, spacing} from '@/theme/tokens';

const TOAST_CLEARANCE = sizes.touchTarget + spacing.md;
/** From this width, the button fits beside the bottom bar and its toasts. */
const MIN_SIDE_BY_SIDE_WIDTH = sizes.dialogWidth + 2 * (sizes.touchTarget + spacing.xxxl);

interface RecentreButtonProps {
  mapWidth: number;
  /** The height of the map that the bottom bar and the safe area take. */
  coveredHeight: number;
  onPress: () => void;
}

/** Stands clear of the toast that follows a save, which is when the surveyor moves on. */
export function RecentreButton({
  mapWidth,
  coveredHeight,
  onPress,
}: RecentreButtonProps): ReactElement {
  const {t} = useTranslation();
  const bottom = coveredHeight + (mapWidth < MIN_SIDE_BY_SIDE_WIDTH ? TOAST_CLEARANCE : 0);
  return (
    <View style={[styles.container, {bottom}]}>
      <IconButton
        icon="crosshairs-gps"
        label={t('map.gps.recentre')}
        variant="floating"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', right: spacing.xl},
});
