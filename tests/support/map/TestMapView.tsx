import {useEffect, useImperativeHandle, useLayoutEffect, useState} from 'react';
import {Pressable, Text, View} from 'react-native';
import {type MapViewProps, MAX_MAP_ZOOM, MIN_MAP_ZOOM} from '@/platform/map';
import type {MapCamera} from '@/types/geometry';
import {computeViewport} from './computeViewport';

interface MountedMap {
  props: MapViewProps;
  camera: MapCamera;
  renderCount: number;
}

/** In mount order, so the last one belongs to the topmost screen. */
export const mountedMaps = new Set<MountedMap>();

export function setMapCamera(map: MountedMap, {center, zoom}: MapCamera) {
  map.camera = {center, zoom: Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, zoom))};
  // A native map reports the movement asynchronously.
  setTimeout(() => mountedMaps.has(map) && map.props.onViewportChange(computeViewport(map.camera)));
}

export function TestMapView(props: MapViewProps) {
  const [map] = useState<MountedMap>({props, camera: props.initialCamera, renderCount: 0});

  useLayoutEffect(() => {
    map.props = props;
    map.renderCount += 1;
  });

  useEffect(() => {
    mountedMaps.add(map);
    setMapCamera(map, map.camera);
    return () => void mountedMaps.delete(map);
  }, [map]);

  useImperativeHandle(
    props.ref,
    () => ({getCamera: async () => map.camera, moveCamera: camera => setMapCamera(map, camera)}),
    [map],
  );

  return (
    <View aria-label={props.accessibilityLabel}>
      {props.markers.map(marker => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => props.onMarkerPress?.(marker.key)}
        >
          <Text>{marker.text}</Text>
        </Pressable>
      ))}
    </View>
  );
}
