import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/common/Banner';
import {RadioRow} from '@/components/common/RadioRow';
import {getProjectKey} from '@/hooks/queryKeys';
import {useServices} from '@/hooks/useServices';
import {findRasterProblem} from '@/services/layers/findRasterProblem';
import {spacing} from '@/theme/tokens';
import type {RasterLayer} from '@/types/layer';
import {LayerMenu} from './LayerMenu';
import type {LayerActions} from './useLayerActions';

interface RasterRowProps {
  layer: RasterLayer;
  isSelected: boolean;
  actions: LayerActions;
}

export function RasterRow({layer, isSelected, actions}: RasterRowProps): ReactElement {
  const {t} = useTranslation();
  const context = useServices();
  const {data: problem} = useQuery({
    queryKey: getProjectKey(layer.projectId, 'rasterProblem', layer.id),
    queryFn: () => findRasterProblem(context, layer),
  });
  const description = [
    t('layers.offline'),
    t('layers.tileCount', {count: layer.tileCount}),
    t('layers.zoomLevels', {levels: [...new Set([layer.minZoom, layer.maxZoom])].join('–')}),
  ].join(' · ');

  return (
    <>
      <RadioRow
        label={layer.name}
        description={description}
        isSelected={isSelected}
        onPress={() => actions.setBaseLayer(layer.id)}
        right={<LayerMenu layer={layer} actions={actions} />}
      />
      {(problem || layer.skippedCount > 0) && (
        <View style={styles.problems}>
          {problem && (
            <Banner
              tone={problem === 'outsideProject' ? 'warning' : 'error'}
              message={t(`layers.problems.${problem}`)}
            />
          )}
          {layer.skippedCount > 0 && (
            <Banner
              tone="warning"
              message={t('layers.skippedTiles', {count: layer.skippedCount})}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problems: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
