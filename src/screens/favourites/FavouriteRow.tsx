import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/common/IconButton';
import {ListRow} from '@/components/common/ListRow';
import {Illustration} from '@/components/illustrations/Illustration';
import {ActionSheet, type SheetAction} from '@/components/overlay/ActionSheet';
import {NamingSheet} from '@/components/overlay/NamingSheet';
import {MAX_FAVOURITE_NAME_LENGTH} from '@/constants/limits';
import {getTermEntryId} from '@/domain/glossary/entryIds';
import {FIELDS} from '@/domain/taxonomy/fields';
import {buildTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import {sizes} from '@/theme/tokens';
import type {Favourite} from '@/types/record';
import {FavouriteValuesSheet} from './FavouriteValuesSheet';
import {useFavouriteMutations} from './useFavouriteMutations';

interface FavouriteRowProps {
  favourite: Favourite;
}

export function FavouriteRow({favourite}: FavouriteRowProps): ReactElement {
  const {name, attributes} = favourite;
  const {t} = useTranslation();
  const {saveName, requestDeletion} = useFavouriteMutations(favourite);
  const [openSheet, setOpenSheet] = useState<'values' | 'menu' | 'name' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const firstValue = FIELDS.map(({key}) => attributes[key]).find(Boolean);
  const menuActions: SheetAction[] = [
    {label: t('common.rename'), icon: 'pencil-outline', onPress: () => setOpenSheet('name')},
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  return (
    <>
      <ListRow
        title={name}
        subtitle={buildTaxonomyString(attributes) || undefined}
        isSubtitleCode
        icon="star-outline"
        thumbnail={
          firstValue && (
            <Illustration entryId={getTermEntryId(firstValue.code)} size={sizes.thumbnail} />
          )
        }
        onPress={() => setOpenSheet('values')}
        action={
          <IconButton
            icon="dots-vertical"
            label={t('favourites.options', {name})}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      {openSheet === 'values' && (
        <FavouriteValuesSheet favourite={favourite} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && (
        <ActionSheet title={name} actions={menuActions} onClose={closeSheet} />
      )}
      {openSheet === 'name' && (
        <NamingSheet
          title={t('favourites.renameTitle')}
          label={t('editor.favourites.name')}
          initialName={name}
          maxLength={MAX_FAVOURITE_NAME_LENGTH}
          onSubmit={saveName}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
