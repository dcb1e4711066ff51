import type {Geometry} from 'geojson';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Banner} from '@/components/common/Banner';
import {Card} from '@/components/common/Card';
import {ListRow} from '@/components/common/ListRow';
import {SegmentedChoice} from '@/components/common/SegmentedChoice';
import {SwitchRow} from '@/components/common/SwitchRow';
import {Tag} from '@/components/common/Tag';
import {spacing} from '@/theme/tokens';
import type {LayerRole, VectorLayer} from '@/types/layer';
import {ColorSwatch} from './ColorSwatch';
import {LayerMenu} from './LayerMenu';
import type {LayerActions} from './useLayerActions';

const ROLES: readonly LayerRole[] = ['footprints', 'zones'];

const GEOMETRY_KINDS = {
  Point: 'points',
  MultiPoint: 'points',
  LineString: 'lines',
  MultiLineString: 'lines',
  Polygon: 'polygons',
  MultiPolygon: 'polygons',
  GeometryCollection: 'collections',
} as const satisfies Record<Geometry['type'], string>;

interface VectorLayerCardProps {
  layer: VectorLayer;
  actions: LayerActions;
}

export function VectorLayerCard({layer, actions}: VectorLayerCardProps): ReactElement {
  const {t} = useTranslation();
  const geometryKinds = [...new Set(layer.geometryTypes.map(type => GEOMETRY_KINDS[type]))];
  return (
    <Card isPadded={false} accessibilityLabel={layer.name}>
      <ListRow
        title={layer.name}
        subtitle={t('layers.featureCount', {count: layer.featureCount})}
        thumbnail={<ColorSwatch color={layer.color} />}
        action={<LayerMenu layer={layer} actions={actions} />}
      />
      <View style={styles.details}>
        <View style={styles.tags}>
          {geometryKinds.map(kind => (
            <Tag key={kind} label={t(`layers.geometryKinds.${kind}`)} tone="info" />
          ))}
        </View>
        {layer.skippedCount > 0 && (
          <Banner
            tone="warning"
            message={t('layers.skippedFeatures', {count: layer.skippedCount})}
          />
        )}
        {layer.polygonCount > 0 && (
          <SegmentedChoice
            label={t('layers.role')}
            options={ROLES.map(role => ({value: role, label: t(`layers.roles.${role}`)}))}
            value={layer.role}
            onChange={role => actions.requestRoleChange(layer, role)}
          />
        )}
      </View>
      <Divider />
      <SwitchRow
        label={t('layers.showOnMap')}
        value={layer.isVisible}
        onChange={isVisible => actions.setAppearance(layer, {isVisible})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
