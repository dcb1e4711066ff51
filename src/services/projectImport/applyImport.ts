import {insertFavourites} from '@/database/favouriteRepository';
import {markOrphanFiles, unmarkOrphanFiles} from '@/database/orphanFileRepository';
import {
  deleteProjectRows,
  getProject,
  insertProject,
  setProjectBaseLayer,
  setProjectPublished,
  setProjectUpdatedAt,
} from '@/database/projectRepository';
import type {SqlExecutor} from '@/platform/sqlite';
import {ONLINE_BASE_IDS, type Layer} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import type {Project, ProjectNames} from '@/types/project';
import type {MergeChoices} from '@/types/projectImport';
import {createId} from '../createId';
import {getPhotoDirectory, getProjectDirectory} from '../files/paths';
import {removeOrphanFiles} from '../files/removeOrphanFiles';
import {relinkRecords} from '../layers/relinkRecords';
import {discardLayer, publishLayer} from '../layers/stagedLayer';
import {createStage, reportProgress} from '../progress';
import {buildProject} from '../projects';
import type {ServiceContext} from '../ServiceContext';
import type {ImportSource} from './importSource';
import type {MergeSettings} from './mergeSource';
import {getOriginId, listNewFavourites, listNewLayers, stagePackagedLayer} from './projectSetup';
import {writeMerge} from './writeMerge';

/** An existing project to merge into, or the names of a new project. */
type ImportTarget = {projectId: string} | {names: ProjectNames};

export interface ImportOptions {
  target: ImportTarget;
  choices: MergeChoices;
  /** Adds the file's layers and favourites that this device lacks. */
  includesSetup: boolean;
}

interface ImportJob {
  context: ServiceContext;
  source: ImportSource;
  project: Project;
  settings: MergeSettings;
  includesSetup: boolean;
  /** Holds every photo that the import adds. It is an orphan until the commit. */
  addedDirectory: string;
  stagedLayers: Layer[];
}

/** Restores or merges the source, and returns the project's id. A failure changes nothing. */
export async function applyImport(
  context: ServiceContext,
  source: ImportSource,
  options: ImportOptions,
  operation: LongOperation = {},
): Promise<string> {
  const job = await createJob(context, source, options);
  const layerFraction = options.includesSetup && source.layers.length > 0 ? 0.5 : 0;
  try {
    await stageProject(job);
    await stageLayers(job, createStage(operation, 0, layerFraction));
    const removedPhotoPaths = await context.database.runTransaction(transaction =>
      writeImport(transaction, job, createStage(operation, layerFraction, 1)),
    );
    await removeOrphanFiles(context, removedPhotoPaths);
    return job.project.id;
  } catch (error) {
    await discardStagedData(job);
    throw error;
  }
}

function buildRestoredProject(source: ImportSource, names: ProjectNames): Project {
  const project = buildProject(names);
  const {activeBaseLayerId} = source;
  const isRasterBase =
    activeBaseLayerId !== null && !ONLINE_BASE_IDS.some(id => id === activeBaseLayerId);
  return {
    ...project,
    gemProjectId: source.gemProjectIds[0] ?? project.gemProjectId,
    createdAt: source.createdAt ?? project.createdAt,
    // A raster becomes the base map when its layer is published.
    activeBaseLayerId: isRasterBase ? project.activeBaseLayerId : activeBaseLayerId,
  };
}

async function createJob(
  context: ServiceContext,
  source: ImportSource,
  {target, choices, includesSetup}: ImportOptions,
): Promise<ImportJob> {
  const isNewProject = 'names' in target;
  const project = isNewProject
    ? buildRestoredProject(source, target.names)
    : await getProject(context.database, target.projectId);
  const photoDirectory = `${getPhotoDirectory(project.id)}/${createId()}`;
  return {
    context,
    source,
    project,
    settings: {projectId: project.id, isNewProject, photoDirectory, choices},
    includesSetup,
    addedDirectory: isNewProject ? getProjectDirectory(project.id) : photoDirectory,
    stagedLayers: [],
  };
}

async function stageProject({
  context,
  project,
  settings,
  addedDirectory,
}: ImportJob): Promise<void> {
  await context.database.runTransaction(async transaction => {
    await markOrphanFiles(transaction, [addedDirectory]);
    if (settings.isNewProject) {
      await insertProject(transaction, project);
      await setProjectPublished(transaction, project.id, false);
    }
  });
}

async function stageLayers(
  {context, source, project, includesSetup, stagedLayers}: ImportJob,
  operation: LongOperation,
): Promise<void> {
  const layers = includesSetup ? await listNewLayers(context.database, project.id, source) : [];
  for (const [index, packaged] of layers.entries()) {
    const stage = createStage(operation, index / layers.length, (index + 1) / layers.length);
    stagedLayers.push(await stagePackagedLayer(context, project.id, {source, packaged}, stage));
  }
}

async function publishSetup(
  transaction: SqlExecutor,
  {source, project, stagedLayers}: ImportJob,
): Promise<void> {
  const sourceBase = source.layers.find(layer => layer.id === source.activeBaseLayerId);
  for (const layer of stagedLayers) {
    await publishLayer(transaction, layer);
    if (layer.kind === 'raster' && sourceBase && layer.originId === getOriginId(sourceBase)) {
      await setProjectBaseLayer(transaction, project.id, layer.id);
    }
  }
  await insertFavourites(transaction, await listNewFavourites(transaction, source));
}

/** Returns the paths of the removed photos. */
async function writeImport(
  transaction: SqlExecutor,
  job: ImportJob,
  operation: LongOperation,
): Promise<string[]> {
  const {context, source, project, settings} = job;
  const {changedRecordCount, removedPhotoPaths} = await writeMerge(
    transaction,
    {platform: context.platform, source, settings},
    createStage(operation, 0, 0.8),
  );
  if (job.includesSetup) {
    await publishSetup(transaction, job);
  }
  if (changedRecordCount > 0 || job.stagedLayers.length > 0) {
    await relinkRecords(transaction, project.id, createStage(operation, 0.8, 1));
    await setProjectUpdatedAt(transaction, project.id, Date.now());
  }
  await setProjectPublished(transaction, project.id, true);
  await unmarkOrphanFiles(transaction, [job.addedDirectory]);
  await reportProgress(operation, 1);
  return removedPhotoPaths;
}

/** Never rejects: the next launch removes whatever is left. */
async function discardStagedData({
  context,
  project,
  settings,
  addedDirectory,
  stagedLayers,
}: ImportJob): Promise<void> {
  // Files go first, because deleting rows needs free space.
  await removeOrphanFiles(context, [addedDirectory]);
  for (const layer of stagedLayers) {
    await discardLayer(context, layer);
  }
  if (settings.isNewProject) {
    await Promise.allSettled([deleteProjectRows(context.database, project.id)]);
  }
}
