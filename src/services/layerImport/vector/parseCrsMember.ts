import {z} from 'zod';
import {createProjection, createUnsupportedCrsError, type Projection} from './projection';

/** `name` is the form of GeoJSON 2008, `code` that of its drafts. */
const crsSchema = z.object({
  properties: z.union([
    z.object({name: z.string()}).transform(({name}) => name),
    z.object({code: z.coerce.number()}).transform(({code}) => `EPSG:${code}`),
  ]),
});

/** WGS 84 in 2D and 3D, then ETRS89, NAD83, SIRGAS 2000 and MAGNA-SIRGAS, which need no shift. */
const GEOGRAPHIC_CODES = ['4326', '4979', '4258', '4269', '4674', '4686'];
const WEB_MERCATOR_CODES = ['3857', '3785', '102100', '102113', '900913'];
const WGS84_UTM_CODE = /^32[67](0[1-9]|[1-5]\d|60)$/;

/** Reads the `crs` member that QGIS and GDAL write. Returns null for longitude and latitude. */
export async function parseCrsMember(crs: unknown): Promise<Projection | null> {
  if (crs === undefined || crs === null) {
    return null;
  }
  const name = crsSchema.safeParse(crs).data?.properties ?? JSON.stringify(crs);
  const code = /(?:EPSG|ESRI)[:/](?:[\d.]*[:/])?(\d+)/i.exec(name)?.[1] ?? '';
  if (/CRS:?84/i.test(name) || GEOGRAPHIC_CODES.includes(code)) {
    return null;
  }
  const label = code ? `EPSG:${code}` : name;
  if (WEB_MERCATOR_CODES.includes(code)) {
    return createProjection(label, 'EPSG:3857');
  }
  if (WGS84_UTM_CODE.test(code)) {
    return createProjection(label, label);
  }
  throw createUnsupportedCrsError(label, 'it is not WGS 84, a WGS 84 UTM zone or Web Mercator');
}
