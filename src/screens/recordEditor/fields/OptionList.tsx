import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {EmptyState} from '@/components/common/EmptyState';
import {Icon} from '@/components/common/Icon';
import {ListRow} from '@/components/common/ListRow';
import {SearchField} from '@/components/common/SearchField';
import {Illustration} from '@/components/illustrations/Illustration';
import {getTermEntryId} from '@/domain/glossary/entryIds';
import {normalizeText} from '@/domain/text/normalizeText';
import {sizes, spacing} from '@/theme/tokens';
import {InfoButton} from './InfoButton';
import type {FieldOption} from './useAttributeField';

interface OptionListProps {
  options: FieldOption[];
  selectedCode: string | undefined;
  isSearchable: boolean;
  onSelect: (code: string) => void;
}

/** The words match in any order, so "reinforced concrete" finds "Concrete, reinforced". */
function filterOptions(options: FieldOption[], query: string): FieldOption[] {
  const words = normalizeText(query).split(/\s+/);
  return options.filter(({code, label}) =>
    words.every(word => normalizeText(`${label} ${code}`).includes(word)),
  );
}

export function OptionList({
  options,
  selectedCode,
  isSearchable,
  onSelect,
}: OptionListProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('editor.searchOptions')}
          />
        </View>
      )}
      <FlatList
        data={filterOptions(options, query)}
        keyExtractor={option => option.code}
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="magnify" message={t('editor.noOptions')} />}
        renderItem={({item: {code, label}}) => (
          <ListRow
            title={label}
            subtitle={code}
            isSubtitleCode
            isSelected={code === selectedCode}
            thumbnail={<Illustration entryId={getTermEntryId(code)} size={sizes.illustration} />}
            right={code === selectedCode && <Icon name="check" color="accent" />}
            action={
              <InfoButton entryId={getTermEntryId(code)} name={label} style={styles.infoButton} />
            }
            onPress={() => onSelect(code)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  infoButton: {marginRight: spacing.xs},
});
