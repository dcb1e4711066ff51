import type {ReactElement} from 'react';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {useInitialCamera} from '@/hooks/useInitialCamera';
import {useProject} from '@/hooks/useProject';
import type {ScreenProps} from '@/navigation/routes';
import {GpsTag} from './GpsTag';
import {MapFigures} from './MapFigures';
import {MapMenu} from './MapMenu';
import {SurveyMap} from './SurveyMap';
import {useLocationWatch} from './useLocationWatch';

export function MapScreen({route}: ScreenProps<'Map'>): ReactElement {
  const {projectId} = route.params;
  const projectQuery = useProject(projectId);
  const cameraQuery = useInitialCamera(projectId);
  const projectName = projectQuery.data?.name ?? '';
  useLocationWatch();

  return (
    <Screen
      title={projectName}
      layout="full"
      headerRight={
        <>
          <GpsTag />
          <MapMenu projectId={projectId} projectName={projectName} />
        </>
      }
      headerContent={<MapFigures projectId={projectId} />}
    >
      <QueryState query={projectQuery}>
        {project => (
          <QueryState query={cameraQuery}>
            {camera => <SurveyMap project={project} initialCamera={camera} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
