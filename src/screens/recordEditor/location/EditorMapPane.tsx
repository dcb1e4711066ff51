import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Screen} from '@/components/common/Screen';
import {ProjectMap} from '@/components/map/ProjectMap';
import {useProject} from '@/hooks/useProject';
import type {ScreenProps} from '@/navigation/routes';
import {MapFigures} from '@/screens/map/MapFigures';
import type {RecordEditStore} from '@/stores/recordEditStore';

interface EditorMapPaneProps {
  editStore: RecordEditStore;
}

/** The map beside the editor on a tablet. A tap on another record requests that record. */
export function EditorMapPane({editStore}: EditorMapPaneProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'RecordEditor'>['navigation']>();
  const {projectId, id} = useStore(editStore, state => state.session.record);
  const {lat, lon} = useStore(editStore, state => state.form.location);
  const {data: project} = useProject(projectId);
  const highlight = useMemo(
    () => ({coordinate: {lat, lon}, label: t('editor.location.point'), recordId: id}),
    [lat, lon, id, t],
  );
  const openRecord = useCallback(
    (recordId: string) => navigation.setParams({target: {kind: 'saved', recordId}}),
    [navigation],
  );
  return (
    <Screen
      title={project?.name ?? ''}
      hasBackButton={false}
      layout="full"
      headerContent={<MapFigures projectId={projectId} isReadOnly />}
    >
      <ProjectMap projectId={projectId} highlight={highlight} onRecordPress={openRecord} />
    </Screen>
  );
}
