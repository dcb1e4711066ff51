import type {TileOverlay} from '@/platform/map';
import type {HeadlessPlatform} from '@/platform/Platform';

/** The last level that the OpenStreetMap server renders. */
export const MAX_STREET_ZOOM = 19;
const STREET_TILE_SIZE_PX = 256;

export function getStreetTileDirectory({fileSystem}: HeadlessPlatform): string {
  return `${fileSystem.cacheDirectory}/street-tiles`;
}

export function getStreetTilePath(platform: HeadlessPlatform, tileKey: string): string {
  return `${getStreetTileDirectory(platform)}/${tileKey}${platform.tileSupport.cacheFileSuffix}`;
}

export function getStreetOverlay(platform: HeadlessPlatform, revision: number): TileOverlay {
  return {
    key: `street-${revision}`,
    kind: 'cache',
    directory: getStreetTileDirectory(platform),
    fileSuffix: platform.tileSupport.cacheFileSuffix,
    tileSize: STREET_TILE_SIZE_PX,
    maxNativeZoom: MAX_STREET_ZOOM,
  };
}
