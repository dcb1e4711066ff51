import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '@/components/overlay/Sheet';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useRenameProject} from '@/hooks/useProjectMutations';
import type {Project} from '@/types/project';
import {ProjectForm} from './ProjectForm';

interface RenameProjectSheetProps {
  project: Project;
  onClose: () => void;
}

export function RenameProjectSheet({project, onClose}: RenameProjectSheetProps): ReactElement {
  const {t} = useTranslation();
  const renaming = useRenameProject(project.id);
  const {markEdited, requestClose} = useDiscardGuard(onClose);
  return (
    <Sheet title={t('projects.renameTitle')} onClose={requestClose}>
      <ProjectForm
        initialNames={project}
        submitLabel={t('common.save')}
        isSubmitting={renaming.isPending}
        onEdit={markEdited}
        onSubmit={names => renaming.mutate(names, {onSuccess: onClose})}
      />
    </Sheet>
  );
}
