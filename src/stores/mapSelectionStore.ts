import {create} from 'zustand';
import type {FootprintPart} from '@/domain/map/hitTest';
import type {Coordinate} from '@/types/geometry';
import type {FeaturePart} from '@/types/map';

export type MapSelection =
  | {kind: 'single'; part: FeaturePart; tapCoordinate: Coordinate}
  | {kind: 'multiple'; footprints: FootprintPart[]};

export const useMapSelectionStore = create<{selection: MapSelection | null}>(() => ({
  selection: null,
}));

export function selectFeature(part: FeaturePart, tapCoordinate: Coordinate): void {
  useMapSelectionStore.setState({selection: {kind: 'single', part, tapCoordinate}});
}

/** Starts a multiple selection, or adds to it or removes from it. Removing the last one ends it. */
export function toggleFootprint(footprint: FootprintPart): void {
  useMapSelectionStore.setState(({selection}) => {
    const current = selection?.kind === 'multiple' ? selection.footprints : [];
    const others = current.filter(({featureId}) => featureId !== footprint.featureId);
    const footprints = others.length < current.length ? others : [...current, footprint];
    return {selection: footprints.length > 0 ? {kind: 'multiple', footprints} : null};
  });
}

export function clearSelection(): void {
  useMapSelectionStore.setState({selection: null});
}
