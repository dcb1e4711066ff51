import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {useProject} from '@/hooks/useProject';
import {GpsTag} from '@/screens/map/GpsTag';
import {MapFigures} from '@/screens/map/MapFigures';
import {useLocationWatch} from '@/screens/map/useLocationWatch';
import type {RecordEditStore} from '@/stores/recordEditStore';
import {spacing} from '@/theme/tokens';
import {EditorMap} from './EditorMap';
import {useRecordHighlight} from './useRecordHighlight';

interface EditorMapPaneProps {
  editStore: RecordEditStore;
}

/** The map beside the editor on a tablet. */
export function EditorMapPane({editStore}: EditorMapPaneProps): ReactElement {
  const {projectId, id} = useStore(editStore, state => state.session.record);
  const location = useStore(editStore, state => state.form.location);
  const highlight = useRecordHighlight(id, location);
  const projectQuery = useProject(projectId);
  useLocationWatch();

  return (
    <Screen
      title={projectQuery.data?.name ?? ''}
      hasBackButton={false}
      layout="full"
      headerRight={
        <View style={styles.gpsTag}>
          <GpsTag />
        </View>
      }
      headerContent={<MapFigures projectId={projectId} />}
    >
      <QueryState query={projectQuery}>
        {project => <EditorMap project={project} highlight={highlight} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gpsTag: {marginRight: spacing.md},
});
