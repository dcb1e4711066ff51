import type {Viewport} from '@/types/geometry';
import {projectCoordinate, unprojectPoint} from '../geometry/webMercator';

/** Cells are the map tiles of two zoom levels higher: 64 to 128 dp wide. */
const CELL_ZOOM_OFFSET = 2;
/** A cluster at the edge of the viewport can merge with one in the next cell. */
const MARGIN_CELL_COUNT = 1;

export interface ClusterGrid {
  west: number;
  east: number;
  /** In degrees of longitude. */
  cellWidth: number;
  rows: {south: number; north: number}[];
}

/** Returns the whole cells under the viewport. They are fixed to the world, so a pan changes none. */
export function buildClusterGrid({
  camera,
  bounds: [west, south, east, north],
}: Viewport): ClusterGrid {
  const cellZoom = Math.floor(camera.zoom) + CELL_ZOOM_OFFSET;
  const topLeft = projectCoordinate({lat: north, lon: west}, cellZoom);
  const bottomRight = projectCoordinate({lat: south, lon: east}, cellZoom);
  const getLatitude = (y: number): number => unprojectPoint({x: 0, y}, cellZoom).lat;
  const getLongitude = (x: number): number => unprojectPoint({x, y: 0}, cellZoom).lon;

  const rows: ClusterGrid['rows'] = [];
  for (
    let y = Math.floor(topLeft.y) - MARGIN_CELL_COUNT;
    y <= bottomRight.y + MARGIN_CELL_COUNT;
    y += 1
  ) {
    rows.push({south: getLatitude(y + 1), north: getLatitude(y)});
  }
  return {
    west: getLongitude(Math.floor(topLeft.x) - MARGIN_CELL_COUNT),
    east: getLongitude(Math.ceil(bottomRight.x) + MARGIN_CELL_COUNT),
    cellWidth: 360 / 2 ** cellZoom,
    rows,
  };
}
