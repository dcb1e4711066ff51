import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/common/ListRow';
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
  return (
    <>
      <ListRow
        title={selected.label}
        subtitle={selected.description}
        icon={targetProjectId === null ? 'plus' : 'call-merge'}
        accessibilityLabel={t('projectImport.targetLabel', {name: selected.label})}
        onPress={() => setIsSheetOpen(true)}
      />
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
