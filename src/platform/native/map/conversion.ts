import type {Position} from 'geojson';
import type {Camera, LatLng, Region} from 'react-native-maps';
import {TILE_SIZE_DP} from '@/domain/geometry/webMercator';
import type {Coordinate, MapCamera} from '@/types/geometry';

export function convertToLatLng({lat, lon}: Coordinate): LatLng {
  return {latitude: lat, longitude: lon};
}

export function convertToCoordinate({latitude, longitude}: LatLng): Coordinate {
  return {lat: latitude, lon: longitude};
}

export function convertToPath(positions: Position[]): LatLng[] {
  return positions.map(([longitude = 0, latitude = 0]) => ({latitude, longitude}));
}

/** Android throws if an initial camera lacks `pitch` or `heading`. */
export function convertToNativeCamera({center, zoom}: MapCamera): Camera {
  return {center: convertToLatLng(center), zoom, pitch: 0, heading: 0};
}

/** A region's centre is the midpoint of its bounds: centimetres from the camera at street zoom. */
export function estimateCamera(region: Region, mapWidth: number): MapCamera {
  // The delta is negative if the region spans the antimeridian.
  const longitudeSpan = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    center: convertToCoordinate(region),
    zoom: Math.log2((360 / longitudeSpan) * (mapWidth / TILE_SIZE_DP)),
  };
}
