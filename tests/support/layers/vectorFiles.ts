import {strToU8, zipSync} from 'fflate';
import type {Polygon} from 'geojson';
import type {Coordinate} from '@/types/geometry';

export const SITE = {lat: 18.47, lon: -69.89};

/** The default size is about 22 m. */
export function buildSquare({lat, lon}: Coordinate = SITE, sizeDegrees = 0.0002): Polygon {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([x, y]) =>
    [lon + (x * sizeDegrees) / 2, lat + (y * sizeDegrees) / 2].map(value =>
      Number(value.toFixed(7)),
    ),
  );
  return {type: 'Polygon', coordinates: [ring]};
}

export function buildFeature(geometry: unknown, properties: unknown = {}) {
  return {type: 'Feature', geometry, properties};
}

export function buildGeoJson(features: unknown[], members = {}) {
  return JSON.stringify({type: 'FeatureCollection', ...members, features});
}

export function buildPlacemark(name: string, coordinates = '-69.89,18.47') {
  return `<Placemark><name>${name}</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
}

export function buildKml(content: string, encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
<Document>${content}</Document>
</kml>`;
}

export function buildZip(files: Record<string, Uint8Array | string>) {
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [
        path,
        typeof content === 'string' ? strToU8(content) : new Uint8Array(content),
      ]),
    ),
    {mtime: '2020-01-01T12:00:00'},
  );
}

/** Returns a copy of `zip` whose central directory declares `byteLength` for the last entry. */
export function setDeclaredSize(zip: Uint8Array, byteLength: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(byteLength, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}
