import {Map as LeafletMap} from 'leaflet';
import {MAX_MAP_ZOOM, MIN_MAP_ZOOM} from '@/platform/map';
import type {Coordinate, MapCamera, Viewport} from '@/types/geometry';
import {toCoordinate, toLatLng} from './featureLayers';

/** In mount order, so the last one belongs to the topmost screen. */
const mountedMaps = new Set<LeafletMap>();

export function createLeafletMap(container: HTMLElement, camera: MapCamera): LeafletMap {
  const map = new LeafletMap(container, {
    center: toLatLng(camera.center),
    zoom: camera.zoom,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    trackResize: false,
  });
  const resizeObserver = new ResizeObserver(() => {
    // A screen under another one has no size in a browser, but keeps its viewport on a phone.
    if (container.clientWidth > 0) {
      map.invalidateSize();
    }
  });
  resizeObserver.observe(container);
  mountedMaps.add(map);
  return map.on('unload', () => {
    resizeObserver.disconnect();
    mountedMaps.delete(map);
  });
}

export function getViewport(map: LeafletMap): Viewport {
  const bounds = map.wrapLatLngBounds(map.getBounds());
  return {
    camera: {center: toCoordinate(map.getCenter()), zoom: map.getZoom()},
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

export function getTopmostMapCenter(): Coordinate | null {
  const map = [...mountedMaps].at(-1);
  return map ? toCoordinate(map.getCenter()) : null;
}
