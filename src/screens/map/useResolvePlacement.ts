import {useTranslation} from 'react-i18next';
import {DUPLICATE_DISTANCE_M} from '@/constants/limits';
import {MIN_PLACEMENT_ZOOM} from '@/constants/map';
import {getFootprintPoint} from '@/domain/geometry/polygons';
import type {FootprintPart} from '@/domain/map/hitTest';
import {useFormatters} from '@/hooks/useFormatters';
import type {MapController} from '@/hooks/useMapController';
import {useOpenEditor} from '@/hooks/useOpenEditor';
import {useOverlay} from '@/hooks/useOverlay';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import {useServices} from '@/hooks/useServices';
import {findPossibleDuplicate} from '@/services/records/findPossibleDuplicate';
import {useLocationStore} from '@/stores/locationStore';
import type {Coordinate} from '@/types/geometry';
import type {RecordLocation} from '@/types/record';

/** Where the user adds buildings. */
export type Placement =
  {kind: 'crosshair'} | {kind: 'footprint'; footprints: readonly FootprintPart[]};

/**
 * Returns a function that resolves a placement to record locations. It asks about each doubtful
 * location, and gives an empty list if the user declines one.
 */
export function useResolvePlacement(
  projectId: string,
  controller: MapController,
): (placement: Placement) => Promise<RecordLocation[]> {
  const {t} = useTranslation();
  const services = useServices();
  const {requestChoice} = useOverlay();
  const {formatLength} = useFormatters();
  const getRecordTitle = useRecordTitle(projectId);
  const openEditor = useOpenEditor(projectId);

  async function confirmZoomedOut(coordinate: Coordinate): Promise<boolean> {
    const choice = await requestChoice({
      title: t('map.zoomedOut.title'),
      message: t('map.zoomedOut.message'),
      choices: [
        {value: 'add', label: t('map.zoomedOut.addAnyway')},
        {value: 'zoomIn', label: t('map.zoomedOut.zoomIn'), variant: 'primary'},
      ],
    });
    if (choice === 'zoomIn') {
      controller.showTarget({coordinate});
    }
    return choice === 'add';
  }

  async function confirmDistinctBuilding(coordinate: Coordinate): Promise<boolean> {
    const duplicate = await findPossibleDuplicate(services, projectId, coordinate);
    if (!duplicate) {
      return true;
    }
    const title = getRecordTitle(duplicate.record);
    const choice = await requestChoice({
      title: t('map.duplicate.title'),
      message: duplicate.isOnSameFootprint
        ? t('map.duplicate.sameFootprint', {title})
        : t('map.duplicate.nearby', {title, distance: formatLength(DUPLICATE_DISTANCE_M)}),
      choices: [
        {value: 'add', label: t('map.duplicate.add'), variant: 'primary'},
        {value: 'open', label: t('map.duplicate.open', {title})},
        {value: 'cancel', label: t('common.cancel')},
      ],
    });
    if (choice === 'open') {
      openEditor({kind: 'saved', recordId: duplicate.record.id});
    }
    return choice === 'add';
  }

  async function listCoordinates(placement: Placement): Promise<Coordinate[]> {
    if (placement.kind === 'footprint') {
      return placement.footprints.map(footprint => getFootprintPoint(footprint.geometry));
    }
    // The map may still be moving, so the last reported viewport can be out of date.
    const {center, zoom} = (await controller.mapRef.current?.getCamera()) ?? controller.camera;
    return zoom >= MIN_PLACEMENT_ZOOM || (await confirmZoomedOut(center)) ? [center] : [];
  }

  return async placement => {
    const coordinates = await listCoordinates(placement);
    for (const coordinate of coordinates) {
      if (!(await confirmDistinctBuilding(coordinate))) {
        return [];
      }
    }
    const deviceAccuracyM = useLocationStore.getState().fix?.accuracyM ?? null;
    return coordinates.map(({lat, lon}) => ({
      lat,
      lon,
      locationSource: placement.kind,
      deviceAccuracyM,
    }));
  };
}
