import {useFavourites} from '@/hooks/useFavourites';
import {useIsWideLayout} from '@/hooks/useIsWideLayout';
import type {Favourite} from '@/types/record';

const PHONE_FAVOURITE_COUNT = 2;
const TABLET_FAVOURITE_COUNT = 3;

/** Returns them in name order, so that using one does not move it on the next card. */
export function useRecentFavourites(): Favourite[] {
  const {data: favourites = []} = useFavourites();
  const favouriteCount = useIsWideLayout() ? TABLET_FAVOURITE_COUNT : PHONE_FAVOURITE_COUNT;
  return favourites
    .slice(0, favouriteCount)
    .sort((first, second) => first.name.localeCompare(second.name));
}
