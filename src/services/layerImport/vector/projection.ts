import type {Position} from 'geojson';
import {AppError, getTechnicalMessage} from '@/domain/errors/AppError';
import {roundToDecimals} from '@/domain/units';

/** Also that of GRS 80, whose datums (SIRGAS, NAD83, ETRS89) lie within about 2 m of WGS 84. */
const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
/** World data sets overshoot the range by a rounding error. */
const MAX_LONGITUDE = 180.000001;
const MAX_LATITUDE = 90.000001;
/** About 0.1 mm. */
const PROJECTED_DECIMAL_COUNT = 9;
const MAX_CRS_NAME_LENGTH = 80;

/** The coordinate reference system that a file declares. */
export interface Projection {
  name: string;
  isGeographic: boolean;
  convertToWgs84(position: Position): Position;
}

export function createUnsupportedCrsError(name: string, cause: unknown): AppError {
  return new AppError(
    'layerCrsUnsupported',
    `cannot convert CRS ${name}: ${getTechnicalMessage(cause)}`,
    {
      parameters: {crs: name.slice(0, MAX_CRS_NAME_LENGTH)},
      cause,
    },
  );
}

/** `definition` is an EPSG code that proj4 knows, or WKT. */
export async function createProjection(name: string, definition: string): Promise<Projection> {
  const {default: proj4} = await import('proj4');
  try {
    const crs = new proj4.Proj(definition);
    const {datum, projName} = crs as unknown as {
      datum: {a: number; datum_params?: number[]};
      projName: string;
    };
    // proj4 skips the shift of a datum that it does not know, which moves data by hundreds of metres.
    if (!datum.datum_params && datum.a !== WGS84_SEMI_MAJOR_AXIS_M) {
      throw new Error('the datum has no known shift to WGS 84');
    }
    const converter = proj4(crs, 'EPSG:4326');
    return {
      name: name.slice(0, MAX_CRS_NAME_LENGTH),
      isGeographic: projName === 'longlat',
      convertToWgs84: position =>
        converter.forward(position).map(value => roundToDecimals(value, PROJECTED_DECIMAL_COUNT)),
    };
  } catch (error) {
    throw createUnsupportedCrsError(name, error);
  }
}

/** Returns whether `value` holds exactly two numbers, in the ranges of longitude and latitude. */
export function isLonLat(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 2) {
    return false;
  }
  const lon: unknown = value[0];
  const lat: unknown = value[1];
  return (
    typeof lon === 'number' &&
    lon >= -MAX_LONGITUDE &&
    lon <= MAX_LONGITUDE &&
    typeof lat === 'number' &&
    lat >= -MAX_LATITUDE &&
    lat <= MAX_LATITUDE
  );
}

/** Returns longitude and latitude. Throws if `x` and `y` cannot be coordinates of the file's CRS. */
export function toWgs84Position(x: number, y: number, projection: Projection | null): Position {
  if (!projection) {
    if (isLonLat([x, y])) {
      return [x, y];
    }
    throw new AppError('layerCrsMissing', `position ${x}, ${y} is outside the WGS 84 range`, {
      parameters: {position: `${x}, ${y}`},
    });
  }
  const position = projection.convertToWgs84([x, y]);
  // Degrees under a projected CRS mean that the file was reprojected and its declaration was not.
  const hasStaleCrs = !projection.isGeographic && isLonLat([x, y]);
  if (hasStaleCrs || !isLonLat(position)) {
    throw new AppError(
      'layerCrsMismatch',
      `position ${x}, ${y} is outside CRS ${projection.name}`,
      {
        parameters: {crs: projection.name, position: `${x}, ${y}`},
      },
    );
  }
  return position;
}
