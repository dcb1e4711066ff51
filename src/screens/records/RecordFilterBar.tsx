import type {ReactElement} from 'react';
import {View} from 'react-native';
import {FilterPills} from '@/components/common/FilterPills';
import {pillStyles} from '@/components/common/pillStyles';
import {useLocalization} from '@/hooks/useLocalization';
import {describeEditDays, describeSubset} from '@/i18n/describeRecordFilter';
import type {RecordFilter} from '@/types/recordFilter';
import {RemovablePill} from './RemovablePill';

const FLAGS = ['isDraft', 'isDamaged'] as const;

interface RecordFilterBarProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

export function RecordFilterBar({filter, onChange}: RecordFilterBarProps): ReactElement {
  const localization = useLocalization();
  const {t} = localization;
  const editDaysLabel = filter.editedOn && describeEditDays(filter.editedOn, localization);
  return (
    <View style={pillStyles.row}>
      <FilterPills
        options={FLAGS.map(flag => ({value: flag, label: t(`records.filters.${flag}`)}))}
        selectedValues={FLAGS.filter(flag => filter[flag])}
        onToggle={flag => onChange({...filter, [flag]: !filter[flag]})}
      />
      {filter.subset && (
        <RemovablePill
          label={describeSubset(filter.subset, localization)}
          onRemove={() => onChange({...filter, subset: undefined})}
        />
      )}
      {editDaysLabel && (
        <RemovablePill
          label={editDaysLabel}
          onRemove={() => onChange({...filter, editedOn: undefined})}
        />
      )}
    </View>
  );
}
