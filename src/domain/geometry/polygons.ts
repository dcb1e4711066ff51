import {area} from '@turf/area';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {centroid} from '@turf/centroid';
import type {Geometry, LineString, Point, Polygon, Position} from 'geojson';
import polylabel from 'polylabel';
import type {Coordinate} from '@/types/geometry';
import {roundToDecimals} from '../units';

/** About 1 cm. The default of 1 degree would stop the search at its first candidate. */
const INTERIOR_POINT_PRECISION_DEGREES = 1e-7;

export type GeometryPart = Point | LineString | Polygon;

export interface PolygonHit<Feature> {
  feature: Feature;
  /** The part of the feature that contains the coordinate. */
  polygon: Polygon;
}

export function toCoordinate([lon = NaN, lat = NaN]: Position): Coordinate {
  return {lat, lon};
}

/** Splits Multi geometries and collections into single points, lines and polygons. */
export function listGeometryParts(geometry: Geometry): GeometryPart[] {
  switch (geometry.type) {
    case 'MultiPoint':
      return geometry.coordinates.map(coordinates => ({type: 'Point', coordinates}));
    case 'MultiLineString':
      return geometry.coordinates.map(coordinates => ({type: 'LineString', coordinates}));
    case 'MultiPolygon':
      return geometry.coordinates.map(coordinates => ({type: 'Polygon', coordinates}));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listGeometryParts);
    default:
      return [geometry];
  }
}

/** Finds the smallest polygon around `coordinate`, so that a zone never hides a footprint. */
export function findSmallestPolygonAt<Feature extends {geometry: Geometry}>(
  features: readonly Feature[],
  {lat, lon}: Coordinate,
): PolygonHit<Feature> | null {
  const hits = features.flatMap(feature =>
    listGeometryParts(feature.geometry)
      .filter(part => part.type === 'Polygon')
      .filter(polygon => booleanPointInPolygon([lon, lat], polygon))
      .map(polygon => ({feature, polygon})),
  );
  return hits.sort((first, second) => area(first.polygon) - area(second.polygon))[0] ?? null;
}

/** Returns the centroid, or an interior point if the centroid is not on the building. */
export function getFootprintPoint(polygon: Polygon): Coordinate {
  const center = centroid(polygon).geometry.coordinates;
  if (booleanPointInPolygon(center, polygon, {ignoreBoundary: true})) {
    return toCoordinate(center);
  }
  return toCoordinate(
    polylabel(polygon.coordinates as [number, number][][], INTERIOR_POINT_PRECISION_DEGREES),
  );
}

export function getPlanAreaM2(geometry: Geometry): number {
  return roundToDecimals(area(geometry), 1);
}
