import {type ReactElement, useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Map as LeafletMap} from 'leaflet';
import type {MapViewProps} from '@/platform/map';
import type {MemoryDisk} from '../../standIns/core/MemoryDisk';
import {toCoordinate, toLatLng} from './featureLayers';
import {createLeafletMap, getViewport} from './leafletMap';
import {MapLayers} from './MapLayers';
import {useLatestRef} from './useLatestRef';

interface LeafletMapViewProps extends MapViewProps {
  disk: MemoryDisk;
}

export function LeafletMapView({ref, ...props}: LeafletMapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const propsRef = useLatestRef(props);
  const [mapState, setMapState] = useState<{map: LeafletMap; zoomLevel: number} | null>(null);

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const map = createLeafletMap(containerRef.current, propsRef.current.initialCamera);
    const reportViewport = (): void => {
      setMapState({map, zoomLevel: Math.floor(map.getZoom())});
      propsRef.current.onViewportChange(getViewport(map));
    };
    let reportTimer = setTimeout(reportViewport);
    // A native map reports a movement asynchronously, never during `moveCamera`.
    map.on('moveend', () => {
      clearTimeout(reportTimer);
      reportTimer = setTimeout(reportViewport);
    });
    map.on('click', ({latlng}) => propsRef.current.onPress?.(toCoordinate(latlng)));
    mapRef.current = map;
    return () => {
      mapRef.current = null;
      map.remove();
      clearTimeout(reportTimer);
    };
  }, [propsRef]);

  useImperativeHandle(
    ref,
    () => ({
      getCamera: async () =>
        mapRef.current ? getViewport(mapRef.current).camera : propsRef.current.initialCamera,
      moveCamera: ({center, zoom}) =>
        mapRef.current?.setView(toLatLng(center), zoom, {animate: false}),
    }),
    [propsRef],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <div
        ref={containerRef}
        className="map-view"
        role="region"
        aria-label={props.accessibilityLabel}
      />
      {mapState && <MapLayers {...props} {...mapState} />}
    </View>
  );
}
