import {MAX_RECORD_MARKER_COUNT, MIN_UNCLUSTERED_ZOOM} from '@/constants/map';
import {listGridClusters, listPositionClusters} from '@/database/mapRecordRepository';
import {doBoundsIntersect, normalizeBounds} from '@/domain/map/bounds';
import {buildClusterGrid} from '@/domain/map/clusterGrid';
import {mergeOverlappingClusters} from '@/domain/map/mergeOverlappingClusters';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Viewport} from '@/types/geometry';
import type {MapContent, RecordCluster} from '@/types/map';
import type {ServiceContext} from '../ServiceContext';
import {loadViewportFeatures} from './loadViewportFeatures';

/** Reads what the map draws. The transaction keeps footprints and records consistent with a save. */
export function loadMapContent(
  {database}: ServiceContext,
  projectId: string,
  {camera, bounds}: Viewport,
): Promise<MapContent> {
  const viewport = {camera, bounds: normalizeBounds(bounds)};
  return database.runTransaction(async transaction => ({
    ...(await loadViewportFeatures(transaction, projectId, viewport)),
    clusters: await loadClusters(transaction, projectId, viewport),
  }));
}

async function loadClusters(
  executor: SqlExecutor,
  projectId: string,
  viewport: Viewport,
): Promise<RecordCluster[]> {
  if (viewport.camera.zoom >= MIN_UNCLUSTERED_ZOOM) {
    const limit = MAX_RECORD_MARKER_COUNT + 1;
    const clusters = await listPositionClusters(executor, projectId, viewport.bounds, limit);
    if (clusters.length < limit) {
      return clusters;
    }
  }
  const cells = await listGridClusters(executor, projectId, buildClusterGrid(viewport));
  return mergeOverlappingClusters(cells, viewport.camera.zoom).filter(cluster =>
    doBoundsIntersect(cluster.bounds, viewport.bounds),
  );
}
