import type {Position} from 'geojson';
import {DivIcon, LatLng, type Layer, Marker, Polygon, Polyline} from 'leaflet';
import type {MapMarker, MapShape} from '@/platform/map';
import type {Coordinate} from '@/types/geometry';

/** Leaflet adds a marker's pixel row to its z-index, so each step must exceed the map's height. */
const Z_INDEX_STEP = 10_000;

export function toCoordinate(latLng: LatLng): Coordinate {
  const {lat, lng} = Math.abs(latLng.lng) > 180 ? latLng.wrap() : latLng;
  return {lat, lon: lng};
}

export function toLatLng({lat, lon}: Coordinate): LatLng {
  return new LatLng(lat, lon);
}

function toLatLngs(positions: Position[]): LatLng[] {
  return positions.map(([lon = 0, lat = 0]) => new LatLng(lat, lon));
}

export function createShapeLayer(shape: MapShape): Layer {
  const style = {color: shape.strokeColor, weight: shape.strokeWidth, interactive: false};
  return shape.kind === 'polygon'
    ? new Polygon(shape.rings.map(toLatLngs), {
        ...style,
        fillColor: shape.fillColor,
        fillOpacity: 1,
      })
    : new Polyline(toLatLngs(shape.positions), style);
}

export function createMarkerLayer(marker: MapMarker): Marker {
  const disc = document.createElement('div');
  disc.className = 'map-marker';
  disc.textContent = marker.text ?? '';
  Object.assign(disc.style, {
    background: marker.fillColor,
    color: marker.borderColor,
    borderWidth: `${marker.borderWidth}px`,
  });
  return new Marker(toLatLng(marker.coordinate), {
    icon: new DivIcon({html: disc, className: '', iconSize: [marker.diameter, marker.diameter]}),
    autoPanOnFocus: false,
  });
}

/** Applies the props that a native marker accepts without a new key. */
export function updateMarkerLayer(layer: Marker, marker: MapMarker): void {
  layer.setLatLng(toLatLng(marker.coordinate));
  layer.setZIndexOffset(marker.zIndex * Z_INDEX_STEP);
  layer.getElement()?.setAttribute('aria-label', marker.accessibilityLabel);
  if (marker.isDraggable) {
    layer.dragging?.enable();
  } else {
    layer.dragging?.disable();
  }
}
