import {Mutex} from 'async-mutex';
import {
  deleteAllCachedTiles,
  findCachedTiles,
  getCachedByteLength,
  setTilesViewedAt,
} from '@/database/tileCacheRepository';
import {getTileKey, type Tile} from '@/domain/geometry/tiles';
import {runInTemporaryDirectory} from '../files/temporaryFiles';
import type {ServiceContext} from '../ServiceContext';
import {downloadStreetTile, type TileDownload} from './downloadStreetTile';
import {evictTiles} from './evictTiles';
import {getStreetTileDirectory, getStreetTilePath} from './streetTileFiles';

const CONCURRENT_DOWNLOAD_COUNT = 2;

/** Serializes changes to the cache, and so limits the downloads of all mounted maps together. */
const mutex = new Mutex();
/** Increases whenever a tile file is written. */
let revision = 0;

interface LoadOptions {
  maxByteLength: number;
  isOnline: boolean;
  /** Aborting drops the tiles whose download has not started. */
  signal?: AbortSignal;
}

export interface StreetTileStatus {
  /** When it changes, a map must read the files again. */
  revision: number;
  hasMissingTiles: boolean;
}

/**
 * Downloads those of `tiles` that are missing or expired. Pass only tiles that are on screen:
 * OpenStreetMap forbids prefetching. An expired tile stays in use until it is replaced.
 */
export function loadStreetTiles(
  context: ServiceContext,
  tiles: readonly Tile[],
  {maxByteLength, isOnline, signal}: LoadOptions,
): Promise<StreetTileStatus> {
  return mutex.runExclusive(async () => {
    const tileKeys = signal?.aborted ? [] : tiles.map(getTileKey);
    await setTilesViewedAt(context.database, tileKeys, Date.now());
    let pendingDownloads = await listRequiredDownloads(context, tileKeys);
    if (isOnline && pendingDownloads.length > 0) {
      pendingDownloads = await runDownloads(context, pendingDownloads, signal);
      await evictTiles(context, maxByteLength);
    }
    return {revision, hasMissingTiles: pendingDownloads.some(download => !download.cachedTile)};
  });
}

async function listRequiredDownloads(
  {platform, database}: ServiceContext,
  tileKeys: readonly string[],
): Promise<TileDownload[]> {
  const rows = await findCachedTiles(database, tileKeys);
  // The system may remove cache files at any time.
  const hasFile = await Promise.all(
    rows.map(row => platform.fileSystem.pathExists(getStreetTilePath(platform, row.tileKey))),
  );
  const cachedTiles = new Map(
    rows.filter((_, index) => hasFile[index]).map(row => [row.tileKey, row]),
  );
  return tileKeys
    .map(tileKey => ({tileKey, cachedTile: cachedTiles.get(tileKey)}))
    .filter(({cachedTile}) => !cachedTile || cachedTile.expiresAt <= Date.now());
}

/** Resolves to the downloads that failed or did not start. */
async function runDownloads(
  context: ServiceContext,
  downloads: readonly TileDownload[],
  signal: AbortSignal | undefined,
): Promise<TileDownload[]> {
  const queue = [...downloads];
  const pendingDownloads = new Set(downloads);

  async function processQueue(temporaryDirectory: string): Promise<void> {
    for (let download = queue.shift(); download && !signal?.aborted; download = queue.shift()) {
      if (await downloadStreetTile(context, download, temporaryDirectory)) {
        revision += 1;
      }
      pendingDownloads.delete(download);
    }
  }

  // Each worker ends at its first failure, so a server that refuses the app gets no more requests.
  await runInTemporaryDirectory(context.platform.fileSystem, 'cache', directory =>
    Promise.allSettled(
      Array.from({length: CONCURRENT_DOWNLOAD_COUNT}, () => processQueue(directory)),
    ),
  );
  return [...pendingDownloads];
}

/** Evicts tiles above `maxByteLength`, and resolves to the size of the remaining ones. */
export function trimTileCache(context: ServiceContext, maxByteLength: number): Promise<number> {
  const {platform, database} = context;
  return mutex.runExclusive(async () => {
    // "Clear cache" in the system settings removes the files and leaves the rows.
    if (
      !(await platform.fileSystem.pathExists(getStreetTileDirectory(platform))) &&
      (await getCachedByteLength(database)) > 0
    ) {
      await deleteAllCachedTiles(database);
    }
    await evictTiles(context, maxByteLength);
    return getCachedByteLength(database);
  });
}

export function clearTileCache({platform, database}: ServiceContext): Promise<void> {
  return mutex.runExclusive(async () => {
    await platform.fileSystem.removePath(getStreetTileDirectory(platform));
    await deleteAllCachedTiles(database);
  });
}
