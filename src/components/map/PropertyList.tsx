import type {ReactElement} from 'react';
import {View} from 'react-native';
import {LabelValueRow} from '@/components/common/LabelValueRow';
import type {PropertyRow} from '@/domain/map/featureProperties';

interface PropertyListProps {
  rows: readonly PropertyRow[];
}

export function PropertyList({rows}: PropertyListProps): ReactElement {
  return (
    <View>
      {rows.map(({key, text}) => (
        <LabelValueRow key={key} label={key} value={text} />
      ))}
    </View>
  );
}
