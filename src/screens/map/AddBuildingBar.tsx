import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '@/components/common/Button';
import {FloatingBar} from '@/components/common/FloatingBar';
import type {SurveyActions} from './useSurveyActions';

/** In a narrower window, two buttons with icons would wrap their labels. */
const MIN_ICON_WINDOW_WIDTH = 380;

interface AddBuildingBarProps {
  actions: SurveyActions;
  hasLastRecord: boolean;
}

export function AddBuildingBar({actions, hasLastRecord}: AddBuildingBarProps): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const hasIcons = !hasLastRecord || width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <FloatingBar>
      {hasLastRecord && (
        <Button
          label={t('map.sameAsLast')}
          icon={hasIcons ? 'content-copy' : undefined}
          variant="secondary"
          isPill
          onPress={() => actions.saveRecords({kind: 'crosshair'}, {kind: 'lastRecord'})}
          style={styles.button}
        />
      )}
      <Button
        label={t('map.addBuilding')}
        icon={hasIcons ? 'plus' : undefined}
        variant="accent"
        isPill
        onPress={() => actions.startRecord({kind: 'crosshair'})}
        style={styles.button}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
