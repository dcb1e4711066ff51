import {memo} from 'react';
import type {ReactElement} from 'react';
import {Polygon, Polyline} from 'react-native-maps';
import type {MapShape} from '@/platform/map';
import {convertToPath} from './conversion';

/** iOS may drop a tile layer's `zIndex` and leave it at 0, so shapes must lie above 0. */
const SHAPE_Z_INDEX = 1;

interface ShapeProps {
  shape: MapShape;
}

export const Shape = memo(
  function Shape({shape}: ShapeProps): ReactElement {
    const commonProps = {
      strokeColor: shape.strokeColor,
      strokeWidth: shape.strokeWidth,
      zIndex: SHAPE_Z_INDEX,
      // On iOS, a press on a tappable polygon reaches the map with the coordinate 0, 0.
      tappable: false,
    };
    if (shape.kind === 'polyline') {
      return <Polyline {...commonProps} coordinates={convertToPath(shape.positions)} />;
    }
    const [outerRing = [], ...holes] = shape.rings.map(convertToPath);
    return (
      <Polygon {...commonProps} coordinates={outerRing} holes={holes} fillColor={shape.fillColor} />
    );
  },
  (previous, next) => previous.shape.key === next.shape.key,
);
