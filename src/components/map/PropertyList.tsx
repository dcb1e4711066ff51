import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/common/Button';
import {LabelValueRow} from '@/components/common/LabelValueRow';
import type {PropertyRow} from '@/domain/map/featureProperties';

interface PropertyListProps {
  rows: readonly PropertyRow[];
  collapsedRowCount: number;
}

export function PropertyList({rows, collapsedRowCount}: PropertyListProps): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, collapsedRowCount);
  return (
    <View>
      {visibleRows.map(({key, text}) => (
        <LabelValueRow key={key} label={key} value={text} />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          label={t('map.card.showAllProperties', {propertyCount: rows.length})}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
