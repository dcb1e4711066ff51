import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {ListRow} from '@/components/common/ListRow';
import {ScrollContent} from '@/components/common/ScrollContent';
import {ProgressDialog} from '@/components/overlay/ProgressDialog';
import {sizes, spacing} from '@/theme/tokens';
import type {Layer} from '@/types/layer';
import type {Project} from '@/types/project';
import {BaseMapCard} from './BaseMapCard';
import {useLayerActions} from './useLayerActions';
import {VectorLayerCard} from './VectorLayerCard';

interface LayerListProps {
  project: Project;
  layers: readonly Layer[];
}

export function LayerList({project, layers}: LayerListProps): ReactElement {
  const {t} = useTranslation();
  const actions = useLayerActions(project.id);
  const {operation} = actions;
  // Newest first, so that a new layer appears with the least scrolling.
  const vectorLayers = layers.filter(layer => layer.kind === 'vector').reverse();

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <BaseMapCard
        activeBaseLayerId={project.activeBaseLayerId}
        rasters={layers.filter(layer => layer.kind === 'raster')}
        actions={actions}
      />
      <AppText role="heading" variant="cardTitle" style={styles.heading}>
        {t('layers.vectorLayers')}
      </AppText>
      {vectorLayers.map(layer => (
        <VectorLayerCard key={layer.id} layer={layer} actions={actions} />
      ))}
      {vectorLayers.length === 0 && (
        <Card isPadded={false}>
          <ListRow
            icon="vector-polygon"
            title={t('layers.noVectorLayers')}
            subtitle={t('layers.vectorFormats')}
          />
        </Card>
      )}
      {operation.isRunning && (
        <ProgressDialog
          title={t('layers.updating')}
          fraction={operation.progress}
          onCancel={operation.progress === null ? undefined : operation.cancel}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: sizes.floatingBarClearance},
  heading: {marginTop: spacing.sm},
});
