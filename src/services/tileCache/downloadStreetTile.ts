import {writeCachedTile, type CachedTile} from '@/database/tileCacheRepository';
import {detectTileFormat, TILE_HEADER_BYTES} from '@/domain/detectTileFormat';
import type {TileResponse} from '@/platform/tileDownloader';
import {createId} from '../createId';
import type {ServiceContext} from '../ServiceContext';
import {getStreetTilePath} from './streetTileFiles';

/*
 * The OpenStreetMap tile usage policy requires this URL, a User-Agent that names the app, caching
 * by the response headers or else for 7 days, and conditional requests.
 */
const TILE_SERVER_URL = 'https://tile.openstreetmap.org';
const DEFAULT_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const STATUS_OK = 200;
const STATUS_NOT_MODIFIED = 304;

export interface TileDownload {
  tileKey: string;
  /** The expired version on disk. */
  cachedTile: CachedTile | undefined;
}

/** Resolves to whether the tile's file changed. Rejects if the server gives no usable tile. */
export async function downloadStreetTile(
  {platform, database}: ServiceContext,
  {tileKey, cachedTile}: TileDownload,
  temporaryDirectory: string,
): Promise<boolean> {
  const {device, fileSystem, tileDownloader} = platform;
  const outputPath = `${temporaryDirectory}/${createId()}`;
  const response = await tileDownloader.downloadTile({
    url: `${TILE_SERVER_URL}/${tileKey}.png`,
    headers: {
      'User-Agent': `Lintel/${device.appVersion} (app.lintel.survey)`,
      ...(cachedTile?.etag ? {'If-None-Match': cachedTile.etag} : {}),
    },
    outputPath,
  });
  const now = Date.now();
  const expiresAt = getExpiryTime(response, now);
  if (response.status === STATUS_NOT_MODIFIED && cachedTile) {
    await writeCachedTile(database, {...cachedTile, expiresAt}, now);
    return false;
  }
  const isImage =
    response.status === STATUS_OK &&
    response.byteLength >= TILE_HEADER_BYTES &&
    detectTileFormat(
      await fileSystem.readBase64(outputPath, {position: 0, length: TILE_HEADER_BYTES}),
    );
  if (!isImage) {
    throw new Error(`response for tileKey ${tileKey} has status ${response.status} and no image`);
  }

  // The row goes first: a row without a file is downloaded again, but a file without a row would
  // never be evicted.
  const {byteLength, headers} = response;
  await writeCachedTile(
    database,
    {tileKey, byteLength, etag: headers.etag ?? null, expiresAt},
    now,
  );
  const path = getStreetTilePath(platform, tileKey);
  await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
  await fileSystem.movePath(outputPath, path);
  return true;
}

function getExpiryTime({headers}: TileResponse, now: number): number {
  const maxAgeSeconds = /\bmax-age=(\d+)/i.exec(headers['cache-control'] ?? '')?.[1];
  if (maxAgeSeconds !== undefined) {
    return now + Number(maxAgeSeconds) * 1000;
  }
  return Date.parse(headers.expires ?? '') || now + DEFAULT_MAX_AGE_MS;
}
