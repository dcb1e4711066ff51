/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

/** WGS 84 degrees, in GeoJSON order. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

export interface MapCamera {
  center: Coordinate;
  /** Web Mercator zoom level: the world is 256 × 2^zoom dp wide. */
  zoom: number;
}

export interface Viewport {
  camera: MapCamera;
  bounds: BoundingBox;
}
