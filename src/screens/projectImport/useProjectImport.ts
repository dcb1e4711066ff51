import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {listProjects} from '@/database/projectRepository';
import {useInvalidateFavourites} from '@/hooks/useFavourites';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import {useLongOperation, type LongOperationControl} from '@/hooks/useLongOperation';
import {useServices} from '@/hooks/useServices';
import type {PickedDocument} from '@/platform/documentPicker';
import {createStage, reportProgress} from '@/services/progress';
import {applyImport, type ImportOptions} from '@/services/projectImport/applyImport';
import {
  closeImportSource,
  openImportSource,
  type ImportSource,
} from '@/services/projectImport/importSource';
import {planImport} from '@/services/projectImport/planImport';
import type {ServiceContext} from '@/services/ServiceContext';
import type {LongOperation} from '@/types/progress';
import type {ImportPlan} from '@/types/projectImport';

const OPEN_FRACTION = 0.75;

export interface Review {
  source: ImportSource;
  /** Null for a new project. */
  targetProjectId: string | null;
  plan: ImportPlan;
}

export interface FinishedImport extends Pick<
  ImportSource,
  'fileName' | 'surveyorLabel' | 'recordCount'
> {
  projectId: string;
}

interface ProjectImportControl {
  review: Review | null;
  /** Oldest first. */
  finishedImports: FinishedImport[];
  /** What `operation` runs, or ran last. */
  stage: 'open' | 'plan' | 'apply';
  operation: LongOperationControl;
  chooseFile: () => void;
  changeTarget: (review: Omit<Review, 'plan'>) => void;
  startImport: (request: {source: ImportSource; options: ImportOptions}) => void;
}

/** Without a `preferredProjectId`, suggests the most recently edited project of the same survey. */
async function openReview(
  context: ServiceContext,
  document: PickedDocument,
  preferredProjectId: string | undefined,
  operation: LongOperation,
): Promise<Review> {
  const source = await openImportSource(
    context,
    document,
    createStage(operation, 0, OPEN_FRACTION),
  );
  try {
    const projects = await listProjects(context.database);
    const sameSurvey = projects.find(project =>
      source.gemProjectIds.includes(project.gemProjectId),
    );
    const targetProjectId = preferredProjectId ?? sameSurvey?.id ?? null;
    const plan = await planImport(
      context,
      source,
      targetProjectId,
      createStage(operation, OPEN_FRACTION, 1),
    );
    await reportProgress(operation, 1);
    return {source, targetProjectId, plan};
  } catch (error) {
    await closeImportSource(context, source);
    throw error;
  }
}

/** Each further file is offered to the project that received the previous one. */
export function useProjectImport(initialProjectId: string | undefined): ProjectImportControl {
  const context = useServices();
  const invalidateFavourites = useInvalidateFavourites();
  const invalidateProject = useInvalidateProject();
  const operation = useLongOperation();
  const [stage, setStage] = useState<ProjectImportControl['stage']>('open');
  const [review, setReview] = useState<Review | null>(null);
  const [finishedImports, setFinishedImports] = useState<FinishedImport[]>([]);

  const openSource = review?.source;
  useEffect(
    () => () => void (openSource && closeImportSource(context, openSource)),
    [context, openSource],
  );

  const {mutate: openDocument} = useMutation({
    mutationFn: async (document: PickedDocument) => {
      const projectId = finishedImports.at(-1)?.projectId ?? initialProjectId;
      setStage('open');
      setReview(await operation.run(control => openReview(context, document, projectId, control)));
    },
  });
  const {mutate: pickDocument} = useMutation({
    mutationFn: () => context.platform.documentPicker.pickDocument(),
  });

  const {mutate: changeTarget} = useMutation({
    mutationFn: async ({source, targetProjectId}: Omit<Review, 'plan'>) => {
      setStage('plan');
      const plan = await operation.run(control =>
        planImport(context, source, targetProjectId, control),
      );
      setReview({source, targetProjectId, plan});
    },
  });

  const {mutate: startImport} = useMutation({
    mutationFn: async ({source, options}: {source: ImportSource; options: ImportOptions}) => {
      setStage('apply');
      const projectId = await operation.run(async control => {
        const importedId = await applyImport(context, source, options, control);
        await invalidateFavourites();
        await invalidateProject(importedId);
        return importedId;
      });
      const {fileName, surveyorLabel, recordCount} = source;
      setFinishedImports(imports => [
        ...imports,
        {projectId, fileName, surveyorLabel, recordCount},
      ]);
      setReview(null);
    },
  });

  return {
    review,
    finishedImports,
    stage,
    operation,
    // A callback of `mutate` does not run once the screen has closed, so no source is left open.
    chooseFile: () =>
      pickDocument(undefined, {onSuccess: document => document && openDocument(document)}),
    changeTarget,
    startImport,
  };
}
