import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '@/components/overlay/ActionSheet';
import type {Project} from '@/types/project';

interface ProjectMenuProps {
  project: Project;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ProjectMenu({
  project,
  onRename,
  onDelete,
  onClose,
}: ProjectMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {projectId: project.id};
  const actions: SheetAction[] = [
    {
      label: t('common.export'),
      icon: 'tray-arrow-up',
      onPress: () => navigation.navigate('Export', params),
    },
    {
      label: t('projects.merge'),
      icon: 'call-merge',
      onPress: () => navigation.navigate('ProjectImport', params),
    },
    {
      label: t('projects.summary'),
      icon: 'chart-box-outline',
      onPress: () => navigation.navigate('Summary', params),
    },
    {label: t('common.rename'), icon: 'pencil-outline', onPress: onRename},
    {label: t('common.delete'), icon: 'trash-can-outline', onPress: onDelete, isDestructive: true},
  ];
  return <ActionSheet title={project.name} actions={actions} onClose={onClose} />;
}
