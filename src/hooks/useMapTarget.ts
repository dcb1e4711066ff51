import {useEffect, useEffectEvent} from 'react';
import {useMapTargetStore} from '@/stores/mapTargetStore';
import type {MapTarget} from '@/types/map';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Calls `onTarget` with the target of `showOnMap`, once the screen is in front. */
export function useMapTarget(projectId: string, onTarget: (target: MapTarget) => void): void {
  const isFocused = useIsScreenFocused();
  const target = useMapTargetStore(({request}) =>
    isFocused && request?.projectId === projectId ? request.target : null,
  );
  const handleTarget = useEffectEvent(onTarget);

  useEffect(() => {
    if (target) {
      handleTarget(target);
    }
  }, [target]);
}
