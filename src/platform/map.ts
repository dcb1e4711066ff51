import type {Ref} from 'react';
import type {Position} from 'geojson';
import type {Coordinate, MapCamera, Viewport} from '@/types/geometry';

export const MIN_MAP_ZOOM = 2;
export const MAX_MAP_ZOOM = 21;

/** How the map library reads tiles from disk on this operating system. */
export interface TileSupport {
  /** False on iOS, where the app must write enlarged tiles for levels above `maxNativeZoom`. */
  hasNativeOverzoom: boolean;
  /** Suffix of the files in a `cache` overlay: '' on Android and '.png' on iOS. */
  cacheFileSuffix: string;
}

/** XYZ tiles at `<directory>/<z>/<x>/<y><fileSuffix>`. */
export interface TileOverlay {
  /** A new key makes the map read the files again. */
  key: string;
  kind: 'raster' | 'cache';
  directory: string;
  fileSuffix: string;
  /** The real size of the tile images in pixels. */
  tileSize: number;
  maxNativeZoom: number;
}

interface ShapeBase {
  /** Must change with the shape's appearance: Android restores a shape's first-mount props. */
  key: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapPolygon extends ShapeBase {
  kind: 'polygon';
  /** The outer ring, then the holes. */
  rings: Position[][];
  fillColor: string;
}

export interface MapPolyline extends ShapeBase {
  kind: 'polyline';
  positions: Position[];
}

/** Shapes are not tappable: the app hit-tests the coordinate of `onPress`. */
export type MapShape = MapPolygon | MapPolyline;

/** A disc centred on its coordinate. */
export interface MapMarker {
  /** Must change with the marker's appearance, which the map rasterizes once. */
  key: string;
  coordinate: Coordinate;
  /** In dp, including the border. */
  diameter: number;
  fillColor: string;
  borderColor: string;
  borderWidth: number;
  /** Drawn in the disc, in `borderColor`. */
  text?: string;
  accessibilityLabel: string;
  zIndex: number;
  /** On a phone, a drag starts with a long press. */
  isDraggable?: boolean;
}

export interface MapHandle {
  /** Resolves promptly. If the map does not answer, the result is the last known camera. */
  getCamera(): Promise<MapCamera>;
  /** Ends with a call of `onViewportChange`. A call before the map is ready is applied then. */
  moveCamera(camera: MapCamera): void;
}

/** A north-up map that fills its parent, draws what it is given and reports events. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialCamera: MapCamera;
  baseMap: 'road' | 'aerial' | 'none';
  tileOverlay: TileOverlay | null;
  /** Raises Google's logo, which its terms require to stay visible, by this many dp. */
  logoInset?: number;
  /** A shape whose key is unchanged is not rendered again. */
  shapes: readonly MapShape[];
  markers: readonly MapMarker[];
  /** Called after the first layout and at the end of each camera movement. */
  onViewportChange(viewport: Viewport): void;
  onPress?(coordinate: Coordinate): void;
  onMarkerPress?(markerKey: string): void;
  onMarkerDragEnd?(markerKey: string, coordinate: Coordinate): void;
}
