import {
  deleteCachedTiles,
  getCachedByteLength,
  listLeastRecentlyViewedTiles,
} from '@/database/tileCacheRepository';
import type {ServiceContext} from '../ServiceContext';
import {getStreetTilePath} from './streetTileFiles';

const PAGE_SIZE = 200;

/** Removes the least recently viewed tiles until the cache holds at most `maxByteLength` bytes. */
export async function evictTiles(
  {platform, database}: ServiceContext,
  maxByteLength: number,
): Promise<void> {
  let excessByteLength = (await getCachedByteLength(database)) - maxByteLength;
  while (excessByteLength > 0) {
    const evictedKeys: string[] = [];
    for (const {tileKey, byteLength} of await listLeastRecentlyViewedTiles(database, PAGE_SIZE)) {
      if (excessByteLength <= 0) {
        break;
      }
      await platform.fileSystem.removePath(getStreetTilePath(platform, tileKey));
      evictedKeys.push(tileKey);
      excessByteLength -= byteLength;
    }
    await deleteCachedTiles(database, evictedKeys);
  }
}
