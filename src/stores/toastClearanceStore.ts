import {create} from 'zustand';

interface ToastClearanceState {
  /** Heights of the bottom-anchored views that a toast must not cover. */
  heightsByViewId: Record<string, number>;
  setHeight: (viewId: string, height: number) => void;
  removeHeight: (viewId: string) => void;
}

export const useToastClearanceStore = create<ToastClearanceState>(set => ({
  heightsByViewId: {},
  setHeight: (viewId, height) =>
    set(state => ({heightsByViewId: {...state.heightsByViewId, [viewId]: height}})),
  removeHeight: viewId =>
    set(state => {
      const {[viewId]: removedHeight, ...heightsByViewId} = state.heightsByViewId;
      return {heightsByViewId};
    }),
}));

export function selectClearance({heightsByViewId}: ToastClearanceState): number {
  return Math.max(0, ...Object.values(heightsByViewId));
}
