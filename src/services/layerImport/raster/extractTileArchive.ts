import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import type {LayerIdentity} from '@/database/layerRepository';
import {TILE_HEADER_BYTES} from '@/domain/detectTileFormat';
import {
  extendTileRange,
  isTileInGrid,
  toXyzTile,
  type Tile,
  type TileRange,
} from '@/domain/geometry/tiles';
import type {FileSystem} from '@/platform/fileSystem';
import type {ZipEntry} from '@/platform/zipArchive';
import {readFileHeader} from '@/services/files/readFile';
import {createStage, reportProgress} from '@/services/progress';
import type {ServiceContext} from '@/services/ServiceContext';
import type {LongOperation} from '@/types/progress';
import {assertStorageAvailable, throwAsDamagedFile} from '../importErrors';
import type {LayerArchive} from '../LayerArchive';
import {chooseTileScheme, type TileMetadata} from './chooseTileScheme';
import {METADATA_FILE_NAME, parseTileMetadata} from './parseTileMetadata';
import {FILE_OVERHEAD_BYTES, RasterWriter, type RasterContent} from './RasterWriter';

/** osmdroid and OsmAnd append ".tile" to the file name. */
const TILE_PATH = /^(.*\/)?(\d{1,2})\/(\d+)\/(\d+)(?:@2x)?\.(?:png|jpe?g|webp)(?:\.tile)?$/i;
const TILES_PER_YIELD = 50;
const MAX_METADATA_FILE_COUNT = 10;
const MAX_METADATA_BYTES = 65_536;

interface TileDirectory {
  archive: LayerArchive;
  /** The path that precedes the zoom directories: '' or one that ends with a slash. */
  tileRoot: string;
}

export function listTileRoots(archive: LayerArchive): string[] {
  const roots = new Set<string>();
  for (const {path} of archive.files) {
    const match = TILE_PATH.exec(path);
    if (match) {
      roots.add(match[1] ?? '');
    }
  }
  return [...roots];
}

function parseTilePath(path: string): Tile {
  const [, , z, x, y] = TILE_PATH.exec(path) ?? [];
  return {z: Number(z), x: Number(x), y: Number(y)};
}

/** Writes a zipped XYZ or TMS tile directory as the XYZ directory of a staged layer. */
export async function extractTileArchive(
  {platform: {fileSystem}, database}: ServiceContext,
  layer: LayerIdentity,
  {archive, tileRoot}: TileDirectory,
  operation: LongOperation,
): Promise<RasterContent> {
  const entries = archive.listFiles(TILE_PATH);
  await assertStorageAvailable(
    fileSystem,
    archive.expandedByteLength + entries.length * FILE_OVERHEAD_BYTES,
  );
  const {sourceRange, zoomDirectories} = summarizeEntries(entries, tileRoot);
  const metadata = await readMetadata(fileSystem, {archive, tileRoot});
  const scheme = await chooseTileScheme(database, layer.projectId, {
    sourceRange,
    metadata,
    defaultScheme: 'xyz',
  });
  await archive.extractPaths(zoomDirectories, createStage(operation, 0, 0.4));

  const writer = new RasterWriter(fileSystem, layer);
  const moving = createStage(operation, 0.4, 1);
  for (const [index, entry] of entries.entries()) {
    if (index % TILES_PER_YIELD === 0) {
      await reportProgress(moving, index / entries.length);
    }
    const tile = parseTilePath(entry.path);
    if (isTileInGrid(tile) && entry.byteLength >= TILE_HEADER_BYTES) {
      const extractedPath = archive.getExtractedPath(entry);
      const header = await fileSystem
        .readBase64(extractedPath, {position: 0, length: TILE_HEADER_BYTES})
        .catch(error => throwAsDamagedFile('ZIP', error));
      await writer.addTile(toXyzTile(tile, scheme), header, path =>
        fileSystem.movePath(extractedPath, path),
      );
    }
  }
  await reportProgress(moving, 1);
  return writer.buildContent(entries.length);
}

/** `entries` is not empty. */
function summarizeEntries(
  entries: readonly ZipEntry[],
  tileRoot: string,
): {sourceRange: TileRange; zoomDirectories: string[]} {
  const zoomDirectories = new Set<string>();
  let range: TileRange | null = null;
  for (const {path} of entries) {
    zoomDirectories.add(path.slice(0, path.indexOf('/', tileRoot.length)));
    range = extendTileRange(range, parseTilePath(path));
  }
  return {sourceRange: range as TileRange, zoomDirectories: [...zoomDirectories]};
}

async function readMetadata(
  fileSystem: FileSystem,
  {archive, tileRoot}: TileDirectory,
): Promise<TileMetadata> {
  const entries = archive.files
    .filter(
      ({path}) => path.startsWith(tileRoot) && METADATA_FILE_NAME.test(path.slice(tileRoot.length)),
    )
    .slice(0, MAX_METADATA_FILE_COUNT);
  if (entries.length === 0) {
    return {};
  }
  const texts: string[] = [];
  for (const file of await archive.extractFiles(entries, {})) {
    texts.push(
      legacyHookDecode(await readFileHeader(fileSystem, file, MAX_METADATA_BYTES), 'utf-8'),
    );
  }
  return parseTileMetadata(texts.join('\n'));
}
