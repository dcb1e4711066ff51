import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressDialog} from '@/components/overlay/ProgressDialog';
import {useProjectList} from '@/hooks/useProjectList';
import type {ScreenProps} from '@/navigation/routes';
import {FinishedStep} from './FinishedStep';
import {ReviewStep} from './ReviewStep';
import {StartStep} from './StartStep';
import {useProjectImport} from './useProjectImport';

export function ProjectImportScreen({
  route,
  navigation,
}: ScreenProps<'ProjectImport'>): ReactElement {
  const {t} = useTranslation();
  const {data: projects = []} = useProjectList();
  const {review, finishedImports, stage, operation, chooseFile, changeTarget, startImport} =
    useProjectImport(route.params.projectId);
  const projectId = finishedImports.at(-1)?.projectId ?? route.params.projectId;
  const project = projects.find(({id}) => id === projectId);

  function renderStep(): ReactElement {
    if (review) {
      const {source} = review;
      return (
        <ReviewStep
          // The choices made for one project do not apply to another.
          key={review.targetProjectId}
          review={review}
          projects={projects}
          onTargetChange={targetProjectId => changeTarget({source, targetProjectId})}
          onImport={options => startImport({source, options})}
        />
      );
    }
    if (project && finishedImports.length > 0) {
      return (
        <FinishedStep
          project={project}
          imports={finishedImports.filter(finished => finished.projectId === project.id)}
          onImportAnother={chooseFile}
          onOpenProject={() => navigation.replace('Map', {projectId: project.id})}
        />
      );
    }
    return <StartStep projectName={project?.name} onChooseFile={chooseFile} />;
  }

  return (
    <>
      {renderStep()}
      {operation.isRunning && (
        <ProgressDialog
          title={t(`projectImport.stages.${stage}`)}
          message={review?.source.fileName}
          fraction={operation.progress}
          onCancel={operation.cancel}
        />
      )}
    </>
  );
}
