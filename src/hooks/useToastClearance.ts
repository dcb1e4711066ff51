import {useEffect, useId, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useToastClearanceStore} from '@/stores/toastClearanceStore';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Returns the `onLayout` handler for a bottom-anchored view that toasts must not cover. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const viewId = useId();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const store = useToastClearanceStore.getState();
    store.setHeight(viewId, isFocused ? height : 0);
    return () => store.removeHeight(viewId);
  }, [viewId, isFocused, height]);

  return event => setHeight(event.nativeEvent.layout.height);
}
