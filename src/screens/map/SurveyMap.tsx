import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Crosshair} from '@/components/map/Crosshair';
import {RecenterButton} from '@/components/map/RecenterButton';
import {RecordChoiceSheet} from '@/components/map/RecordChoiceSheet';
import {useOpenEditor} from '@/hooks/useOpenEditor';
import {usePlatform} from '@/hooks/usePlatform';
import {useRecordChoice} from '@/hooks/useRecordChoice';
import {selectClearance, useToastClearanceStore} from '@/stores/toastClearanceStore';
import {sizes} from '@/theme/tokens';
import type {MapCamera} from '@/types/geometry';
import type {Project} from '@/types/project';
import {AddBuildingBar} from './AddBuildingBar';
import {SelectionCard} from './card/SelectionCard';
import {LocationBanner} from './LocationBanner';
import {MapTools} from './MapTools';
import {PositionMapCanvas} from './PositionMapCanvas';
import {useLastRecord} from './useLastRecord';
import {useMapSelection} from './useMapSelection';
import {useRevealSelection} from './useRevealSelection';
import {useSurveyActions} from './useSurveyActions';
import {useSurveyCamera} from './useSurveyCamera';

/** The vertical capsule with its top margin. */
const TOOLS_HEIGHT = 244;

interface SurveyMapProps {
  project: Project;
  /** Null for a project that has never been positioned. */
  initialCamera: MapCamera | null;
}

export function SurveyMap({project, initialCamera}: SurveyMapProps): ReactElement {
  const hasMapView = usePlatform().MapView !== null;
  const {controller, recenterMap} = useSurveyCamera(project.id, initialCamera);
  const openEditor = useOpenEditor(project.id);
  const recordChoice = useRecordChoice(project.id, controller, recordId =>
    openEditor({kind: 'saved', recordId}),
  );
  const {selection, selectedFeatureIds, handlePress} = useMapSelection(recordChoice);
  const actions = useSurveyActions(project.id, controller);
  const lastRecord = useLastRecord(project.id);
  const insets = useSafeAreaInsets();
  const coveredHeight = useToastClearanceStore(selectClearance) + insets.bottom;
  useRevealSelection(selection, controller, coveredHeight);
  const areToolsCovered =
    selection !== null && controller.size.height - coveredHeight < TOOLS_HEIGHT;
  const repeatAtCrosshair = (): void =>
    actions.saveRecords({kind: 'crosshair'}, {kind: 'lastRecord'});

  return (
    <>
      <PositionMapCanvas
        project={project}
        controller={controller}
        selectedFeatureIds={selectedFeatureIds}
        logoInset={sizes.floatingBarClearance + insets.bottom}
        banners={<LocationBanner />}
        // On a phone, banners would cover the selection in the space above its card.
        areBannersHidden={selection !== null}
        tools={!areToolsCovered && <MapTools projectId={project.id} mapSize={controller.size} />}
        onPress={handlePress}
      >
        <Crosshair />
      </PositionMapCanvas>
      {hasMapView && !selection && (
        <>
          <RecenterButton
            mapWidth={controller.size.width}
            coveredHeight={coveredHeight}
            onPress={recenterMap}
          />
          <AddBuildingBar
            onAdd={() => actions.startRecord({kind: 'crosshair'})}
            onRepeat={lastRecord ? repeatAtCrosshair : undefined}
          />
        </>
      )}
      {selection && (
        <SelectionCard selection={selection} lastRecord={lastRecord} actions={actions} />
      )}
      <RecordChoiceSheet projectId={project.id} choice={recordChoice} />
    </>
  );
}
