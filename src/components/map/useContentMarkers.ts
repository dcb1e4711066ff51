import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {toCoordinate} from '@/domain/geometry/polygons';
import {useFormatters} from '@/hooks/useFormatters';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import type {MapMarker} from '@/platform/map';
import type {FeaturePart, MapContent, MapPress, RecordCluster} from '@/types/map';
import {
  buildClusterMarker,
  buildFeatureMarker,
  buildRecordMarker,
  getClusterStatus,
} from './buildMarkers';

/** A marker with the cluster or the feature that it stands for. */
export type ContentMarker = MapMarker & MapPress;

export function useContentMarkers(
  projectId: string,
  {parts, clusters}: MapContent,
  selectedFeatureIds?: ReadonlySet<number>,
): ContentMarker[] {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const getRecordTitle = useRecordTitle(projectId);

  return useMemo(() => {
    function convertCluster(cluster: RecordCluster): ContentMarker {
      const {recordCount: count, firstRecord} = cluster;
      if (count > 1) {
        const label = t('common.buildingCount', {count});
        return {...buildClusterMarker(cluster, formatNumber(count), label), cluster};
      }
      const title = getRecordTitle(firstRecord);
      const label = t(`map.recordMarker.${getClusterStatus(cluster)}`, {title});
      return {...buildRecordMarker(cluster, label), cluster};
    }

    function convertPart(part: FeaturePart): ContentMarker | [] {
      if (part.geometry.type !== 'Point') {
        return [];
      }
      const marker = buildFeatureMarker(part, toCoordinate(part.geometry.coordinates), {
        isSelected: selectedFeatureIds?.has(part.featureId) ?? false,
        accessibilityLabel: t('map.featureMarker', {layerName: part.layer.name}),
      });
      return {...marker, part};
    }

    return parts.flatMap(convertPart).concat(clusters.map(convertCluster));
  }, [parts, clusters, selectedFeatureIds, t, formatNumber, getRecordTitle]);
}
