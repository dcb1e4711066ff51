import {imageDimensionsFromData} from 'image-dimensions';
import type {LayerIdentity} from '@/database/layerRepository';
import {detectTileFormat} from '@/domain/detectTileFormat';
import {AppError} from '@/domain/errors/AppError';
import {
  extendTileRange,
  getTileKey,
  getTileRangeBounds,
  type Tile,
  type TileRange,
} from '@/domain/geometry/tiles';
import type {FileSystem} from '@/platform/fileSystem';
import {getLayerDirectory, resolveStoredPath} from '@/services/files/paths';
import {getLocalFile, readFileHeader} from '@/services/files/readFile';
import type {RasterLayer} from '@/types/layer';

/** A file takes whole blocks, so on average half a block more than its length. */
export const FILE_OVERHEAD_BYTES = 2048;
/** The dimensions of a JPEG follow its metadata segments. */
const IMAGE_HEADER_BYTES = 262_144;

export type RasterContent = Omit<RasterLayer, keyof LayerIdentity>;

/**
 * Builds the XYZ directory of a staged layer. Every file gets the suffix of the first tile, even
 * in a mix of PNG and JPEG: the map takes one URL template, and decodes images by their content.
 */
export class RasterWriter {
  private readonly fileSystem: FileSystem;
  private readonly sourcePath: string;
  private fileSuffix = '';
  private columnDirectory = '';
  private tileCount = 0;
  private minZoom = Infinity;
  private maxZoomRange: TileRange | null = null;
  private maxZoomTilePath = '';

  constructor(fileSystem: FileSystem, layer: LayerIdentity) {
    this.fileSystem = fileSystem;
    this.sourcePath = getLayerDirectory(layer.projectId, layer.id);
  }

  /** Calls `writeFile` with the tile's path, unless `headerBase64` shows that it is not an image. */
  async addTile(
    tile: Tile,
    headerBase64: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<void> {
    const format = detectTileFormat(headerBase64);
    if (!format) {
      return;
    }
    const directory = resolveStoredPath(this.fileSystem, this.sourcePath);
    if (this.tileCount === 0) {
      this.fileSuffix = `.${format}`;
      await this.fileSystem.makeDirectory(directory, {excludeFromBackup: true});
    }
    const columnDirectory = `${directory}/${tile.z}/${tile.x}`;
    if (columnDirectory !== this.columnDirectory) {
      await this.fileSystem.makeDirectory(columnDirectory);
      this.columnDirectory = columnDirectory;
    }
    const path = `${directory}/${getTileKey(tile)}${this.fileSuffix}`;
    await writeFile(path);

    this.tileCount += 1;
    this.minZoom = Math.min(this.minZoom, tile.z);
    this.maxZoomRange = extendTileRange(this.maxZoomRange, tile);
    if (tile.z === this.maxZoomRange.z) {
      this.maxZoomTilePath = path;
    }
  }

  async buildContent(sourceTileCount: number): Promise<RasterContent> {
    if (!this.maxZoomRange) {
      throw new AppError('layerHasNoTiles', `none of ${sourceTileCount} tiles is an image`);
    }
    return {
      kind: 'raster',
      sourcePath: this.sourcePath,
      fileSuffix: this.fileSuffix,
      tileSize: await this.readTileSize(),
      tileCount: this.tileCount,
      skippedCount: sourceTileCount - this.tileCount,
      minZoom: this.minZoom,
      maxZoom: this.maxZoomRange.z,
      bbox: getTileRangeBounds(this.maxZoomRange),
    };
  }

  private async readTileSize(): Promise<number> {
    const file = await getLocalFile(this.fileSystem, this.maxZoomTilePath);
    const size = imageDimensionsFromData(
      await readFileHeader(this.fileSystem, file, IMAGE_HEADER_BYTES),
    );
    if (!size?.width) {
      throw new AppError('layerHasNoTiles', `tile ${file.path} has no readable dimensions`);
    }
    if (size.width !== size.height) {
      throw new AppError(
        'layerTileGridUnsupported',
        `tile size ${size.width}×${size.height} is not square`,
      );
    }
    return size.width;
  }
}
