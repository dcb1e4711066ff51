import {useCallback, useEffect, useEffectEvent, useMemo, type ReactElement} from 'react';
import {MIN_UNCLUSTERED_ZOOM} from '@/constants/map';
import {getDistanceM} from '@/domain/geometry/distance';
import {findSmallestPolygonAt} from '@/domain/geometry/polygons';
import {isInBounds} from '@/domain/map/bounds';
import {isFootprint} from '@/domain/map/hitTest';
import {useMapContent} from '@/hooks/useMapContent';
import {useMapController} from '@/hooks/useMapController';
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

  useMapTarget(project.id, target => {
    if (
      !highlight ||
      ('coordinate' in target && getDistanceM(target.coordinate, highlight.coordinate) === 0)
    ) {
      controller.showTarget(target);
    }
  });

  const keepInView = useEffectEvent((coordinate: Coordinate) => {
    const {viewport, camera} = controller;
    if (
      viewport &&
      (camera.zoom < MIN_UNCLUSTERED_ZOOM || !isInBounds(coordinate, viewport.bounds))
    ) {
      controller.showTarget({coordinate});
    }
  });
  const {lat, lon} = highlight?.coordinate ?? {};
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) {
      keepInView({lat, lon});
    }
  }, [lat, lon]);

  const parts = useMapContent(project.id, controller.viewport).data?.parts ?? [];
  const footprint =
    highlight && findSmallestPolygonAt(parts.filter(isFootprint), highlight.coordinate);
  const footprintId = footprint?.feature.featureId;
  const selectedFeatureIds = useMemo(
    () => new Set(footprintId === undefined ? [] : [footprintId]),
    [footprintId],
  );

  const handleMarkerDragEnd = useCallback(
    (_markerKey: string, coordinate: Coordinate) => onHighlightDrag?.(coordinate),
    [onHighlightDrag],
  );

  function handlePress({coordinate, cluster, part}: MapPress): void {
    if (cluster && (onRecordPress || !onPress)) {
      recordChoice.openCluster(cluster);
    } else if (part?.status && onRecordPress) {
      recordChoice.openFootprint(part.featureId);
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
        extraMarker={highlight && buildHighlightMarker(highlight, onHighlightDrag !== undefined)}
        hiddenRecordId={highlight?.recordId}
        onPress={handlePress}
        onMarkerDragEnd={handleMarkerDragEnd}
      />
      <RecordChoiceSheet projectId={project.id} choice={recordChoice} />
    </>
  );
}
