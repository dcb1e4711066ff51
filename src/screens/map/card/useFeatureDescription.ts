import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {findFeatureProperties} from '@/database/mapFeatureRepository';
import {describeProperties, type PropertyRow} from '@/domain/map/featureProperties';
import {isFootprint} from '@/domain/map/hitTest';
import {useServices} from '@/hooks/useServices';
import type {FeaturePart} from '@/types/map';

const FEATURE_KINDS = {Point: 'point', LineString: 'line', Polygon: 'zone'} as const;

interface FeatureDescription {
  title: string;
  rows: PropertyRow[];
}

export function useFeatureDescription(part: FeaturePart): FeatureDescription {
  const {t} = useTranslation();
  const {database} = useServices();
  const {data: properties} = useQuery({
    queryKey: ['featureProperties', part.featureId],
    queryFn: () => findFeatureProperties(database, part.featureId),
    // The card keeps its height while the selection moves to the next feature.
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const {name, id, rows} = describeProperties(properties ?? {});
  const kind = t(
    `map.card.kinds.${isFootprint(part) ? 'footprint' : FEATURE_KINDS[part.geometry.type]}`,
  );
  return {title: name ?? (id === undefined ? kind : t('map.card.titleWithId', {kind, id})), rows};
}
