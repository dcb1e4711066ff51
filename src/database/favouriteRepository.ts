import type {SqlExecutor} from '@/platform/sqlite';
import type {Favourite} from '@/types/record';
import type {Attributes} from '@/types/taxonomy';
import {insertObjects} from './sql';

/** Returns the most recently used favourite first. */
export async function listFavourites(executor: SqlExecutor): Promise<Favourite[]> {
  const rows = await executor.execute<Omit<Favourite, 'attributes'> & {attributes: string}>(
    `SELECT id, name, attributes, created_at AS createdAt, used_at AS usedAt
     FROM favourites ORDER BY used_at DESC, name`,
  );
  return rows.map(row => ({...row, attributes: JSON.parse(row.attributes) as Attributes}));
}

/** Skips a favourite whose id exists. */
export async function insertFavourites(
  executor: SqlExecutor,
  favourites: readonly Favourite[],
): Promise<void> {
  const rows = favourites.map(favourite => ({
    id: favourite.id,
    name: favourite.name,
    attributes: JSON.stringify(favourite.attributes),
    created_at: favourite.createdAt,
    used_at: favourite.usedAt,
  }));
  await insertObjects(executor, {table: 'favourites', onConflict: 'IGNORE'}, rows);
}

export async function setFavouriteName(
  executor: SqlExecutor,
  favouriteId: string,
  name: string,
): Promise<void> {
  await executor.execute('UPDATE favourites SET name = ? WHERE id = ?', [name, favouriteId]);
}

export async function setFavouriteUsedAt(
  executor: SqlExecutor,
  favouriteId: string,
  usedAt: number,
): Promise<void> {
  await executor.execute('UPDATE favourites SET used_at = ? WHERE id = ?', [usedAt, favouriteId]);
}

export async function deleteFavourite(executor: SqlExecutor, favouriteId: string): Promise<void> {
  await executor.execute('DELETE FROM favourites WHERE id = ?', [favouriteId]);
}
