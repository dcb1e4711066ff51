import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/common/IconButton';
import {Crosshair} from '@/components/map/Crosshair';
import {RecordChoiceSheet} from '@/components/map/RecordChoiceSheet';
import {usePlatform} from '@/hooks/usePlatform';
import {useRecordChoice} from '@/hooks/useRecordChoice';
import {selectClearance, useToastClearanceStore} from '@/stores/toastClearanceStore';
import type {MapCamera} from '@/types/geometry';
import type {Project} from '@/types/project';
import {AddBuildingBar} from './AddBuildingBar';
import {SelectionCard} from './card/SelectionCard';
import {LocationBanner} from './LocationBanner';
import {MapTools} from './MapTools';
import {PositionMapCanvas} from './PositionMapCanvas';
import {useLastRecord} from './useLastRecord';
import {useMapSelection} from './useMapSelection';
import {useOpenEditor} from './useOpenEditor';
import {useRevealSelection} from './useRevealSelection';
import {useSurveyActions} from './useSurveyActions';
import {useSurveyCamera} from './useSurveyCamera';

interface SurveyMapProps {
  project: Project;
  /** Null for a project that has never been positioned. */
  initialCamera: MapCamera | null;
}

export function SurveyMap({project, initialCamera}: SurveyMapProps): ReactElement {
  const {t} = useTranslation();
  const hasMapView = usePlatform().MapView !== null;
  const {controller, recentreMap} = useSurveyCamera(project.id, initialCamera);
  const openEditor = useOpenEditor(project.id);
  const recordChoice = useRecordChoice(project.id, controller, recordId =>
    openEditor({kind: 'saved', recordId}),
  );
  const {selection, selectedFeatureIds, handlePress} = useMapSelection(recordChoice);
  const actions = useSurveyActions(project.id, controller);
  const lastRecord = useLastRecord(project.id);
  const coveredHeight = useToastClearanceStore(selectClearance);
  useRevealSelection(selection, controller, coveredHeight);
  const hasCrosshairControls = hasMapView && selection === null;

  return (
    <>
      <PositionMapCanvas
        project={project}
        controller={controller}
        selectedFeatureIds={selectedFeatureIds}
        banners={<LocationBanner />}
        tools={<MapTools projectId={project.id} mapSize={controller.size} />}
        cornerButton={
          hasCrosshairControls && (
            <IconButton
              icon="crosshairs-gps"
              label={t('map.gps.recentre')}
              variant="floating"
              onPress={recentreMap}
            />
          )
        }
        coveredHeight={coveredHeight}
        onPress={handlePress}
      >
        <Crosshair />
      </PositionMapCanvas>
      {hasCrosshairControls && (
        <AddBuildingBar actions={actions} hasLastRecord={lastRecord !== null} />
      )}
      {selection && (
        <SelectionCard selection={selection} lastRecord={lastRecord} actions={actions} />
      )}
      <RecordChoiceSheet projectId={project.id} choice={recordChoice} />
    </>
  );
}
