import initSqlJs from 'sql.js';
import type {Tile, TileScheme} from '@/domain/geometry/tiles';
import {generatePng} from '../../../dev/standIns/images/generatePng';
import {buildZip} from './vectorFiles';

export const PNG_TILE = generatePng({width: 256, height: 256});
/** The header of a lossless WebP image of 256 × 256 pixels. */
export const WEBP_TILE = new Uint8Array(
  Buffer.from('524946461a000000574542505650384c0d0000002fffc03f0000000000000000000000', 'hex'),
);

/** The XYZ tile that contains `SITE`. */
export const SITE_TILE = {z: 18, x: 80179, y: 117383};

export interface TestTile extends Tile {
  bytes?: Uint8Array;
}

function getRow({z, y}: Tile, scheme: TileScheme) {
  return scheme === 'tms' ? 2 ** z - 1 - y : y;
}

interface MbtilesOptions {
  /** Without it, the file has no metadata table. */
  metadata?: Record<string, string>;
  isView?: boolean;
  scheme?: TileScheme;
}

export async function buildSqliteFile(fillDatabase: (database: initSqlJs.Database) => void) {
  const database = new (await initSqlJs()).Database();
  fillDatabase(database);
  const bytes = database.export();
  database.close();
  return bytes;
}

export function buildMbtiles(
  tiles: TestTile[],
  {metadata, isView, scheme = 'tms'}: MbtilesOptions = {},
) {
  return buildSqliteFile(database => {
    const table = isView ? 'images' : 'tiles';
    database.run(
      `CREATE TABLE ${table} (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
         UNIQUE (zoom_level, tile_column, tile_row))`,
    );
    for (const tile of tiles) {
      database.run(`INSERT INTO ${table} VALUES (?, ?, ?, ?)`, [
        tile.z,
        tile.x,
        getRow(tile, scheme),
        tile.bytes ?? PNG_TILE,
      ]);
    }
    if (isView) {
      database.run('CREATE VIEW tiles AS SELECT * FROM images');
    }
    if (metadata) {
      database.run('CREATE TABLE metadata (name TEXT, value TEXT)');
      Object.entries(metadata).forEach(row =>
        database.run('INSERT INTO metadata VALUES (?, ?)', row),
      );
    }
  });
}

interface TileArchiveOptions {
  root?: string;
  scheme?: TileScheme;
  otherFiles?: Record<string, Uint8Array | string>;
}

export function buildTileArchive(
  tiles: TestTile[],
  {root = '', scheme = 'xyz', otherFiles}: TileArchiveOptions = {},
) {
  const tileFiles = tiles.map(tile => [
    `${root}${tile.z}/${tile.x}/${getRow(tile, scheme)}.png`,
    tile.bytes ?? PNG_TILE,
  ]);
  return buildZip({...otherFiles, ...Object.fromEntries(tileFiles)});
}
