import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import GoogleMap, {PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapPressEvent, MapType} from 'react-native-maps';
import {MAX_MAP_ZOOM, MIN_MAP_ZOOM} from '@/platform/map';
import type {MapViewProps} from '@/platform/map';
import {convertToCoordinate, convertToNativeCamera} from './conversion';
import {DiscMarker} from './DiscMarker';
import {Shape} from './Shape';
import {TileLayer} from './TileLayer';
import {useMapCamera} from './useMapCamera';

const MAP_TYPES = {road: 'standard', aerial: 'satellite', none: 'none'} as const;

function getMapType(baseMap: MapViewProps['baseMap'], isReady: boolean): MapType {
  // iOS becomes ready, and mounts children, when tile rendering starts. With 'none' it may not.
  const needsBaseTiles = Platform.OS === 'ios' && !isReady && baseMap === 'none';
  return needsBaseTiles ? MAP_TYPES.road : MAP_TYPES[baseMap];
}

export function MapView(props: MapViewProps): ReactElement {
  const {baseMap, tileOverlay, shapes, markers, onPress, onMarkerPress, onMarkerDragEnd} = props;
  const {mapRef, handleLayout, handleMapReady, handleRegionChangeComplete} = useMapCamera(props);
  const [initialCamera] = useState(() => convertToNativeCamera(props.initialCamera));
  const [isReady, setIsReady] = useState(false);

  const shapeElements = useMemo(
    () => shapes.map(shape => <Shape key={shape.key} shape={shape} />),
    [shapes],
  );

  function handlePress({nativeEvent}: MapPressEvent): void {
    // Marker presses bubble to this handler too.
    if (nativeEvent.action === 'press') {
      onPress?.(convertToCoordinate(nativeEvent.coordinate));
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        initialCamera={initialCamera}
        mapType={getMapType(baseMap, isReady)}
        userInterfaceStyle="light"
        // iOS reads a missing zoom limit as 0.
        minZoomLevel={MIN_MAP_ZOOM}
        maxZoomLevel={MAX_MAP_ZOOM}
        pitchEnabled={false}
        rotateEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        onMapReady={() => {
          setIsReady(true);
          handleMapReady();
        }}
        onRegionChangeComplete={handleRegionChangeComplete}
        onPress={handlePress}
        // A press on one of Google's place labels does not reach `onPress`.
        onPoiClick={event => onPress?.(convertToCoordinate(event.nativeEvent.coordinate))}
        onMarkerPress={event => onMarkerPress?.(event.nativeEvent.id)}
      >
        {tileOverlay && <TileLayer overlay={tileOverlay} />}
        {shapeElements}
        {markers.map(marker => (
          <DiscMarker
            key={marker.key}
            marker={marker}
            // iOS reports a drag to the marker only, not to the map.
            onDragEnd={marker.isDraggable ? onMarkerDragEnd : undefined}
          />
        ))}
      </GoogleMap>
    </View>
  );
}
