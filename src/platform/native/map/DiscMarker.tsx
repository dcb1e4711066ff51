import {memo, useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {MapMarker, MapViewProps} from '@/platform/map';
import {fonts} from '@/theme/typography';
import {convertToCoordinate, convertToLatLng} from './conversion';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
/** The map rasterizes the child view again and again while it tracks changes. */
const VIEW_TRACKING_DURATION_MS = 500;

interface DiscMarkerProps {
  marker: MapMarker;
  onDragEnd: MapViewProps['onMarkerDragEnd'];
}

/** The key stands for the marker's appearance. */
function arePropsEqual(previous: DiscMarkerProps, next: DiscMarkerProps): boolean {
  return (
    previous.marker.key === next.marker.key &&
    previous.marker.coordinate.lat === next.marker.coordinate.lat &&
    previous.marker.coordinate.lon === next.marker.coordinate.lon &&
    previous.marker.accessibilityLabel === next.marker.accessibilityLabel &&
    previous.onDragEnd === next.onDragEnd
  );
}

/** Draws a child view, because a marker's `image` and `icon` never load on iOS. */
export const DiscMarker = memo(function DiscMarker({
  marker,
  onDragEnd,
}: DiscMarkerProps): ReactElement {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const discStyle = {
    width: marker.diameter,
    height: marker.diameter,
    borderRadius: marker.diameter / 2,
    borderWidth: marker.borderWidth,
    borderColor: marker.borderColor,
    backgroundColor: marker.fillColor,
  };

  return (
    <Marker
      identifier={marker.key}
      coordinate={convertToLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={tracksViewChanges}
      draggable={marker.isDraggable}
      onDragEnd={event =>
        onDragEnd?.(marker.key, convertToCoordinate(event.nativeEvent.coordinate))
      }
    >
      <View collapsable={false} style={[styles.disc, discStyle]}>
        {marker.text !== undefined && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, {color: marker.borderColor}]}
          >
            {marker.text}
          </Text>
        )}
      </View>
    </Marker>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
  text: {fontFamily: fonts.bold, fontSize: 12, includeFontPadding: false},
});
