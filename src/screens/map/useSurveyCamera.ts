import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {MIN_UNCLUSTERED_ZOOM, STREET_ZOOM} from '@/constants/map';
import {setProjectCamera} from '@/database/projectRepository';
import {hasCameraMoved, WORLD_CAMERA} from '@/domain/map/camera';
import {useMapController, type MapController} from '@/hooks/useMapController';
import {useMapTarget} from '@/hooks/useMapTarget';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {useLocationStore} from '@/stores/locationStore';
import {clearMapTarget} from '@/stores/mapTargetStore';
import type {MapCamera} from '@/types/geometry';

interface SurveyCamera {
  controller: MapController;
  /** Centres the map on the current GPS fix, or on the next one. */
  recenterMap: () => void;
}

/** Stores the camera after each movement. Without `initialCamera`, it waits for the first fix. */
export function useSurveyCamera(projectId: string, initialCamera: MapCamera | null): SurveyCamera {
  const {t} = useTranslation();
  const {database} = useServices();
  const {showToast} = useOverlay();
  const controller = useMapController(initialCamera ?? WORLD_CAMERA);
  const status = useLocationStore(state => state.status);
  const isAwaitingFix = useRef(initialCamera === null);
  const storedCamera = useRef(controller.initialCamera);
  const {camera} = controller;

  useEffect(() => {
    if (hasCameraMoved(storedCamera.current, camera)) {
      storedCamera.current = camera;
      isAwaitingFix.current = false;
      // On a full disk, a dialog after every pan would cost more than the lost camera.
      void Promise.allSettled([setProjectCamera(database, projectId, camera)]);
    }
  }, [camera, database, projectId]);

  useMapTarget(projectId, target => {
    isAwaitingFix.current = false;
    controller.showTarget(target);
    clearMapTarget();
  });

  function centerOnFix(): void {
    const {fix} = useLocationStore.getState();
    isAwaitingFix.current = fix === null;
    if (fix) {
      const zoom = camera.zoom < MIN_UNCLUSTERED_ZOOM ? STREET_ZOOM : camera.zoom;
      controller.moveCamera({center: fix.coordinate, zoom});
    }
  }

  const handleFirstFix = useEffectEvent(centerOnFix);
  useEffect(() => {
    if (status === 'available' && isAwaitingFix.current) {
      handleFirstFix();
    }
  }, [status]);

  function recenterMap(): void {
    centerOnFix();
    if (status !== 'available') {
      showToast({message: t(status === 'searching' ? 'map.gps.waiting' : `map.gps.${status}`)});
    }
  }

  return {controller, recenterMap};
}
