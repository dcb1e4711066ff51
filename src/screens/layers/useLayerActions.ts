import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {setProjectBaseLayer} from '@/database/projectRepository';
import {getLayerFocusBounds} from '@/domain/layers';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import {useIsWideLayout} from '@/hooks/useIsWideLayout';
import {useLongOperation, type LongOperationControl} from '@/hooks/useLongOperation';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {editLayer, type LayerChanges} from '@/services/layers/editLayer';
import {removeLayer} from '@/services/layers/removeLayer';
import {showOnMap} from '@/stores/mapTargetStore';
import type {Layer, LayerRole, VectorLayer} from '@/types/layer';

export interface LayerActions {
  /** The running role change or removal, both of which relink the project's records. */
  operation: LongOperationControl;
  setBaseLayer: (baseLayerId: string | null) => void;
  setAppearance: (layer: VectorLayer, changes: Pick<LayerChanges, 'color' | 'isVisible'>) => void;
  /** Rejects on failure, so that the naming sheet stays open. */
  renameLayer: (layer: Layer, name: string) => Promise<void>;
  requestRoleChange: (layer: VectorLayer, role: LayerRole) => Promise<void>;
  requestRemoval: (layer: Layer) => Promise<void>;
  zoomToLayer: (layer: Layer) => void;
}

export function useLayerActions(projectId: string): LayerActions {
  const {t} = useTranslation();
  const context = useServices();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const {requestConfirmation, showToast} = useOverlay();
  const invalidateProject = useInvalidateProject();
  const operation = useLongOperation();
  const {mutate: applyChange} = useMutation({
    mutationFn: (change: () => Promise<void>) => change(),
    onSuccess: () => invalidateProject(projectId),
  });

  return {
    operation,
    setBaseLayer: baseLayerId =>
      applyChange(() => setProjectBaseLayer(context.database, projectId, baseLayerId)),
    setAppearance: (layer, changes) => applyChange(() => editLayer(context, layer.id, changes)),

    async renameLayer(layer, name) {
      await editLayer(context, layer.id, {name});
      await invalidateProject(projectId);
    },

    async requestRoleChange(layer, role) {
      if (role === layer.role) {
        return;
      }
      const isConfirmed =
        role === 'footprints' ||
        (await requestConfirmation({
          title: t('layers.zonesTitle', {name: layer.name}),
          message: t('layers.zonesMessage'),
          confirmLabel: t('layers.useAsZones'),
        }));
      if (isConfirmed) {
        applyChange(() => operation.run(options => editLayer(context, layer.id, {role}, options)));
      }
    },

    async requestRemoval({id, name}) {
      const isConfirmed = await requestConfirmation({
        title: t('layers.removeTitle', {name}),
        message: t('layers.removeMessage'),
        confirmLabel: t('layers.remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        applyChange(async () => {
          await operation.run(options => removeLayer(context, id, options));
          showToast({message: t('layers.removed', {name})});
        });
      }
    },

    zoomToLayer(layer) {
      showOnMap(projectId, {bounds: getLayerFocusBounds(layer)});
      if (!isWideLayout) {
        navigation.goBack();
      }
    },
  };
}
