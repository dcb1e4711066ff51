import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateProject} from '@/hooks/useProjectMutations';
import type {Project} from '@/types/project';
import {ProjectNamesSheet} from './ProjectNamesSheet';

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
  return (
    <ProjectNamesSheet
      title={t('projects.newProject')}
      initialNames={{name: '', surveyorLabel: initialSurveyorLabel}}
      submitLabel={t('projects.create')}
      isSubmitting={creation.isPending}
      onSubmit={names => creation.mutate(names, {onSuccess: onCreated})}
      onClose={onClose}
    />
  );
}
