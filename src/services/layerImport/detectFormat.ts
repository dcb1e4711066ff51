import {isomorphicDecode, legacyHookDecode} from '@exodus/bytes/encoding.js';
import {AppError} from '@/domain/errors/AppError';
import type {LayerErrorCode} from '@/domain/errors/layerErrorCode';

/** Long enough to reach the root element of a KML file that starts with a licence comment. */
export const FORMAT_HEADER_BYTES = 16_384;

export type LayerFormat = 'geoJson' | 'kml' | 'mbtiles' | 'zip';

const REFUSED_SIGNATURES: [RegExp, LayerErrorCode][] = [
  [/^\0\0'\n/, 'layerIsBareShapefile'],
  [/^(II[*+]\0|MM\0[*+]|\x89PNG|\xff\xd8\xff)/, 'layerIsImage'],
];

const SIGNATURES: [RegExp, LayerFormat][] = [
  [/^SQLite format 3\0/, 'mbtiles'],
  [/^PK/, 'zip'],
  // A GeoJSON text sequence (RFC 8142) starts with a record separator.
  // eslint-disable-next-line no-control-regex
  [/^[\s\x1e]*[{[]/, 'geoJson'],
  [/^\s*(<[^]*?)?<([\w.-]+:)?(kml|Document|Folder|Placemark)[\s/>]/, 'kml'],
];

/** Identifies a file by its first bytes. Document providers give no dependable name or MIME type. */
export function detectFormat(header: Uint8Array): LayerFormat {
  const bytes = isomorphicDecode(header);
  const refusal = REFUSED_SIGNATURES.find(([signature]) => signature.test(bytes));
  if (refusal) {
    throw new AppError(refusal[1], `header matches the unsupported signature ${refusal[0]}`);
  }
  const text = legacyHookDecode(header, 'utf-8');
  const match = SIGNATURES.find(([signature]) => signature.test(text));
  if (!match) {
    throw new AppError(
      text.trim() === '' ? 'layerFileEmpty' : 'layerFormatUnknown',
      `header ${JSON.stringify(text.slice(0, 16))} matches no signature`,
    );
  }
  return match[1];
}
