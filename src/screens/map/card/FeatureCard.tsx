import type {ReactElement} from 'react';
import {MapCard} from '@/components/map/MapCard';
import {PropertyList} from '@/components/map/PropertyList';
import {clearSelection} from '@/stores/mapSelectionStore';
import type {FeaturePart} from '@/types/map';
import {FeatureTags} from './FeatureTags';
import {useFeatureDescription} from './useFeatureDescription';

interface FeatureCardProps {
  part: FeaturePart;
}

/** The card of a zone, a line or a point. */
export function FeatureCard({part}: FeatureCardProps): ReactElement {
  const {title, rows} = useFeatureDescription(part);
  return (
    <MapCard title={title} subtitle={<FeatureTags part={part} />} onClose={clearSelection}>
      {rows.length > 0 && <PropertyList rows={rows} />}
    </MapCard>
  );
}
