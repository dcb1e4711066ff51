import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/domain/errors/AppError';
import {getLayerFocusBounds} from '@/domain/layers';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import {useLongOperation, type LongOperationControl} from '@/hooks/useLongOperation';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import type {PickedDocument} from '@/platform/documentPicker';
import {importLayer} from '@/services/layerImport/importLayer';
import {showOnMap} from '@/stores/mapTargetStore';
import type {LayerRole} from '@/types/layer';

interface LayerImport {
  /** Opens the file picker and imports the chosen file. */
  startImport: () => void;
  operation: LongOperationControl;
  /** True while the running import waits for the user's answer. */
  isChoosingRole: boolean;
  /** The name of the file that is being imported, or whose import failed. */
  fileName: string;
  error: Error | null;
  dismissError: () => void;
}

export function useLayerImport(projectId: string): LayerImport {
  const {t} = useTranslation();
  const context = useServices();
  const {requestChoice, showToast} = useOverlay();
  const invalidateProject = useInvalidateProject();
  const operation = useLongOperation();
  const [isChoosingRole, setIsChoosingRole] = useState(false);

  async function chooseRole(polygonCount: number): Promise<LayerRole> {
    setIsChoosingRole(true);
    const role = await requestChoice<LayerRole>({
      title: t('layers.roleQuestion'),
      message: t('layers.roleMessage', {count: polygonCount}),
      choices: [
        {value: 'zones', label: t('layers.roles.zones'), variant: 'secondary'},
        {value: 'footprints', label: t('layers.roles.footprints'), variant: 'primary'},
      ],
    });
    setIsChoosingRole(false);
    return role ?? 'footprints';
  }

  const importMutation = useMutation({
    mutationFn: (document: PickedDocument) =>
      operation.run(options => importLayer(context, projectId, document, {...options, chooseRole})),
    onSuccess: layer => {
      showOnMap(projectId, {bounds: getLayerFocusBounds(layer)});
      showToast({message: t('layers.imported', {name: layer.name})});
      return invalidateProject(projectId);
    },
    // Replaces the default dialog: the screen shows the error with the name of the file.
    onError: () => undefined,
  });
  const pickMutation = useMutation({
    mutationFn: () => context.platform.documentPicker.pickDocument(),
    onSuccess: document => document && importMutation.mutate(document),
  });

  return {
    startImport: () => !pickMutation.isPending && pickMutation.mutate(),
    operation,
    isChoosingRole,
    fileName: importMutation.variables?.name ?? '',
    error: hasErrorCode(importMutation.error, 'cancelled') ? null : importMutation.error,
    dismissError: importMutation.reset,
  };
}
