import {z} from 'zod';
import {addMargin} from '@/domain/geometry/geometryBounds';
import {hasDataInBounds} from '@/database/hasDataInBounds';
import {AppError} from '@/domain/errors/AppError';
import {
  getTileRangeBounds,
  isTileInGrid,
  mirrorBounds,
  type TileRange,
  type TileScheme,
} from '@/domain/geometry/tiles';
import {doBoundsIntersect} from '@/domain/map/bounds';
import type {SqlExecutor} from '@/platform/sqlite';
import type {BoundingBox} from '@/types/geometry';

/** About 55 km: imagery of another district of the same city. */
const NEARBY_DEGREES = 0.5;

const degreesSchema = z.coerce.number().min(-360).max(360);
/** MBTiles stores bounds as text, TileJSON as an array. Both convert to the same text. */
const boundsSchema = z.coerce
  .string()
  .transform((text): unknown => text.split(','))
  .pipe(z.tuple([degreesSchema, degreesSchema, degreesSchema, degreesSchema]));
const schemeSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['xyz', 'tms']));

/** What a tile set says about itself. Any value may be absent or invalid. */
export interface TileMetadata {
  bounds?: unknown;
  scheme?: unknown;
  profile?: unknown;
}

export interface SchemeEvidence {
  /** The tiles of the highest zoom level, with the row numbers of the source. */
  sourceRange: TileRange;
  metadata: TileMetadata;
  defaultScheme: TileScheme;
}

/**
 * Decides whether rows count from the north or the south. The wrong choice puts the imagery in the
 * other hemisphere. Locations outrank a declared scheme, which converters copy without updating.
 * Throws if the tiles are on neither grid.
 */
export async function chooseTileScheme(
  executor: SqlExecutor,
  projectId: string,
  {sourceRange, metadata, defaultScheme}: SchemeEvidence,
): Promise<TileScheme> {
  assertWebMercatorGrid(sourceRange, metadata);
  const declaredBounds = boundsSchema.safeParse(metadata.bounds).data;
  const xyzBounds = getTileRangeBounds(sourceRange);

  async function findOnlyScheme(
    isMatch: (bounds: BoundingBox) => boolean | Promise<boolean>,
  ): Promise<TileScheme | undefined> {
    const isXyzMatch = await isMatch(xyzBounds);
    const isTmsMatch = await isMatch(mirrorBounds(xyzBounds));
    if (isXyzMatch === isTmsMatch) {
      return undefined;
    }
    return isXyzMatch ? 'xyz' : 'tms';
  }

  return (
    (declaredBounds &&
      (await findOnlyScheme(bounds => doBoundsIntersect(bounds, declaredBounds)))) ??
    (await findOnlyScheme(bounds => hasDataInBounds(executor, projectId, bounds))) ??
    schemeSchema.safeParse(metadata.scheme).data ??
    (await findOnlyScheme(bounds =>
      hasDataInBounds(executor, projectId, addMargin(bounds, NEARBY_DEGREES)),
    )) ??
    defaultScheme
  );
}

function assertWebMercatorGrid(range: TileRange, {profile}: TileMetadata): void {
  const isInGrid =
    isTileInGrid({z: range.z, x: range.minX, y: range.minY}) ||
    isTileInGrid({z: range.z, x: range.maxX, y: range.maxY});
  if (!isInGrid || (typeof profile === 'string' && /geodetic|raster|custom/i.test(profile))) {
    throw new AppError(
      'layerTileGridUnsupported',
      `range ${JSON.stringify(range)} with profile ${JSON.stringify(profile)} is not Web Mercator`,
    );
  }
}
