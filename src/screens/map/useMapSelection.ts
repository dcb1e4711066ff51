import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isFootprint} from '@/domain/map/hitTest';
import {useBackHandler} from '@/hooks/useBackHandler';
import {useOverlay} from '@/hooks/useOverlay';
import type {RecordChoice} from '@/hooks/useRecordChoice';
import {
  clearSelection,
  selectFeature,
  toggleFootprint,
  useMapSelectionStore,
  type MapSelection,
} from '@/stores/mapSelectionStore';
import type {MapPress} from '@/types/map';

interface MapSelectionBindings {
  selection: MapSelection | null;
  selectedFeatureIds: ReadonlySet<number>;
  handlePress: (press: MapPress) => void;
}

export function useMapSelection({openCluster, openFootprint}: RecordChoice): MapSelectionBindings {
  const {t} = useTranslation();
  const {showToast} = useOverlay();
  const selection = useMapSelectionStore(state => state.selection);

  useBackHandler(clearSelection, selection !== null);
  // Another screen can survey a selected footprint or remove its layer.
  useFocusEffect(useCallback(() => clearSelection, []));

  const selectedFeatureIds = useMemo(() => {
    const parts = selection?.kind === 'single' ? [selection.part] : selection?.footprints;
    return new Set(parts?.map(part => part.featureId));
  }, [selection]);

  function handleSinglePress({coordinate, cluster, part}: MapPress): void {
    if (cluster) {
      clearSelection();
      openCluster(cluster);
    } else if (part?.status) {
      openFootprint(part);
    } else if (part) {
      selectFeature(part, coordinate);
    } else {
      clearSelection();
    }
  }

  /** A missed tap must not discard the selection, so it only ever toggles a footprint. */
  function handleMultiplePress({cluster, part}: MapPress): void {
    if (cluster || part?.status) {
      showToast({message: t('map.card.alreadySurveyed')});
    } else if (part && isFootprint(part)) {
      toggleFootprint(part);
    }
  }

  return {
    selection,
    selectedFeatureIds,
    handlePress: selection?.kind === 'multiple' ? handleMultiplePress : handleSinglePress,
  };
}
