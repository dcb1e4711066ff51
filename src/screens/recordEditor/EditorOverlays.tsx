import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '@/components/overlay/ActionSheet';
import {NamingSheet} from '@/components/overlay/NamingSheet';
import {MAX_FAVOURITE_NAME_LENGTH} from '@/constants/limits';
import {useViewState} from './editorContext';
import {FavouriteSheet} from './favourites/FavouriteSheet';
import {useFavouriteActions} from './favourites/useFavouriteActions';
import {MovePointSheet} from './location/MovePointSheet';
import {CameraOverlay} from './photos/CameraOverlay';

interface EditorOverlaysProps {
  title: string;
  onDelete: () => void;
}

export function EditorOverlays({title, onDelete}: EditorOverlaysProps): ReactElement | null {
  const {t} = useTranslation();
  const {overlay, openOverlay, closeOverlay} = useViewState(state => state);
  const {requestFavouriteName, saveFavourite, chooseFavourite} = useFavouriteActions();

  const menuActions: SheetAction[] = [
    {
      label: t('editor.favourites.apply'),
      icon: 'star-outline',
      onPress: () => openOverlay('favourites'),
    },
    {label: t('editor.favourites.save'), icon: 'star-plus-outline', onPress: requestFavouriteName},
    {
      label: t('editor.location.move'),
      icon: 'cursor-move',
      onPress: () => openOverlay('movePoint'),
    },
    {label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true, onPress: onDelete},
  ];

  switch (overlay) {
    case 'menu':
      return <ActionSheet title={title} actions={menuActions} onClose={closeOverlay} />;
    case 'favourites':
      return (
        <FavouriteSheet
          onChoose={chooseFavourite}
          onCreate={requestFavouriteName}
          onClose={closeOverlay}
        />
      );
    case 'favouriteName':
      return (
        <NamingSheet
          title={t('editor.favourites.save')}
          label={t('editor.favourites.name')}
          maxLength={MAX_FAVOURITE_NAME_LENGTH}
          onSubmit={saveFavourite}
          onClose={closeOverlay}
        />
      );
    case 'movePoint':
      return <MovePointSheet onClose={closeOverlay} />;
    case 'camera':
      return <CameraOverlay onClose={closeOverlay} />;
    case null:
      return null;
  }
}
