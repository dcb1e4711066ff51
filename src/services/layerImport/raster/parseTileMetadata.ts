import type {TileMetadata} from './chooseTileScheme';

/** The files that tile generators write beside the zoom directories. */
export const METADATA_FILE_NAME = /^(tilemapresource\.xml|[^/]+\.(json|html))$/i;

/**
 * Collects what the files beside a tile directory say about it: a TMS descriptor (gdal2tiles), a
 * TileJSON or metadata.json (MapTiler, mb-util) or a Leaflet page (gdal2tiles, QGIS). They are
 * matched as text, because only their first part is read.
 */
export function parseTileMetadata(text: string): TileMetadata {
  return {
    bounds: /"bounds"\s*:\s*["[]([^"\]]+)/.exec(text)?.[1],
    profile: /\bprofile"?\s*[=:]\s*"([^"]+)/.exec(text)?.[1],
    scheme: findDeclaredScheme(text),
  };
}

function findDeclaredScheme(text: string): string | undefined {
  const leafletOption = /\btms\s*:\s*(true|false|1|0)\b/.exec(text)?.[1];
  if (leafletOption) {
    return ['true', '1'].includes(leafletOption) ? 'tms' : 'xyz';
  }
  return (
    /"scheme"\s*:\s*"(\w+)"/.exec(text)?.[1] ?? (text.includes('<TileMap') ? 'tms' : undefined)
  );
}
