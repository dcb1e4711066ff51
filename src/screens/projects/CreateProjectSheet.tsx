import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '@/components/overlay/Sheet';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useCreateProject} from '@/hooks/useProjectMutations';
import type {Project} from '@/types/project';
import {ProjectForm} from './ProjectForm';

interface CreateProjectSheetProps {
  initialSurveyorLabel: string;
  onCreated: (project: Project) => void;
  onClose: () => void;
}

export function CreateProjectSheet({
  initialSurveyorLabel,
  onCreated,
  onClose,
}: CreateProjectSheetProps): ReactElement {
  const {t} = useTranslation();
  const creation = useCreateProject();
  const {markEdited, requestClose} = useDiscardGuard(onClose);
  return (
    <Sheet title={t('projects.newProject')} onClose={requestClose}>
      <ProjectForm
        initialNames={{name: '', surveyorLabel: initialSurveyorLabel}}
        submitLabel={t('projects.create')}
        isSubmitting={creation.isPending}
        onEdit={markEdited}
        onSubmit={names => creation.mutate(names, {onSuccess: onCreated})}
      />
    </Sheet>
  );
}
