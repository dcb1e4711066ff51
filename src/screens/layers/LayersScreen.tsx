import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '@/components/common/Banner';
import {Button} from '@/components/common/Button';
import {FloatingBar} from '@/components/common/FloatingBar';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {ScrollContent} from '@/components/common/ScrollContent';
import {SplitLayout} from '@/components/common/SplitLayout';
import {ProjectMap} from '@/components/map/ProjectMap';
import {ProgressDialog} from '@/components/overlay/ProgressDialog';
import {useLayers} from '@/hooks/useLayers';
import {useProject} from '@/hooks/useProject';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import type {ScreenProps} from '@/navigation/routes';
import {LayerList} from './LayerList';
import {useLayerImport} from './useLayerImport';

export function LayersScreen({route}: ScreenProps<'Layers'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const projectQuery = useProject(projectId);
  const layersQuery = useLayers(projectId);
  const {startImport, operation, isChoosingRole, fileName, error, dismissError} =
    useLayerImport(projectId);

  return (
    <SplitLayout
      aside={
        <Screen layout="full" background="surface">
          <ProjectMap projectId={projectId} />
        </Screen>
      }
    >
      <Screen title={t('layers.title')}>
        {error && (
          <ScrollContent style={styles.error}>
            <Banner
              tone="error"
              message={t('layers.importFailed', {fileName, reason: getErrorMessage(error, t)})}
              onDismiss={dismissError}
            />
          </ScrollContent>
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
        {operation.isRunning && !isChoosingRole && (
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
  // With a large system font, the message scrolls rather than hide the list.
  error: {flexGrow: 0, flexShrink: 0, maxHeight: '50%'},
  button: {flexGrow: 1},
});
