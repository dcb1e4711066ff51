import {useCallback, type ReactElement} from 'react';
import {getDistanceM} from '@/domain/geometry/distance';
import {useMapController} from '@/hooks/useMapController';
import {useMapHighlight} from '@/hooks/useMapHighlight';
import {useMapTarget} from '@/hooks/useMapTarget';
import {useRecordChoice} from '@/hooks/useRecordChoice';
import type {Coordinate, MapCamera} from '@/types/geometry';
import type {MapHighlight, MapPress} from '@/types/map';
import type {Project} from '@/types/project';
import {buildHighlightMarker} from './buildMarkers';
import {MapCanvas} from './MapCanvas';
import {RecordChoiceSheet} from './RecordChoiceSheet';

export interface EmbeddedMapOptions {
  /** A map with a highlight follows it, and ignores any other target of `showOnMap`. */
  highlight?: MapHighlight;
  /** Makes the highlight draggable. */
  onHighlightDrag?: (coordinate: Coordinate) => void;
  /** Called for a tap on a record's point or on its footprint. */
  onRecordPress?: (recordId: string) => void;
  /** Called for a tap that `onRecordPress` does not handle. */
  onPress?: (coordinate: Coordinate) => void;
}

interface EmbeddedMapProps extends EmbeddedMapOptions {
  project: Project;
  initialCamera: MapCamera;
}

export function EmbeddedMap({
  project,
  initialCamera,
  highlight,
  onHighlightDrag,
  onRecordPress,
  onPress,
}: EmbeddedMapProps): ReactElement {
  const controller = useMapController(initialCamera);
  const recordChoice = useRecordChoice(project.id, controller, onRecordPress);
  const {selectedFeatureIds} = useMapHighlight(project.id, controller, highlight?.coordinate);

  useMapTarget(project.id, target => {
    if (
      !highlight ||
      ('coordinate' in target && getDistanceM(target.coordinate, highlight.coordinate) === 0)
    ) {
      controller.showTarget(target);
    }
  });

  const handleMarkerDragEnd = useCallback(
    (_markerKey: string, coordinate: Coordinate) => onHighlightDrag?.(coordinate),
    [onHighlightDrag],
  );

  function handlePress({coordinate, cluster, part}: MapPress): void {
    if (cluster && (onRecordPress || !onPress)) {
      recordChoice.openCluster(cluster);
    } else if (part?.status && onRecordPress) {
      recordChoice.openFootprint(part);
    } else {
      onPress?.(coordinate);
    }
  }

  return (
    <>
      <MapCanvas
        project={project}
        controller={controller}
        selectedFeatureIds={selectedFeatureIds}
        extraMarkers={highlight && [buildHighlightMarker(highlight, onHighlightDrag !== undefined)]}
        hiddenRecordId={highlight?.recordId}
        onPress={handlePress}
        onMarkerDragEnd={handleMarkerDragEnd}
      />
      <RecordChoiceSheet projectId={project.id} choice={recordChoice} />
    </>
  );
}
