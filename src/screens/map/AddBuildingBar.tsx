import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '@/components/common/Button';
import {FloatingBar} from '@/components/common/FloatingBar';

/** In a narrower window, two buttons with icons would wrap their labels. */
const MIN_ICON_WINDOW_WIDTH = 380;

interface AddBuildingBarProps {
  onAdd: () => void;
  /** Without it, "Same as last" is not offered. */
  onRepeat?: () => void;
}

export function AddBuildingBar({onAdd, onRepeat}: AddBuildingBarProps): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const hasIcons = !onRepeat || width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <FloatingBar>
      {onRepeat && (
        <Button
          label={t('map.sameAsLast')}
          icon={hasIcons ? 'content-copy' : undefined}
          variant="secondary"
          isPill
          onPress={onRepeat}
          style={styles.button}
        />
      )}
      <Button
        label={t('map.addBuilding')}
        icon={hasIcons ? 'plus' : undefined}
        variant="accent"
        isPill
        onPress={onAdd}
        style={styles.button}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
