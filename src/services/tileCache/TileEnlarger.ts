import {Mutex} from 'async-mutex';
import {hasErrorCode} from '@/domain/errors/AppError';
import {getTileKey, type Tile} from '@/domain/geometry/tiles';
import type {CropSquare} from '@/platform/imageProcessor';
import {MAX_MAP_ZOOM, type TileOverlay} from '@/platform/map';
import type {HeadlessPlatform} from '@/platform/Platform';
import {createId} from '../createId';
import {createTemporaryDirectory} from '../files/temporaryFiles';

/** Two levels of a large tablet's screen take about 130 tiles. */
export const MAX_ENLARGED_TILE_COUNT = 300;
const OUTPUT_SIZE_PX = 256;
const OUTPUT_SUFFIX = '.png';

/**
 * Writes tiles for the levels above an overlay's last one, which the map leaves blank on iOS. They
 * go to a temporary directory of their own, so that no layer or cache directory changes.
 */
export class TileEnlarger {
  readonly id = createId();
  private readonly platform: HeadlessPlatform;
  private readonly mutex = new Mutex();
  /** The least recently viewed file comes first. */
  private readonly writtenPaths = new Set<string>();
  private rootDirectory: string | null = null;
  private revision = 0;

  constructor(platform: HeadlessPlatform) {
    this.platform = platform;
  }

  /** Resolves to an overlay that holds `tiles`, whose levels are `source.maxNativeZoom` or above. */
  enlargeTiles(
    source: TileOverlay,
    tiles: readonly Tile[],
    signal?: AbortSignal,
  ): Promise<TileOverlay> {
    return this.mutex.runExclusive(async () => {
      this.rootDirectory ??= await createTemporaryDirectory(this.platform.fileSystem, 'cache');
      const directory = `${this.rootDirectory}/${source.directory.split('/').at(-1)}`;
      for (const tile of tiles) {
        if (!signal?.aborted) {
          await this.provideTile(source, tile, directory);
        }
      }
      await this.evictTiles();
      return {
        key: `enlarged-${this.revision}`,
        kind: 'raster',
        directory,
        fileSuffix: OUTPUT_SUFFIX,
        tileSize: OUTPUT_SIZE_PX,
        maxNativeZoom: MAX_MAP_ZOOM,
      };
    });
  }

  /** Never rejects: the next launch removes whatever is left. */
  removeTiles(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.rootDirectory !== null) {
        await Promise.allSettled([this.platform.fileSystem.removePath(this.rootDirectory)]);
      }
      this.writtenPaths.clear();
    });
  }

  private async provideTile(source: TileOverlay, tile: Tile, directory: string): Promise<void> {
    const {fileSystem, imageProcessor} = this.platform;
    const path = `${directory}/${getTileKey(tile)}${OUTPUT_SUFFIX}`;
    if (this.writtenPaths.delete(path)) {
      this.writtenPaths.add(path);
      return;
    }
    const {sourcePath, crop} = locateInSource(source, tile);
    if (!(await fileSystem.pathExists(sourcePath))) {
      return;
    }
    try {
      await fileSystem.makeDirectory(`${directory}/${tile.z}/${tile.x}`);
      await imageProcessor.writeEnlargedCrop(sourcePath, path, crop, OUTPUT_SIZE_PX);
      this.writtenPaths.add(path);
      this.revision += 1;
    } catch (error) {
      // One undecodable tile leaves a gap, and must not blank the whole map.
      if (!hasErrorCode(error, 'photoUnreadable')) {
        throw error;
      }
    }
  }

  private async evictTiles(): Promise<void> {
    for (const path of [...this.writtenPaths].slice(0, -MAX_ENLARGED_TILE_COUNT)) {
      await this.platform.fileSystem.removePath(path);
      this.writtenPaths.delete(path);
    }
  }
}

function locateInSource(
  {directory, fileSuffix, tileSize, maxNativeZoom}: TileOverlay,
  {z, x, y}: Tile,
): {sourcePath: string; crop: CropSquare} {
  const scale = 2 ** (z - maxNativeZoom);
  const sourceTile = {z: maxNativeZoom, x: Math.floor(x / scale), y: Math.floor(y / scale)};
  const cropSize = tileSize / scale;
  return {
    sourcePath: `${directory}/${getTileKey(sourceTile)}${fileSuffix}`,
    crop: {
      x: Math.floor((x % scale) * cropSize),
      y: Math.floor((y % scale) * cropSize),
      size: Math.max(1, Math.floor(cropSize)),
    },
  };
}
