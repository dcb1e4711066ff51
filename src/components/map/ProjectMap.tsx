import {memo, type ReactElement} from 'react';
import {QueryState} from '@/components/common/QueryState';
import {STREET_ZOOM} from '@/constants/map';
import {WORLD_CAMERA} from '@/domain/map/camera';
import {useInitialCamera} from '@/hooks/useInitialCamera';
import {useProject} from '@/hooks/useProject';
import {EmbeddedMap, type EmbeddedMapOptions} from './EmbeddedMap';

interface ProjectMapProps extends EmbeddedMapOptions {
  projectId: string;
}

/** A project's map for a pane of another screen. It fills its parent and never stores its camera. */
export const ProjectMap = memo(function ProjectMap({
  projectId,
  ...options
}: ProjectMapProps): ReactElement {
  const projectQuery = useProject(projectId);
  const cameraQuery = useInitialCamera(projectId);
  const highlightCamera = options.highlight && {
    center: options.highlight.coordinate,
    zoom: STREET_ZOOM,
  };
  return (
    <QueryState query={projectQuery}>
      {project => (
        <QueryState query={cameraQuery}>
          {camera => (
            <EmbeddedMap
              project={project}
              initialCamera={highlightCamera ?? camera ?? WORLD_CAMERA}
              {...options}
            />
          )}
        </QueryState>
      )}
    </QueryState>
  );
});
