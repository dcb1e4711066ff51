import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {RadioRow} from '@/components/common/RadioRow';
import {spacing} from '@/theme/tokens';
import {ONLINE_BASE_IDS, type RasterLayer} from '@/types/layer';
import {RasterRow} from './RasterRow';
import type {LayerActions} from './useLayerActions';

interface BaseMapCardProps {
  activeBaseLayerId: string | null;
  rasters: readonly RasterLayer[];
  actions: LayerActions;
}

export function BaseMapCard({activeBaseLayerId, rasters, actions}: BaseMapCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('layers.baseMap')} isPadded={false}>
      {[...ONLINE_BASE_IDS, null].map(baseId => (
        <RadioRow
          key={baseId}
          label={t(`layers.bases.${baseId ?? 'none'}.name`)}
          description={t(`layers.bases.${baseId ?? 'none'}.description`)}
          isSelected={baseId === activeBaseLayerId}
          onPress={() => actions.setBaseLayer(baseId)}
        />
      ))}
      <Divider />
      {rasters.map(layer => (
        <RasterRow
          key={layer.id}
          layer={layer}
          isSelected={layer.id === activeBaseLayerId}
          actions={actions}
        />
      ))}
      {rasters.length === 0 && (
        <AppText variant="label" color="textSecondary" style={styles.hint}>
          {t('layers.offlineHint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
