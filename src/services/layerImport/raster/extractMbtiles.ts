import type {LayerIdentity} from '@/database/layerRepository';
import {AppError} from '@/domain/errors/AppError';
import {isTileInGrid, toXyzTile, type Tile, type TileRange} from '@/domain/geometry/tiles';
import type {SqlExecutor, SqlValue} from '@/platform/sqlite';
import {reportProgress} from '@/services/progress';
import type {ServiceContext} from '@/services/ServiceContext';
import type {LongOperation} from '@/types/progress';
import {assertStorageAvailable, assertWithinLimit, throwAsDamagedFile} from '../importErrors';
import {sumByteLengths} from '../LayerArchive';
import {chooseTileScheme} from './chooseTileScheme';
import {FILE_OVERHEAD_BYTES, RasterWriter, type RasterContent} from './RasterWriter';

const PAGE_SIZE = 50;
/** Android cannot read a row over 2 MB. A larger tile is skipped. */
const MAX_TILE_BYTES = 1_900_000;
const GZIP_SIGNATURE_BASE64 = 'H4sI';

interface ZoomLevel extends TileRange {
  tileCount: number;
  byteLength: number;
}

interface TileRow extends Tile {
  base64: SqlValue;
}

/** Writes the tiles of an MBTiles file as the XYZ directory of a staged layer. */
export async function extractMbtiles(
  context: ServiceContext,
  layer: LayerIdentity,
  path: string,
  operation: LongOperation,
): Promise<RasterContent> {
  const rethrow = (error: unknown): never => throwAsDamagedFile('MBTiles', error);
  const connection = await context.platform.sqlite.openReadOnlyDatabase(path).catch(rethrow);
  const source: SqlExecutor = {
    execute: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      connection.execute<Row>(sql, parameters).catch(rethrow),
  };
  try {
    return await copyTiles(context, layer, source, operation);
  } finally {
    await connection.close();
  }
}

async function copyTiles(
  {platform: {fileSystem}, database}: ServiceContext,
  layer: LayerIdentity,
  source: SqlExecutor,
  operation: LongOperation,
): Promise<RasterContent> {
  const metadata = await readMetadata(source);
  const levels = await listZoomLevels(source);
  const sourceRange = levels.at(-1);
  if (!sourceRange) {
    throw new AppError('layerHasNoTiles', 'the tiles table is empty');
  }
  await assertRasterTiles(source, metadata.format);
  const tileCount = levels.reduce((total, level) => total + level.tileCount, 0);
  assertWithinLimit('tileCount', tileCount);
  await assertStorageAvailable(
    fileSystem,
    sumByteLengths(levels) + tileCount * FILE_OVERHEAD_BYTES,
  );
  // The MBTiles specification prescribes TMS rows, but some tools write XYZ rows.
  const scheme = await chooseTileScheme(database, layer.projectId, {
    sourceRange,
    metadata: {scheme: 'tms', ...metadata},
    defaultScheme: 'tms',
  });

  const writer = new RasterWriter(fileSystem, layer);
  let readCount = 0;
  for (const level of levels) {
    let cursor: Tile = {z: level.z, x: level.minX, y: level.minY - 1};
    // The count ends the loop: with a corrupt index, the cursor may never advance.
    for (let offset = 0; offset < level.tileCount; offset += PAGE_SIZE) {
      const rows = await listTilesAfter(source, cursor);
      for (const row of rows.filter(isTileInGrid)) {
        const base64 = String(row.base64);
        await writer.addTile(toXyzTile(row, scheme), base64, path =>
          fileSystem.writeBase64(path, base64),
        );
      }
      cursor = rows.at(-1) ?? cursor;
      readCount += rows.length;
      await reportProgress(operation, readCount / tileCount);
    }
  }
  return writer.buildContent(tileCount);
}

async function readMetadata(source: SqlExecutor): Promise<Record<string, SqlValue>> {
  const tables = await source.execute<{name: string}>(
    'SELECT LOWER(name) AS name FROM sqlite_master',
  );
  const hasTable = (name: string): boolean => tables.some(table => table.name === name);
  if (hasTable('gem_object')) {
    throw new AppError('layerIsProject', 'the database has a GEM_OBJECT table');
  }
  if (!hasTable('tiles')) {
    const code = hasTable('gpkg_contents') ? 'layerIsGeoPackage' : 'layerFormatUnknown';
    throw new AppError(code, 'the database has no tiles table');
  }
  const rows = hasTable('metadata')
    ? await source.execute<{name: string; value: SqlValue}>(
        "SELECT name, value FROM metadata WHERE name IN ('format', 'bounds', 'scheme', 'profile')",
      )
    : [];
  return Object.fromEntries(rows.map(row => [row.name, row.value]));
}

function listZoomLevels(source: SqlExecutor): Promise<ZoomLevel[]> {
  return source.execute<ZoomLevel>(
    `SELECT zoom_level AS z, COUNT(*) AS tileCount, TOTAL(LENGTH(tile_data)) AS byteLength,
       MIN(tile_column) AS minX, MAX(tile_column) AS maxX, MIN(tile_row) AS minY, MAX(tile_row) AS maxY
     FROM tiles GROUP BY zoom_level ORDER BY zoom_level`,
  );
}

async function assertRasterTiles(source: SqlExecutor, format: SqlValue | undefined): Promise<void> {
  const [tile] = await source.execute<{signature: SqlValue}>(
    'SELECT SUBSTR(tile_data, 1, 3) AS signature FROM tiles LIMIT 1',
  );
  if (format === 'pbf' || String(tile?.signature).startsWith(GZIP_SIGNATURE_BASE64)) {
    throw new AppError(
      'layerHasVectorTiles',
      `format is ${format} and the tile signature ${tile?.signature}`,
    );
  }
}

/** Pages by column and row, because `tiles` may be a view, which has no rowid. */
function listTilesAfter(source: SqlExecutor, {z, x, y}: Tile): Promise<TileRow[]> {
  return source.execute<TileRow>(
    `SELECT zoom_level AS z, tile_column AS x, tile_row AS y,
       CASE WHEN LENGTH(tile_data) <= ${MAX_TILE_BYTES} THEN tile_data END AS base64
     FROM tiles
     WHERE zoom_level = CAST(? AS INTEGER) AND tile_column >= CAST(? AS INTEGER)
       AND (tile_column > CAST(? AS INTEGER) OR tile_row > CAST(? AS INTEGER))
     ORDER BY tile_column, tile_row LIMIT ${PAGE_SIZE}`,
    [z, x, x, y],
  );
}
