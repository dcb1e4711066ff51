import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/common/Button';
import {FloatingBar} from '@/components/common/FloatingBar';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {useProjectList} from '@/hooks/useProjectList';
import type {ScreenProps} from '@/navigation/routes';
import type {Project, ProjectListItem} from '@/types/project';
import {CreateProjectSheet} from './CreateProjectSheet';
import {ProjectList} from './ProjectList';
import {ProjectMenu} from './ProjectMenu';
import {ProjectsHeader} from './ProjectsHeader';
import {RenameProjectSheet} from './RenameProjectSheet';
import {useProjectDeletion} from './useProjectDeletion';

type OpenSheet = {kind: 'create'} | {kind: 'menu' | 'rename'; project: ProjectListItem};

export function ProjectsScreen({navigation}: ScreenProps<'Projects'>): ReactElement {
  const {t} = useTranslation();
  const projectsQuery = useProjectList();
  const {pendingProjectId, requestDeletion} = useProjectDeletion();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const lastSurveyorLabel = projectsQuery.data?.[0]?.surveyorLabel ?? '';

  function closeSheet(): void {
    setSheet(null);
  }

  function openProject(project: Project): void {
    closeSheet();
    navigation.navigate('Map', {projectId: project.id});
  }

  return (
    <Screen>
      <ProjectsHeader />
      <QueryState query={projectsQuery}>
        {projects => (
          <ProjectList
            projects={projects.filter(project => project.id !== pendingProjectId)}
            onPress={openProject}
            onMenuPress={project => setSheet({kind: 'menu', project})}
          />
        )}
      </QueryState>
      <FloatingBar>
        <Button
          label={t('common.import')}
          variant="secondary"
          icon="tray-arrow-down"
          isPill
          onPress={() => navigation.navigate('ProjectImport', {})}
          style={styles.importButton}
        />
        <Button
          label={t('projects.newProject')}
          icon="plus"
          isPill
          onPress={() => setSheet({kind: 'create'})}
          style={styles.createButton}
        />
      </FloatingBar>
      {sheet?.kind === 'create' && (
        <CreateProjectSheet
          initialSurveyorLabel={lastSurveyorLabel}
          onCreated={openProject}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'menu' && (
        <ProjectMenu
          project={sheet.project}
          onRename={() => setSheet({...sheet, kind: 'rename'})}
          onDelete={() => requestDeletion(sheet.project)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'rename' && (
        <RenameProjectSheet project={sheet.project} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  importButton: {flexGrow: 1},
  createButton: {flexGrow: 2},
});
