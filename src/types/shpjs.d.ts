/** shpjs ships no types, and @types/shpjs describes version 3. */
declare module 'shpjs' {
  import type {Geometry} from 'geojson';

  export function parseShp(shp: Uint8Array): (Geometry | null)[];
  export function parseDbf(dbf: Uint8Array, encoding: string): Record<string, unknown>[];
}
