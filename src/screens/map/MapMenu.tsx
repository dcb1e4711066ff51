import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/common/IconButton';
import {ActionSheet, type SheetAction} from '@/components/overlay/ActionSheet';

interface MapMenuProps {
  projectId: string;
  projectName: string;
}

export function MapMenu({projectId, projectName}: MapMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const actions: SheetAction[] = [
    {
      label: t('map.menu.summary'),
      icon: 'chart-box-outline',
      onPress: () => navigation.navigate('Summary', {projectId}),
    },
    {
      label: t('common.export'),
      icon: 'tray-arrow-up',
      onPress: () => navigation.navigate('Export', {projectId}),
    },
    {
      label: t('map.menu.settings'),
      icon: 'cog-outline',
      onPress: () => navigation.navigate('Settings'),
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={projectName} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
