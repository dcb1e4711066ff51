import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {deleteFavourite} from '@/database/favouriteRepository';
import {useInvalidateFavourites} from '@/hooks/useFavourites';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {renameFavourite} from '@/services/favourites';
import type {Favourite} from '@/types/record';

interface FavouriteMutations {
  /** Rejects on failure, so that the naming sheet stays open. */
  saveName: (newName: string) => Promise<void>;
  requestDeletion: () => Promise<void>;
}

export function useFavouriteMutations({id, name}: Favourite): FavouriteMutations {
  const {t} = useTranslation();
  const context = useServices();
  const invalidateFavourites = useInvalidateFavourites();
  const {requestConfirmation, showToast} = useOverlay();

  const deletion = useMutation({
    mutationFn: () => deleteFavourite(context.database, id),
    async onSuccess() {
      await invalidateFavourites();
      showToast({message: t('favourites.deleted', {name})});
    },
  });

  return {
    async saveName(newName) {
      await renameFavourite(context, id, newName);
      await invalidateFavourites();
    },

    async requestDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t('favourites.deleteTitle', {name}),
        message: t('favourites.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate();
      }
    },
  };
}
