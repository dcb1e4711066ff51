import {Dimensions} from 'react-native';
import type {MapCamera, Viewport} from '@/types/geometry';

const TILE_SIZE = 256;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Returns the Web Mercator viewport of a map that fills the window. */
export function computeViewport(camera: MapCamera): Viewport {
  const {width, height} = Dimensions.get('window');
  const {lat, lon} = camera.center;
  const radiansPerPixel = (2 * Math.PI) / (TILE_SIZE * 2 ** camera.zoom);
  const centerY = Math.asinh(Math.tan(lat / DEGREES_PER_RADIAN));
  const getLongitude = (offset: number) => lon + offset * radiansPerPixel * DEGREES_PER_RADIAN;
  const getLatitude = (offset: number) =>
    Math.atan(Math.sinh(centerY + offset * radiansPerPixel)) * DEGREES_PER_RADIAN;
  return {
    camera,
    bounds: [
      getLongitude(-width / 2),
      getLatitude(-height / 2),
      getLongitude(width / 2),
      getLatitude(height / 2),
    ],
  };
}
