import {type Coords, GridLayer, TileLayer} from 'leaflet';
import {MAX_MAP_ZOOM, type TileOverlay} from '@/platform/map';
import type {MemoryDisk} from '../../standIns/core/MemoryDisk';
import {getObjectUrl} from '../blobs';
import {drawTile, TILE_SIZE} from './generatedTiles';

export function createBaseLayer(style: 'road' | 'aerial'): GridLayer {
  class GeneratedLayer extends GridLayer {
    protected createTile({x, y}: Coords): HTMLElement {
      const canvas = document.createElement('canvas');
      canvas.width = TILE_SIZE;
      canvas.height = TILE_SIZE;
      const context = canvas.getContext('2d');
      if (context) {
        drawTile(context, style, x * TILE_SIZE + y);
      }
      return canvas;
    }
  }
  return new GeneratedLayer({zIndex: 1});
}

/** Like Google Maps on Android, reads the level at or below `mapZoom` and enlarges its tiles. */
export function createOverlayLayer(
  disk: MemoryDisk,
  {directory, fileSuffix, maxNativeZoom}: TileOverlay,
  mapZoom: number,
): TileLayer {
  class DiskLayer extends TileLayer {
    getTileUrl({x, y, z}: Coords): string {
      return getObjectUrl(disk, `${directory}/${z}/${x}/${y}${fileSuffix}`);
    }
  }
  return new DiskLayer('', {
    zIndex: 2,
    maxZoom: MAX_MAP_ZOOM,
    maxNativeZoom: Math.min(maxNativeZoom, Math.floor(mapZoom)),
  });
}
