import {useCallback, useRef, useState, type RefObject} from 'react';
import {Dimensions, type LayoutChangeEvent} from 'react-native';
import type {MapSize} from '@/domain/geometry/webMercator';
import {getTargetCamera} from '@/domain/map/camera';
import {MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapHandle} from '@/platform/map';
import type {MapCamera, Viewport} from '@/types/geometry';
import type {MapTarget} from '@/types/map';

/** The camera of one map. `MapCanvas` connects it to the map view. */
export interface MapController {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  /** The camera at the end of the last movement. */
  camera: MapCamera;
  /** Null before the first layout. */
  viewport: Viewport | null;
  size: MapSize;
  setViewport: (viewport: Viewport) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  moveCamera: (camera: MapCamera) => void;
  showTarget: (target: MapTarget) => void;
}

function clampZoom({center, zoom}: MapCamera): MapCamera {
  return {center, zoom: Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, zoom))};
}

export function useMapController(requestedCamera: MapCamera): MapController {
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => clampZoom(requestedCamera));
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [size, setSize] = useState<MapSize>(() => Dimensions.get('window'));

  const moveCamera = useCallback(
    (camera: MapCamera) => mapRef.current?.moveCamera(clampZoom(camera)),
    [],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A covered screen may be laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return {
    mapRef,
    initialCamera,
    camera: viewport?.camera ?? initialCamera,
    viewport,
    size,
    setViewport,
    handleLayout,
    moveCamera,
    showTarget: target => moveCamera(getTargetCamera(target, size)),
  };
}
