import {create} from 'zustand';
import type {MapTarget} from '@/types/map';

interface MapTargetState {
  /** Pending until the Map screen has shown the target. */
  request: {projectId: string; target: MapTarget} | null;
}

export const useMapTargetStore = create<MapTargetState>(() => ({request: null}));

/** Moves a visible map pane at once, and the Map screen when it is next in front. */
export function showOnMap(projectId: string, target: MapTarget): void {
  useMapTargetStore.setState({request: {projectId, target}});
}

export function clearMapTarget(): void {
  useMapTargetStore.setState({request: null});
}
