import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar} from '@/components/common/BottomBar';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {EmptyState} from '@/components/common/EmptyState';
import {ListRow} from '@/components/common/ListRow';
import {Screen} from '@/components/common/Screen';
import {ScrollContent} from '@/components/common/ScrollContent';
import type {ProjectListItem} from '@/types/project';
import type {FinishedImport} from './useProjectImport';

interface FinishedStepProps {
  project: ProjectListItem;
  imports: FinishedImport[];
  onImportAnother: () => void;
  onOpenProject: () => void;
}

export function FinishedStep({
  project,
  imports,
  onImportAnother,
  onOpenProject,
}: FinishedStepProps): ReactElement {
  const {t} = useTranslation();
  const footer = (
    <BottomBar>
      <Button
        label={t('projectImport.importAnother')}
        variant="secondary"
        onPress={onImportAnother}
        style={styles.button}
      />
      <Button
        label={t('projectImport.openProject')}
        onPress={onOpenProject}
        style={styles.button}
      />
    </BottomBar>
  );

  return (
    <Screen title={t('common.import')} footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="check"
          message={t('projectImport.finished', {name: project.name})}
          description={t('projectImport.finishedDescription', {count: project.recordCount})}
        />
        <Card title={t('projectImport.importedFiles')} isPadded={false}>
          {imports.map(({fileName, surveyorLabel, recordCount}, index) => (
            <ListRow
              key={index}
              icon="file-check-outline"
              title={`${surveyorLabel} · ${t('common.buildingCount', {count: recordCount})}`}
              subtitle={fileName}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
