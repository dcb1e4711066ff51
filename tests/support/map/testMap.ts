import type {Coordinate, MapCamera} from '@/types/geometry';
import {performGesture} from '../user';
import {computeViewport} from './computeViewport';
import {mountedMaps, setMapCamera} from './TestMapView';

function getTopmostMap() {
  const map = [...mountedMaps].at(-1);
  if (!map) {
    throw new Error('No map is mounted');
  }
  return map;
}

function moveCamera(change: Partial<MapCamera>) {
  const map = getTopmostMap();
  return performGesture(() => setMapCamera(map, {...map.camera, ...change}));
}

function dragMarker(label: string | RegExp, coordinate: Coordinate) {
  const {markers, onMarkerDragEnd} = getTopmostMap().props;
  const marker = markers.find(
    ({accessibilityLabel, isDraggable}) =>
      isDraggable &&
      (typeof label === 'string' ? label === accessibilityLabel : label.test(accessibilityLabel)),
  );
  if (!marker) {
    throw new Error(`No draggable marker has the label ${label}`);
  }
  return performGesture(() => onMarkerDragEnd?.(marker.key, coordinate));
}

/** Controls the map of the topmost screen. Each gesture counts as one tap. */
export const testMap = {
  panTo: (center: Coordinate) => moveCamera({center}),
  zoomTo: (zoom: number) => moveCamera({zoom}),
  pressCoordinate: (coordinate: Coordinate) =>
    performGesture(() => getTopmostMap().props.onPress?.(coordinate)),
  dragMarker,
  getCamera: () => getTopmostMap().camera,
  getViewport: () => computeViewport(getTopmostMap().camera),
  getShapes: () => getTopmostMap().props.shapes,
  getMarkers: () => getTopmostMap().props.markers,
  getTileOverlay: () => getTopmostMap().props.tileOverlay,
  getBaseMap: () => getTopmostMap().props.baseMap,
  getRenderCount: () => getTopmostMap().renderCount,
};
