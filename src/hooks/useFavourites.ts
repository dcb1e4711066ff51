import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {listFavourites} from '@/database/favouriteRepository';
import type {Favourite} from '@/types/record';
import {useServices} from './useServices';

const FAVOURITES_KEY = ['favourites'] as const;

/** Lists the favourites, which all projects share, most recently used first. */
export function useFavourites(): UseQueryResult<Favourite[]> {
  const {database} = useServices();
  return useQuery({queryKey: FAVOURITES_KEY, queryFn: () => listFavourites(database)});
}

export function useInvalidateFavourites(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: FAVOURITES_KEY});
}
