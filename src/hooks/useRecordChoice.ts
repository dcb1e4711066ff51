import {useState} from 'react';
import {COINCIDENT_DISTANCE_M} from '@/constants/map';
import {listFootprintRecords, listRecordsInBounds} from '@/database/mapRecordRepository';
import {getBoundsAround, getDistanceM} from '@/domain/geometry/distance';
import {getClusterCamera} from '@/domain/map/camera';
import {MAX_MAP_ZOOM} from '@/platform/map';
import type {FeaturePart, MapRecord, RecordCluster} from '@/types/map';
import type {MapController} from './useMapController';
import {useOverlay} from './useOverlay';
import {useServices} from './useServices';

export interface RecordChoice {
  /** The records among which the user must choose, or an empty list. */
  candidates: MapRecord[];
  chooseRecord: (recordId: string) => void;
  cancelChoice: () => void;
  /** Zooms in on the cluster, or opens its records if zooming cannot separate them. */
  openCluster: (cluster: RecordCluster) => void;
  openFootprint: (footprint: FeaturePart) => void;
}

/** Resolves a tap on the map to one record, and asks the user where several share the position. */
export function useRecordChoice(
  projectId: string,
  {camera, size, moveCamera}: MapController,
  onRecordPress?: (recordId: string) => void,
): RecordChoice {
  const {database} = useServices();
  const {showError} = useOverlay();
  const [candidates, setCandidates] = useState<MapRecord[]>([]);

  function openRecords(records: MapRecord[]): void {
    if (records.length > 1) {
      setCandidates(records);
    } else if (records[0]) {
      onRecordPress?.(records[0].id);
    }
  }

  function openCluster({bounds, coordinate}: RecordCluster): void {
    const [west, south, east, north] = bounds;
    const diameterM = getDistanceM({lat: south, lon: west}, {lat: north, lon: east});
    if (diameterM > COINCIDENT_DISTANCE_M && camera.zoom < MAX_MAP_ZOOM) {
      moveCamera(getClusterCamera(bounds, camera.zoom, size));
    } else if (onRecordPress) {
      const searchBounds = getBoundsAround(coordinate, Math.max(diameterM, COINCIDENT_DISTANCE_M));
      listRecordsInBounds(database, projectId, searchBounds).then(openRecords, showError);
    }
  }

  return {
    candidates,
    chooseRecord: recordId => {
      setCandidates([]);
      onRecordPress?.(recordId);
    },
    cancelChoice: () => setCandidates([]),
    openCluster,
    openFootprint: ({featureId, overlappingFootprintId}) =>
      void listFootprintRecords(database, overlappingFootprintId ?? featureId).then(
        openRecords,
        showError,
      ),
  };
}
