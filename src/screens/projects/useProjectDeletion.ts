import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useOverlay} from '@/hooks/useOverlay';
import {useDeleteProject} from '@/hooks/useProjectMutations';
import type {ProjectListItem} from '@/types/project';

interface ProjectDeletion {
  /** Set while a project's files are being removed, which takes seconds for many photos. */
  pendingProjectId: string | undefined;
  requestDeletion: (project: ProjectListItem) => Promise<void>;
}

export function useProjectDeletion(): ProjectDeletion {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestChoice, showToast} = useOverlay();
  const deletion = useDeleteProject();

  function askConfirmation({
    name,
    unexportedCount,
  }: ProjectListItem): Promise<'delete' | 'export' | null> {
    const title = t('projects.deleteTitle', {name});
    const message = t('projects.deleteMessage');
    const cancelChoice = {value: null, label: t('common.cancel')};
    const deleteChoice = {value: 'delete', label: t('common.delete'), variant: 'accent'} as const;
    if (unexportedCount === 0) {
      return requestChoice({title, message, choices: [cancelChoice, deleteChoice]});
    }
    return requestChoice({
      title,
      message: `${t('projects.deleteWarning', {count: unexportedCount})}\n\n${message}`,
      choices: [
        {value: 'export', label: t('projects.exportFirst'), variant: 'primary'},
        deleteChoice,
        cancelChoice,
      ],
    });
  }

  async function requestDeletion(project: ProjectListItem): Promise<void> {
    const choice = await askConfirmation(project);
    if (choice === 'export') {
      navigation.navigate('Export', {projectId: project.id});
    } else if (choice === 'delete') {
      deletion.mutate(project.id, {onSuccess: () => showToast({message: t('projects.deleted')})});
    }
  }

  return {pendingProjectId: deletion.isPending ? deletion.variables : undefined, requestDeletion};
}
