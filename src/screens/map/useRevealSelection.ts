import {useEffect, useEffectEvent} from 'react';
import {findRevealingCamera} from '@/domain/map/camera';
import type {MapController} from '@/hooks/useMapController';
import type {MapSelection} from '@/stores/mapSelectionStore';

/** Pans the map if the card would cover the tapped feature. The user can pan it away afterwards. */
export function useRevealSelection(
  selection: MapSelection | null,
  {camera, size, moveCamera}: MapController,
  cardHeight: number,
): void {
  const tapCoordinate = selection?.kind === 'single' ? selection.tapCoordinate : null;
  const getCamera = useEffectEvent(() => camera);

  useEffect(() => {
    const nextCamera =
      tapCoordinate &&
      findRevealingCamera(getCamera(), tapCoordinate, {mapHeight: size.height, cardHeight});
    if (nextCamera) {
      moveCamera(nextCamera);
    }
  }, [tapCoordinate, size.height, cardHeight, moveCamera]);
}
