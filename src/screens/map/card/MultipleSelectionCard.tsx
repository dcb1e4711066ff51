import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {MapCard} from '@/components/map/MapCard';
import type {FootprintPart} from '@/domain/map/hitTest';
import {clearSelection} from '@/stores/mapSelectionStore';
import type {StoredRecord} from '@/types/record';
import {FavouriteChips} from './FavouriteChips';
import {useRecentFavourites} from './useRecentFavourites';
import type {Placement} from '../useResolvePlacement';
import type {SurveyActions} from '../useSurveyActions';

interface MultipleSelectionCardProps {
  footprints: readonly FootprintPart[];
  lastRecord: StoredRecord | null;
  actions: SurveyActions;
}

/** Has one row of buttons, so that most of the map stays free for selecting. */
export function MultipleSelectionCard({
  footprints,
  lastRecord,
  actions,
}: MultipleSelectionCardProps): ReactElement {
  const {t} = useTranslation();
  const favourites = useRecentFavourites();
  const placement: Placement = {kind: 'footprint', footprints};

  const footer = (
    <>
      <FavouriteChips
        favourites={favourites}
        onPress={favourite => actions.saveRecords(placement, {kind: 'favourite', favourite})}
      />
      {lastRecord && (
        <Button
          label={t('map.sameAsLast')}
          onPress={() => actions.saveRecords(placement, {kind: 'lastRecord'})}
          style={favourites.length === 0 && styles.onlyButton}
        />
      )}
    </>
  );

  return (
    <MapCard
      title={t('map.card.selectedCount', {count: footprints.length})}
      subtitle={
        <AppText variant="label" color="textSecondary">
          {t('map.card.selectionHint')}
        </AppText>
      }
      footer={footer}
      onClose={clearSelection}
    />
  );
}

const styles = StyleSheet.create({
  onlyButton: {flexGrow: 1},
});
