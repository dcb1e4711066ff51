import {DEFAULT_EXPORT_OPTIONS} from '@/domain/defaultExportOptions';
import {exportProject} from '@/services/projectExport/exportProject';
import {applyImport} from '@/services/projectImport/applyImport';
import {closeImportSource, openImportSource} from '@/services/projectImport/importSource';
import type {CliEnvironment} from '../CliEnvironment';
import {copyToHost, pickHostFile} from '../hostFiles';
import {UsageError} from '../UsageError';

/** Accepts every default. Without a `projectId`, the file becomes a new project. */
async function importHostFile(
  {context, simulator}: CliEnvironment,
  hostPath: string,
  projectId?: string,
): Promise<string> {
  const source = await openImportSource(context, pickHostFile(simulator, hostPath));
  try {
    const names = {name: source.name, surveyorLabel: source.surveyorLabel};
    const target = projectId === undefined ? {names} : {projectId};
    return await applyImport(context, source, {target, choices: new Map(), includesSetup: true});
  } finally {
    await closeImportSource(context, source);
  }
}

export async function runMergeProjects(
  [outputPath, firstInputPath, ...otherInputPaths]: string[],
  environment: CliEnvironment,
): Promise<unknown> {
  if (!outputPath || !firstInputPath) {
    throw new UsageError('Usage: merge-projects OUTPUT.zip INPUT...');
  }
  const projectId = await importHostFile(environment, firstInputPath);
  for (const inputPath of otherInputPaths) {
    await importHostFile(environment, inputPath, projectId);
  }
  const {archivePath, recordCount, photoCount} = await exportProject(
    environment.context,
    projectId,
    DEFAULT_EXPORT_OPTIONS,
  );
  copyToHost(environment.simulator, archivePath, outputPath);
  return {recordCount, photoCount};
}
