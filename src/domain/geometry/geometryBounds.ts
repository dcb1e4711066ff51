import type {Geometry, Position} from 'geojson';
import type {BoundingBox} from '@/types/geometry';

type NestedPositions = Position | NestedPositions[];

/** Returns bounds that contain nothing, to be filled by `extendBounds`. */
export function createEmptyBounds(): BoundingBox {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

/** Modifies `bounds`: an import calls this for every position, and must not allocate. */
export function extendBounds(bounds: BoundingBox, lon: number, lat: number): void {
  if (lon < bounds[0]) {
    bounds[0] = lon;
  }
  if (lat < bounds[1]) {
    bounds[1] = lat;
  }
  if (lon > bounds[2]) {
    bounds[2] = lon;
  }
  if (lat > bounds[3]) {
    bounds[3] = lat;
  }
}

export function getGeometryBounds(geometry: Geometry): BoundingBox {
  const bounds = createEmptyBounds();
  const addPositions = (positions: NestedPositions): void => {
    if (typeof positions[0] === 'number') {
      extendBounds(bounds, positions[0], positions[1] as number);
    } else {
      (positions as NestedPositions[]).forEach(addPositions);
    }
  };
  addPositions(getPositions(geometry));
  return bounds;
}

function getPositions(geometry: Geometry): NestedPositions {
  return geometry.type === 'GeometryCollection'
    ? geometry.geometries.map(getPositions)
    : geometry.coordinates;
}
