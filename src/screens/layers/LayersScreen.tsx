import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/common/Banner';
import {Button} from '@/components/common/Button';
import {FloatingBar} from '@/components/common/FloatingBar';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {SplitLayout} from '@/components/common/SplitLayout';
import {ProjectMap} from '@/components/map/ProjectMap';
import {ProgressDialog} from '@/components/overlay/ProgressDialog';
import {useLayers} from '@/hooks/useLayers';
import {useProject} from '@/hooks/useProject';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import type {ScreenProps} from '@/navigation/routes';
import {spacing} from '@/theme/tokens';
import {LayerList} from './LayerList';
import {useLayerImport} from './useLayerImport';

export function LayersScreen({route}: ScreenProps<'Layers'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const projectQuery = useProject(projectId);
  const layersQuery = useLayers(projectId);
  const {startImport, operation, fileName, error, dismissError} = useLayerImport(projectId);

  return (
    <SplitLayout aside={<ProjectMap projectId={projectId} />}>
      <Screen title={t('layers.title')}>
        {error && (
          <View style={styles.error}>
            <Banner
              tone="error"
              message={t('layers.importFailed', {fileName, reason: getErrorMessage(error, t)})}
              onDismiss={dismissError}
            />
          </View>
        )}
        <QueryState query={projectQuery}>
          {project => (
            <QueryState query={layersQuery}>
              {layers => <LayerList project={project} layers={layers} />}
            </QueryState>
          )}
        </QueryState>
        <FloatingBar>
          <Button
            label={t('common.import')}
            icon="tray-arrow-down"
            isPill
            onPress={startImport}
            style={styles.button}
          />
        </FloatingBar>
        {operation.isRunning && (
          <ProgressDialog
            title={t('layers.importing')}
            message={fileName}
            fraction={operation.progress}
            onCancel={operation.cancel}
          />
        )}
      </Screen>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  error: {padding: spacing.lg, paddingBottom: spacing.xs},
  button: {flexGrow: 1},
});
