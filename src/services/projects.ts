import {MAX_PROJECT_NAME_LENGTH, MAX_SURVEYOR_LABEL_LENGTH} from '@/constants/limits';
import {markOrphanFiles} from '@/database/orphanFileRepository';
import {deleteProjectRows, insertProject, setProjectNames} from '@/database/projectRepository';
import {DEFAULT_BASE_LAYER_ID} from '@/domain/layers';
import {parseName} from '@/domain/text/parseName';
import type {Project, ProjectNames} from '@/types/project';
import {createId} from './createId';
import {getProjectDirectory} from './files/paths';
import {removeOrphanFiles} from './files/removeOrphanFiles';
import type {ServiceContext} from './ServiceContext';

function parseProjectNames({name, surveyorLabel}: ProjectNames): ProjectNames {
  return {
    name: parseName(name, MAX_PROJECT_NAME_LENGTH),
    surveyorLabel: parseName(surveyorLabel, MAX_SURVEYOR_LABEL_LENGTH),
  };
}

export function buildProject(names: ProjectNames): Project {
  const id = createId();
  const now = Date.now();
  return {
    ...parseProjectNames(names),
    id,
    gemProjectId: id,
    createdAt: now,
    updatedAt: now,
    activeBaseLayerId: DEFAULT_BASE_LAYER_ID,
    camera: null,
  };
}

export async function createProject(
  {database}: ServiceContext,
  names: ProjectNames,
): Promise<Project> {
  const project = buildProject(names);
  await insertProject(database, project);
  return project;
}

/** Existing records keep the surveyor label under which they were created. */
export async function renameProject(
  {database}: ServiceContext,
  projectId: string,
  names: ProjectNames,
): Promise<void> {
  await setProjectNames(database, projectId, parseProjectNames(names));
}

export async function deleteProject(context: ServiceContext, projectId: string): Promise<void> {
  const paths = [getProjectDirectory(projectId)];
  await context.database.runTransaction(async transaction => {
    await deleteProjectRows(transaction, projectId);
    await markOrphanFiles(transaction, paths);
  });
  await removeOrphanFiles(context, paths);
}
