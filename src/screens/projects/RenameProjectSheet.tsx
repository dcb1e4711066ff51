import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRenameProject} from '@/hooks/useProjectMutations';
import type {Project} from '@/types/project';
import {ProjectNamesSheet} from './ProjectNamesSheet';

interface RenameProjectSheetProps {
  project: Project;
  onClose: () => void;
}

export function RenameProjectSheet({project, onClose}: RenameProjectSheetProps): ReactElement {
  const {t} = useTranslation();
  const renaming = useRenameProject(project.id);
  return (
    <ProjectNamesSheet
      title={t('projects.renameTitle')}
      initialNames={project}
      submitLabel={t('common.save')}
      isSubmitting={renaming.isPending}
      onSubmit={names => renaming.mutate(names, {onSuccess: onClose})}
      onClose={onClose}
    />
  );
}
