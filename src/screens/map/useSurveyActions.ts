import {useRef} from 'react';
import {DOUBLE_TAP_INTERVAL_MS} from '@/constants/map';
import {useInvalidateFavourites} from '@/hooks/useFavourites';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import type {MapController} from '@/hooks/useMapController';
import {useOpenEditor} from '@/hooks/useOpenEditor';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {saveQuickSurvey, type AttributeSource} from '@/services/records/saveQuickSurvey';
import {clearSelection, useMapSelectionStore} from '@/stores/mapSelectionStore';
import {useResolvePlacement, type Placement} from './useResolvePlacement';
import {useSavedToast} from './useSavedToast';

export interface SurveyActions {
  /** Opens the editor on a new record. */
  startRecord: (placement: Placement) => void;
  /** Saves at once, without the editor. */
  saveRecords: (placement: Placement, source: AttributeSource) => void;
}

/** An action is ignored while another runs, so a double tap never makes two records. */
export function useSurveyActions(projectId: string, controller: MapController): SurveyActions {
  const services = useServices();
  const invalidateFavourites = useInvalidateFavourites();
  const {showError} = useOverlay();
  const invalidateProject = useInvalidateProject();
  const resolvePlacement = useResolvePlacement(projectId, controller);
  const openEditor = useOpenEditor(projectId);
  const showSavedToast = useSavedToast(projectId);
  const isRunning = useRef(false);

  function runExclusive(action: () => Promise<void>): void {
    if (!isRunning.current) {
      isRunning.current = true;
      void action()
        .catch(showError)
        .finally(() => {
          isRunning.current = false;
        });
    }
  }

  async function startRecord(placement: Placement): Promise<void> {
    const [location] = await resolvePlacement(placement);
    if (location) {
      openEditor({kind: 'new', location});
    }
  }

  async function saveRecords(placement: Placement, source: AttributeSource): Promise<void> {
    const doubleTapTimeout = new Promise<void>(resolve =>
      setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS),
    );
    const {selection} = useMapSelectionStore.getState();
    const locations = await resolvePlacement(placement);
    if (locations.length === 0) {
      return;
    }
    const records = await saveQuickSurvey(services, {projectId, source, locations});
    void invalidateProject(projectId);
    void invalidateFavourites();

    // The card absorbs a second tap, which would otherwise hit the bar or the toast in its place.
    await doubleTapTimeout;
    if (useMapSelectionStore.getState().selection === selection) {
      clearSelection();
    }
    showSavedToast(records, locations.length - records.length);
  }

  return {
    startRecord: placement => runExclusive(() => startRecord(placement)),
    saveRecords: (placement, source) => runExclusive(() => saveRecords(placement, source)),
  };
}
