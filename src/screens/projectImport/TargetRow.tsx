import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/common/Banner';
import {ListRow} from '@/components/common/ListRow';
import {spacing} from '@/theme/tokens';
import type {ProjectListItem} from '@/types/project';
import {TargetSheet, type TargetOption} from './TargetSheet';
import type {Review} from './useProjectImport';

interface TargetRowProps {
  review: Review;
  projects: ProjectListItem[];
  onChange: (projectId: string | null) => void;
}

export function TargetRow({
  review: {source, targetProjectId},
  projects,
  onChange,
}: TargetRowProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function buildOption({id, name, gemProjectId, recordCount}: ProjectListItem): TargetOption {
    const size = t('common.buildingCount', {count: recordCount});
    const isSameSurvey = source.gemProjectIds.includes(gemProjectId);
    return {
      projectId: id,
      label: name,
      description: isSameSurvey ? `${t('projectImport.sameSurvey')} · ${size}` : size,
    };
  }

  function selectTarget(projectId: string | null): void {
    setIsSheetOpen(false);
    if (projectId !== targetProjectId) {
      onChange(projectId);
    }
  }

  const newProject = {
    projectId: null,
    label: t('projects.newProject'),
    description: t('projectImport.newProjectDescription'),
  };
  const options = [newProject, ...projects.map(buildOption)];
  const selected = options.find(option => option.projectId === targetProjectId) ?? newProject;
  const isOtherSurvey = projects.some(
    ({id, gemProjectId}) => id === targetProjectId && !source.gemProjectIds.includes(gemProjectId),
  );
  return (
    <>
      <ListRow
        title={selected.label}
        subtitle={selected.description}
        icon={targetProjectId === null ? 'plus' : 'call-merge'}
        accessibilityLabel={t('projectImport.targetLabel', {name: selected.label})}
        onPress={() => setIsSheetOpen(true)}
      />
      {isOtherSurvey && (
        <View style={styles.warning}>
          <Banner tone="warning" message={t('projectImport.otherSurvey', {name: selected.label})} />
        </View>
      )}
      {isSheetOpen && (
        <TargetSheet
          options={options}
          selectedProjectId={targetProjectId}
          onSelect={selectTarget}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
