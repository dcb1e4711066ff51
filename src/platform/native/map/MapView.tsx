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
/** The top and bottom padding must not meet on a short map. */
const MAX_LOGO_INSET_FRACTION = 0.4;

function getMapType(baseMap: MapViewProps['baseMap'], isReady: boolean): MapType {
  // iOS becomes ready, and mounts children, when tile rendering starts. With 'none' it may not.
  const needsBaseTiles = Platform.OS === 'ios' && !isReady && baseMap === 'none';
  return needsBaseTiles ? MAP_TYPES.road : MAP_TYPES[baseMap];
}

/** React moves a child by removing and inserting it, after which iOS no longer draws a polygon. */
function sortByKey<Item extends {key: string}>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => (first.key < second.key ? -1 : 1));
}

export function MapView(props: MapViewProps): ReactElement {
  const {baseMap, tileOverlay, shapes, markers, onPress, onMarkerPress, onMarkerDragEnd} = props;
  const {mapRef, handleLayout, handleMapReady, handleRegionChangeComplete} = useMapCamera(props);
  const [initialCamera] = useState(() => convertToNativeCamera(props.initialCamera));
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const logoInset = Math.min(props.logoInset ?? 0, Math.floor(height * MAX_LOGO_INSET_FRACTION));

  const shapeElements = useMemo(
    () => sortByKey(shapes).map(shape => <Shape key={shape.key} shape={shape} />),
    [shapes],
  );

  function handlePress({nativeEvent}: MapPressEvent): void {
    // Marker presses bubble to this handler too.
    if (nativeEvent.action === 'press') {
      onPress?.(convertToCoordinate(nativeEvent.coordinate));
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => {
        setHeight(event.nativeEvent.layout.height);
        handleLayout(event);
      }}
    >
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        initialCamera={initialCamera}
        mapType={getMapType(baseMap, isReady)}
        // Equal padding at the top keeps the camera target under the crosshair.
        mapPadding={{top: logoInset, right: 0, bottom: logoInset, left: 0}}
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
        {sortByKey(markers).map(marker => (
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
