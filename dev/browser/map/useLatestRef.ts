import {type RefObject, useLayoutEffect, useRef} from 'react';

/** Gives a long-lived Leaflet listener the value of the latest render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
