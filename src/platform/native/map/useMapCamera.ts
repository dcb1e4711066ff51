import {useCallback, useImperativeHandle, useLayoutEffect, useRef} from 'react';
import type {RefObject} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type GoogleMap from 'react-native-maps';
import type {Details, Region} from 'react-native-maps';
import {getVisibleBounds} from '@/domain/geometry/webMercator';
import type {MapSize} from '@/domain/geometry/webMercator';
import type {MapViewProps} from '@/platform/map';
import {durations} from '@/theme/tokens';
import type {MapCamera} from '@/types/geometry';
import {applyTimeout} from '../applyTimeout';
import {convertToCoordinate, convertToNativeCamera, estimateCamera} from './conversion';

const GET_CAMERA_TIMEOUT_MS = 300;

interface MapCameraBindings {
  mapRef: RefObject<GoogleMap | null>;
  handleLayout(event: LayoutChangeEvent): void;
  handleMapReady(): void;
  handleRegionChangeComplete(region: Region, details: Details): Promise<void>;
}

/** Resolves to null if the map fails or does not answer in time, as it does before it is ready. */
function readNativeCamera(map: GoogleMap): Promise<MapCamera | null> {
  return applyTimeout(map.getCamera(), GET_CAMERA_TIMEOUT_MS, 'getCamera').then(
    ({center, zoom}) => (zoom === undefined ? null : {center: convertToCoordinate(center), zoom}),
    () => null,
  );
}

/**
 * Implements `MapHandle` and `onViewportChange`. Both work from the last known camera if the map
 * never becomes ready, as on a first launch offline or without Google Play services.
 */
export function useMapCamera({
  ref,
  initialCamera,
  onViewportChange,
}: MapViewProps): MapCameraBindings {
  const mapRef = useRef<GoogleMap>(null);
  const isReadyRef = useRef(false);
  const sizeRef = useRef<MapSize>(null);
  const lastCameraRef = useRef(initialCamera);
  /** The target of a `moveCamera` call that the map has not completed. */
  const pendingCameraRef = useRef<MapCamera>(null);
  const onViewportChangeRef = useRef(onViewportChange);

  useLayoutEffect(() => {
    onViewportChangeRef.current = onViewportChange;
  });

  const reportViewport = useCallback((camera: MapCamera) => {
    lastCameraRef.current = camera;
    if (sizeRef.current) {
      onViewportChangeRef.current({camera, bounds: getVisibleBounds(camera, sizeRef.current)});
    }
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      async getCamera() {
        if (!isReadyRef.current || !mapRef.current) {
          return lastCameraRef.current;
        }
        return (await readNativeCamera(mapRef.current)) ?? lastCameraRef.current;
      },
      moveCamera(camera) {
        pendingCameraRef.current = camera;
        if (isReadyRef.current) {
          mapRef.current?.animateCamera(convertToNativeCamera(camera), {
            duration: durations.medium,
          });
        }
        // The map emits no event if it is not ready, is covered by a screen or is already there.
        reportViewport(camera);
      },
    }),
    [reportViewport],
  );

  return {
    mapRef,

    handleLayout({nativeEvent: {layout}}) {
      if (layout.width > 0 && layout.height > 0) {
        sizeRef.current = layout;
        reportViewport(lastCameraRef.current);
      }
    },

    // Android calls this again, with its saved camera, when a covering screen is popped.
    handleMapReady() {
      isReadyRef.current = true;
      if (pendingCameraRef.current) {
        mapRef.current?.setCamera(convertToNativeCamera(pendingCameraRef.current));
      }
    },

    async handleRegionChangeComplete(region, {isGesture}) {
      const isStartUpEvent = (!isReadyRef.current && !isGesture) || region.longitudeDelta === 0;
      if (isStartUpEvent || !sizeRef.current || !mapRef.current) {
        return;
      }
      const estimatedCamera = estimateCamera(region, sizeRef.current.width);
      lastCameraRef.current = estimatedCamera;
      pendingCameraRef.current = null;

      const exactCamera = await readNativeCamera(mapRef.current);
      const isSuperseded = lastCameraRef.current !== estimatedCamera;
      if (mapRef.current && !isSuperseded) {
        reportViewport(exactCamera ?? estimatedCamera);
      }
    },
  };
}
