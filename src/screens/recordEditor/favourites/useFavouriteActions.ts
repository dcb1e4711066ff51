import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {setFavouriteUsedAt} from '@/database/favouriteRepository';
import {applyFavourite} from '@/domain/recordForm/attributeEdits';
import {FORM_FIELDS, isAttributeKey} from '@/domain/recordForm/tabs';
import {useInvalidateFavourites} from '@/hooks/useFavourites';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {createFavourite} from '@/services/favourites';
import type {Favourite} from '@/types/record';
import {useEditorStores} from '../editorContext';
import {useConfirmedUpdate} from '../useConfirmedUpdate';

interface FavouriteActions {
  /** Opens the naming sheet, if the attributes are valid and not empty. */
  requestFavouriteName: () => void;
  saveFavourite: (name: string) => Promise<void>;
  chooseFavourite: (favourite: Favourite) => Promise<void>;
}

export function useFavouriteActions(): FavouriteActions {
  const {t} = useTranslation();
  const context = useServices();
  const invalidateFavourites = useInvalidateFavourites();
  const {showToast} = useOverlay();
  const {editStore, viewStore} = useEditorStores();
  const {openOverlay, closeOverlay, showInvalidField} = viewStore.getState();
  const confirmUpdate = useConfirmedUpdate();

  const {mutate: markUsed} = useMutation({
    mutationFn: (favouriteId: string) =>
      setFavouriteUsedAt(context.database, favouriteId, Date.now()),
    onSuccess: invalidateFavourites,
  });

  function requestFavouriteName(): void {
    const {form, errors} = editStore.getState();
    const invalidField = FORM_FIELDS.find(({key}) => errors.has(key) && isAttributeKey(key));
    if (invalidField) {
      showInvalidField(invalidField);
    } else if (Object.keys(form.content.attributes).length === 0) {
      closeOverlay();
      showToast({message: t('editor.favourites.nothingToSave')});
    } else {
      openOverlay('favouriteName');
    }
  }

  async function saveFavourite(name: string): Promise<void> {
    await createFavourite(context, name, editStore.getState().form.content.attributes);
    await invalidateFavourites();
    showToast({message: t('editor.favourites.saved', {name})});
  }

  async function chooseFavourite({id, name, attributes}: Favourite): Promise<void> {
    const isApplied = await confirmUpdate(form => applyFavourite(form, attributes), {
      title: t('editor.favourites.applyTitle', {name}),
      confirmLabel: t('editor.favourites.applyConfirm'),
    });
    if (isApplied) {
      closeOverlay();
      markUsed(id);
    }
  }

  return {requestFavouriteName, saveFavourite, chooseFavourite};
}
