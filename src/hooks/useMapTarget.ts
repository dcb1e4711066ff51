import {useEffect, useEffectEvent, useRef} from 'react';
import {useMapTargetStore} from '@/stores/mapTargetStore';
import type {MapTarget} from '@/types/map';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Calls `onTarget` once for each target of `showOnMap`, when the screen is in front. */
export function useMapTarget(projectId: string, onTarget: (target: MapTarget) => void): void {
  const isFocused = useIsScreenFocused();
  const target = useMapTargetStore(({request}) =>
    isFocused && request?.projectId === projectId ? request.target : null,
  );
  const handleTarget = useEffectEvent(onTarget);
  const handledTarget = useRef<MapTarget>(null);

  useEffect(() => {
    if (target && target !== handledTarget.current) {
      handledTarget.current = target;
      handleTarget(target);
    }
  }, [target]);
}
