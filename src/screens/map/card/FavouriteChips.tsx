import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardChip} from '@/components/map/CardChip';
import type {Favourite} from '@/types/record';

interface FavouriteChipsProps {
  favourites: readonly Favourite[];
  onPress: (favourite: Favourite) => void;
}

export function FavouriteChips({favourites, onPress}: FavouriteChipsProps): ReactElement[] {
  const {t} = useTranslation();
  return favourites.map(favourite => (
    <CardChip
      key={favourite.id}
      label={favourite.name}
      icon="star-outline"
      accessibilityLabel={t('map.card.applyFavourite', {name: favourite.name})}
      onPress={() => onPress(favourite)}
    />
  ));
}
