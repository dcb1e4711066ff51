import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar} from '@/components/common/BottomBar';
import {Button} from '@/components/common/Button';
import {EmptyState} from '@/components/common/EmptyState';
import {Screen} from '@/components/common/Screen';
import {ScrollContent} from '@/components/common/ScrollContent';

interface StartStepProps {
  /** The name of the project to merge into, if the user has already chosen one. */
  projectName: string | undefined;
  onChooseFile: () => void;
}

export function StartStep({projectName, onChooseFile}: StartStepProps): ReactElement {
  const {t} = useTranslation();
  const footer = (
    <BottomBar>
      <Button
        label={t('projectImport.chooseFile')}
        icon="file-outline"
        onPress={onChooseFile}
        style={styles.expanded}
      />
    </BottomBar>
  );

  return (
    <Screen title={t('common.import')} footer={footer}>
      <ScrollContent contentContainerStyle={styles.expanded}>
        <EmptyState
          icon="tray-arrow-down"
          message={
            projectName === undefined
              ? t('projectImport.start')
              : t('projectImport.startMerge', {name: projectName})
          }
          description={t('projectImport.startDescription')}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  expanded: {flexGrow: 1},
});
