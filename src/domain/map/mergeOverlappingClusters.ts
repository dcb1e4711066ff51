import type {RecordCluster} from '@/types/map';
import {projectCoordinate, TILE_SIZE_DP, type TilePoint} from '../geometry/webMercator';

/** The diameter of a marker with a three-digit count. */
const MIN_CLUSTER_DISTANCE_DP = 40;

function mergeClusters(first: RecordCluster, second: RecordCluster): RecordCluster {
  const recordCount = first.recordCount + second.recordCount;
  const getMean = (axis: 'lat' | 'lon'): number =>
    (first.coordinate[axis] * first.recordCount + second.coordinate[axis] * second.recordCount) /
    recordCount;
  return {
    recordCount,
    draftCount: first.draftCount + second.draftCount,
    coordinate: {lat: getMean('lat'), lon: getMean('lon')},
    bounds: [
      Math.min(first.bounds[0], second.bounds[0]),
      Math.min(first.bounds[1], second.bounds[1]),
      Math.max(first.bounds[2], second.bounds[2]),
      Math.max(first.bounds[3], second.bounds[3]),
    ],
    firstRecord: first.firstRecord,
  };
}

/** A cell border that cuts through a district gives markers that would hide each other's count. */
export function mergeOverlappingClusters(
  clusters: readonly RecordCluster[],
  zoom: number,
): RecordCluster[] {
  const minDistance = MIN_CLUSTER_DISTANCE_DP / TILE_SIZE_DP;
  const largestFirst = [...clusters].sort(
    (first, second) => second.recordCount - first.recordCount,
  );
  const anchors: (TilePoint & {cluster: RecordCluster})[] = [];
  for (const cluster of largestFirst) {
    const {x, y} = projectCoordinate(cluster.coordinate, zoom);
    const anchor = anchors.find(other => Math.hypot(other.x - x, other.y - y) < minDistance);
    if (anchor) {
      anchor.cluster = mergeClusters(anchor.cluster, cluster);
    } else {
      anchors.push({x, y, cluster});
    }
  }
  return anchors.map(anchor => anchor.cluster);
}
