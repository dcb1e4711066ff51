/** The number of leading bytes that `detectTileFormat` needs. */
export const TILE_HEADER_BYTES = 12;

export type TileFormat = 'png' | 'jpg' | 'webp';

/** Signatures in base64, the form in which both SQLite and the file system return bytes. */
const SIGNATURES: [RegExp, TileFormat][] = [
  [/^iVBORw0KGg/, 'png'],
  [/^\/9j\//, 'jpg'],
  [/^UklGR.{6}XRUJQ/, 'webp'],
];

/** Returns null for other data, on which Android's map throws when it enlarges the tile. */
export function detectTileFormat(base64: string): TileFormat | null {
  return SIGNATURES.find(([signature]) => signature.test(base64))?.[1] ?? null;
}
