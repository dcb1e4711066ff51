import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {CARD_LIST_PROPS} from '@/components/common/cardListProps';
import {CardSegment} from '@/components/common/CardSegment';
import {CountBar} from '@/components/common/CountBar';
import {EmptyState} from '@/components/common/EmptyState';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {useFavourites} from '@/hooks/useFavourites';
import type {ScreenProps} from '@/navigation/routes';
import {FavouriteRow} from './FavouriteRow';

export function FavouritesScreen({navigation}: ScreenProps<'Favourites'>): ReactElement {
  const {t} = useTranslation();
  const favouritesQuery = useFavourites();
  return (
    <Screen title={t('favourites.title')}>
      <QueryState query={favouritesQuery}>
        {favourites => (
          <>
            {favourites.length > 0 && (
              <CountBar label={t('favourites.count', {count: favourites.length})} />
            )}
            <FlatList
              {...CARD_LIST_PROPS}
              data={favourites}
              renderItem={({item, index}) => (
                <CardSegment isFirst={index === 0} isLast={index === favourites.length - 1}>
                  <FavouriteRow favourite={item} />
                </CardSegment>
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="star-outline"
                  message={t('editor.favourites.empty')}
                  description={t('favourites.emptyDescription')}
                  action={{label: t('favourites.openMap'), onPress: navigation.goBack}}
                />
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
