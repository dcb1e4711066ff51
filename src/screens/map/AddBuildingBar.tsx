import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/common/Button';
import {FloatingBar} from '@/components/common/FloatingBar';
import type {SurveyActions} from './useSurveyActions';

interface AddBuildingBarProps {
  actions: SurveyActions;
  hasLastRecord: boolean;
}

export function AddBuildingBar({actions, hasLastRecord}: AddBuildingBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FloatingBar>
      {hasLastRecord && (
        <Button
          label={t('map.sameAsLast')}
          icon="content-copy"
          variant="secondary"
          isPill
          onPress={() => actions.saveRecords({kind: 'crosshair'}, {kind: 'lastRecord'})}
          style={styles.button}
        />
      )}
      <Button
        label={t('map.addBuilding')}
        icon="plus"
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
