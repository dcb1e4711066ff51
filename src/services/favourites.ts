import {MAX_FAVOURITE_NAME_LENGTH} from '@/constants/limits';
import {insertFavourites, setFavouriteName} from '@/database/favouriteRepository';
import {parseName} from '@/domain/text/parseName';
import type {Favourite} from '@/types/record';
import type {Attributes} from '@/types/taxonomy';
import {createId} from './createId';
import type {ServiceContext} from './ServiceContext';

export async function createFavourite(
  {database}: ServiceContext,
  name: string,
  attributes: Attributes,
): Promise<Favourite> {
  const now = Date.now();
  const favourite = {
    id: createId(),
    name: parseName(name, MAX_FAVOURITE_NAME_LENGTH),
    attributes,
    createdAt: now,
    usedAt: now,
  };
  await insertFavourites(database, [favourite]);
  return favourite;
}

export async function renameFavourite(
  {database}: ServiceContext,
  favouriteId: string,
  name: string,
): Promise<void> {
  await setFavouriteName(database, favouriteId, parseName(name, MAX_FAVOURITE_NAME_LENGTH));
}
