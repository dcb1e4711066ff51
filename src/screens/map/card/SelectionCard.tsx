import type {ReactElement} from 'react';
import {isFootprint} from '@/domain/map/hitTest';
import type {MapSelection} from '@/stores/mapSelectionStore';
import type {StoredRecord} from '@/types/record';
import type {SurveyActions} from '../useSurveyActions';
import {FeatureCard} from './FeatureCard';
import {FootprintCard} from './FootprintCard';
import {MultipleSelectionCard} from './MultipleSelectionCard';

interface SelectionCardProps {
  selection: MapSelection;
  lastRecord: StoredRecord | null;
  actions: SurveyActions;
}

export function SelectionCard({selection, ...surveyProps}: SelectionCardProps): ReactElement {
  if (selection.kind === 'multiple') {
    return <MultipleSelectionCard footprints={selection.footprints} {...surveyProps} />;
  }
  return isFootprint(selection.part) ? (
    <FootprintCard footprint={selection.part} {...surveyProps} />
  ) : (
    <FeatureCard part={selection.part} />
  );
}
