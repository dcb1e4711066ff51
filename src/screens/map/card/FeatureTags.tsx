import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tag} from '@/components/common/Tag';
import {getPlanAreaM2} from '@/domain/geometry/polygons';
import {isFootprint} from '@/domain/map/hitTest';
import {useFormatters} from '@/hooks/useFormatters';
import {spacing} from '@/theme/tokens';
import type {FeaturePart} from '@/types/map';

interface FeatureTagsProps {
  part: FeaturePart;
}

export function FeatureTags({part}: FeatureTagsProps): ReactElement {
  const {t} = useTranslation();
  const {formatArea} = useFormatters();
  return (
    <View style={styles.row}>
      {isFootprint(part) ? (
        <Tag label={t('map.card.notSurveyed')} tone="info" />
      ) : (
        <Tag label={part.layer.name} tone="info" icon="layers-outline" />
      )}
      {part.geometry.type === 'Polygon' && <Tag label={formatArea(getPlanAreaM2(part.geometry))} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
