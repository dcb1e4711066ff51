import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {CodeBox} from '@/components/common/CodeBox';
import {IconButton} from '@/components/common/IconButton';
import {CardChip} from '@/components/map/CardChip';
import {MapCard} from '@/components/map/MapCard';
import {PropertyList} from '@/components/map/PropertyList';
import type {FootprintPart} from '@/domain/map/hitTest';
import {clearSelection, toggleFootprint} from '@/stores/mapSelectionStore';
import {spacing} from '@/theme/tokens';
import type {StoredRecord} from '@/types/record';
import {FavouriteChips} from './FavouriteChips';
import {FeatureTags} from './FeatureTags';
import {useFeatureDescription} from './useFeatureDescription';
import {useRecentFavourites} from './useRecentFavourites';
import type {Placement} from '../useResolvePlacement';
import type {SurveyActions} from '../useSurveyActions';

interface FootprintCardProps {
  footprint: FootprintPart;
  lastRecord: StoredRecord | null;
  actions: SurveyActions;
}

/** The properties open on request, so that the card leaves half of a small map visible. */
export function FootprintCard({footprint, lastRecord, actions}: FootprintCardProps): ReactElement {
  const {t} = useTranslation();
  const {title, rows} = useFeatureDescription(footprint);
  const favourites = useRecentFavourites();
  const [isExpanded, setIsExpanded] = useState(false);
  const placement: Placement = {kind: 'footprint', footprints: [footprint]};

  const footer = (
    <>
      {lastRecord && (
        <Button
          label={t('map.sameAsLast')}
          variant="secondary"
          onPress={() => actions.saveRecords(placement, {kind: 'lastRecord'})}
          style={styles.button}
        />
      )}
      <Button
        label={t('map.card.survey')}
        onPress={() => actions.startRecord(placement)}
        style={styles.button}
      />
    </>
  );

  return (
    <MapCard
      title={title}
      subtitle={<FeatureTags part={footprint} />}
      headerAction={
        rows.length > 0 && (
          <IconButton
            icon={isExpanded ? 'text-box' : 'text-box-outline'}
            label={t(isExpanded ? 'map.card.hideProperties' : 'map.card.showProperties')}
            color="textSecondary"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
      footer={footer}
      onClose={clearSelection}
    >
      {isExpanded && <PropertyList rows={rows} />}
      {lastRecord && (
        <View style={styles.lastRecord}>
          <AppText variant="label" color="textSecondary">
            {t('map.card.lastBuilding')}
          </AppText>
          <View style={styles.taxonomyString}>
            <CodeBox
              text={lastRecord.taxonomyString || t('map.card.noAttributes')}
              numberOfLines={2}
            />
          </View>
        </View>
      )}
      <View style={styles.chips}>
        <FavouriteChips
          favourites={favourites}
          onPress={favourite => actions.saveRecords(placement, {kind: 'favourite', favourite})}
        />
        {(lastRecord !== null || favourites.length > 0) && (
          <CardChip label={t('map.card.selectMore')} onPress={() => toggleFootprint(footprint)} />
        )}
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
  lastRecord: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  taxonomyString: {flex: 1},
  chips: {flexDirection: 'row', gap: spacing.sm},
});
