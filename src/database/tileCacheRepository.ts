import type {SqlExecutor} from '@/platform/sqlite';
import {executeForValues, insertObjects} from './sql';

export interface CachedTile {
  /** 'z/x/y' */
  tileKey: string;
  byteLength: number;
  etag: string | null;
  expiresAt: number;
}

const SELECT_TILES = `SELECT tile_key AS tileKey, byte_length AS byteLength, etag,
  expires_at AS expiresAt FROM tile_cache`;

export function findCachedTiles(
  executor: SqlExecutor,
  tileKeys: readonly string[],
): Promise<CachedTile[]> {
  return executeForValues<CachedTile>(executor, `${SELECT_TILES} WHERE tile_key IN`, [], tileKeys);
}

export function listLeastRecentlyViewedTiles(
  executor: SqlExecutor,
  limit: number,
): Promise<CachedTile[]> {
  return executor.execute<CachedTile>(`${SELECT_TILES} ORDER BY viewed_at LIMIT ${limit}`);
}

export async function getCachedByteLength(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{total: number | null}>(
    'SELECT SUM(byte_length) AS total FROM tile_cache',
  );
  return row?.total ?? 0;
}

export async function writeCachedTile(
  executor: SqlExecutor,
  tile: CachedTile,
  viewedAt: number,
): Promise<void> {
  await insertObjects(executor, {table: 'tile_cache', onConflict: 'REPLACE'}, [
    {
      tile_key: tile.tileKey,
      byte_length: tile.byteLength,
      etag: tile.etag,
      expires_at: tile.expiresAt,
      viewed_at: viewedAt,
    },
  ]);
}

export async function setTilesViewedAt(
  executor: SqlExecutor,
  tileKeys: readonly string[],
  viewedAt: number,
): Promise<void> {
  await executeForValues(
    executor,
    'UPDATE tile_cache SET viewed_at = ? WHERE tile_key IN',
    [viewedAt],
    tileKeys,
  );
}

export async function deleteCachedTiles(
  executor: SqlExecutor,
  tileKeys: readonly string[],
): Promise<void> {
  await executeForValues(executor, 'DELETE FROM tile_cache WHERE tile_key IN', [], tileKeys);
}

export async function deleteAllCachedTiles(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM tile_cache');
}
