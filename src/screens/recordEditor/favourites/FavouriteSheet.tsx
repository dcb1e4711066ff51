import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Button} from '@/components/common/Button';
import {EmptyState} from '@/components/common/EmptyState';
import {ListRow} from '@/components/common/ListRow';
import {QueryState} from '@/components/common/QueryState';
import {Sheet} from '@/components/overlay/Sheet';
import {buildTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import {useFavourites} from '@/hooks/useFavourites';
import type {Favourite} from '@/types/record';

interface FavouriteSheetProps {
  onChoose: (favourite: Favourite) => void;
  onCreate: () => void;
  onClose: () => void;
}

export function FavouriteSheet({onChoose, onCreate, onClose}: FavouriteSheetProps): ReactElement {
  const {t} = useTranslation();
  const favouritesQuery = useFavourites();
  return (
    <Sheet
      title={t('editor.favourites.title')}
      onClose={onClose}
      isScrollable={false}
      footer={
        <Button
          label={t('editor.favourites.save')}
          icon="star-plus-outline"
          variant="secondary"
          onPress={onCreate}
        />
      }
    >
      <QueryState query={favouritesQuery}>
        {favourites => (
          <FlatList
            style={styles.list}
            data={favourites}
            keyExtractor={favourite => favourite.id}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState
                icon="star-outline"
                message={t('editor.favourites.empty')}
                description={t('editor.favourites.emptyDescription')}
              />
            }
            renderItem={({item}) => (
              <ListRow
                title={item.name}
                subtitle={buildTaxonomyString(item.attributes)}
                isSubtitleCode
                icon="star-outline"
                onPress={() => onChoose(item)}
              />
            )}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
});
