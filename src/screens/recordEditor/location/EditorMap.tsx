import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {buildHighlightMarker} from '@/components/map/buildMarkers';
import {Crosshair} from '@/components/map/Crosshair';
import {RecordChoiceSheet} from '@/components/map/RecordChoiceSheet';
import {MIN_UNCLUSTERED_ZOOM, STREET_ZOOM} from '@/constants/map';
import {isFootprint} from '@/domain/map/hitTest';
import {arePossibleDuplicates} from '@/domain/record/duplicates';
import {useMapController} from '@/hooks/useMapController';
import {useMapHighlight} from '@/hooks/useMapHighlight';
import {useOpenEditor} from '@/hooks/useOpenEditor';
import {useRecordChoice} from '@/hooks/useRecordChoice';
import {AddBuildingBar} from '@/screens/map/AddBuildingBar';
import {MapTools} from '@/screens/map/MapTools';
import {PositionMapCanvas} from '@/screens/map/PositionMapCanvas';
import {useSurveyActions} from '@/screens/map/useSurveyActions';
import {showOnMap} from '@/stores/mapTargetStore';
import {sizes} from '@/theme/tokens';
import type {MapHighlight, MapPress} from '@/types/map';
import type {Project} from '@/types/project';

interface EditorMapProps {
  project: Project;
  /** The point of the open record. */
  highlight: MapHighlight;
}

/**
 * Requests another record, saved or new, which the editor opens after its unsaved-changes prompt.
 * It offers no "Same as last", which would ignore the open record's unsaved values.
 */
export function EditorMap({project, highlight}: EditorMapProps): ReactElement {
  const {coordinate, recordId} = highlight;
  const insets = useSafeAreaInsets();
  const controller = useMapController({center: coordinate, zoom: STREET_ZOOM});
  const {selectedFeatureIds, findFootprintId} = useMapHighlight(project.id, controller, coordinate);
  const {startRecord} = useSurveyActions(project.id, controller);
  const openEditor = useOpenEditor(project.id);
  const recordChoice = useRecordChoice(project.id, controller, chosenId =>
    openEditor({kind: 'saved', recordId: chosenId}),
  );

  // This map and the Map screen under it both follow the survey along the street.
  const centerOnRecord = useEffectEvent(() => {
    controller.moveCamera({
      center: coordinate,
      zoom: Math.max(controller.camera.zoom, MIN_UNCLUSTERED_ZOOM),
    });
    showOnMap(project.id, {coordinate});
  });
  const previousRecordId = useRef(recordId);
  useEffect(() => {
    if (recordId !== previousRecordId.current) {
      previousRecordId.current = recordId;
      centerOnRecord();
    }
  }, [recordId]);

  // The duplicate check of `startRecord` cannot see a record that is not saved yet.
  const {center} = controller.camera;
  const isCrosshairOnRecord = arePossibleDuplicates(
    {...center, footprintId: findFootprintId(center)},
    {...coordinate, footprintId: findFootprintId(coordinate)},
  );

  function handlePress({cluster, part}: MapPress): void {
    if (cluster) {
      recordChoice.openCluster(cluster);
    } else if (part?.status) {
      recordChoice.openFootprint(part);
    } else if (part && isFootprint(part) && !selectedFeatureIds.has(part.featureId)) {
      startRecord({kind: 'footprint', footprints: [part]});
    }
  }

  return (
    <>
      <PositionMapCanvas
        project={project}
        controller={controller}
        selectedFeatureIds={selectedFeatureIds}
        extraMarkers={[buildHighlightMarker(highlight, false)]}
        hiddenRecordId={recordId}
        logoInset={sizes.floatingBarClearance + insets.bottom}
        tools={<MapTools projectId={project.id} mapSize={controller.size} />}
        onPress={handlePress}
      >
        <Crosshair />
      </PositionMapCanvas>
      {!isCrosshairOnRecord && <AddBuildingBar onAdd={() => startRecord({kind: 'crosshair'})} />}
      <RecordChoiceSheet projectId={project.id} choice={recordChoice} />
    </>
  );
}
