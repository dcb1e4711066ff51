import {AppError} from '@/domain/errors/AppError';
import type {SqlExecutor} from '@/platform/sqlite';
import type {MapCamera} from '@/types/geometry';
import type {Project, ProjectFigures, ProjectListItem, ProjectNames} from '@/types/project';
import {fromJsonColumn, insertObjects, toJsonColumn} from './sql';

type WithCameraJson<Row> = Omit<Row, 'camera'> & {camera: string | null};

const PROJECT_COLUMNS = `id, gem_project_id AS gemProjectId, name, surveyor_label AS surveyorLabel,
  created_at AS createdAt, updated_at AS updatedAt, active_base_layer_id AS activeBaseLayerId, camera`;

const PROGRESS_COLUMNS = `record_count AS recordCount,
  surveyed_footprint_count AS surveyedFootprintCount,
  (SELECT COALESCE(SUM(polygon_count), 0) FROM layers
    WHERE project_id = projects.id AND is_published = 1 AND role = 'footprints') AS footprintCount`;

function getProjectRow<Row>([row]: Row[], projectId: string): Row {
  if (!row) {
    throw new AppError('projectNotFound', `projectId ${projectId} does not exist`);
  }
  return row;
}

export async function getProject(executor: SqlExecutor, projectId: string): Promise<Project> {
  const rows = await executor.execute<WithCameraJson<Project>>(
    `SELECT ${PROJECT_COLUMNS} FROM projects WHERE id = ?`,
    [projectId],
  );
  const row = getProjectRow(rows, projectId);
  return {...row, camera: fromJsonColumn(row.camera)};
}

/** Returns the most recently edited project first. */
export async function listProjects(executor: SqlExecutor): Promise<ProjectListItem[]> {
  const rows = await executor.execute<WithCameraJson<ProjectListItem>>(
    `SELECT ${PROJECT_COLUMNS}, ${PROGRESS_COLUMNS}, unexported_count AS unexportedCount
     FROM projects WHERE is_published = 1 ORDER BY updated_at DESC`,
  );
  return rows.map(row => ({...row, camera: fromJsonColumn(row.camera)}));
}

export async function getProjectFigures(
  executor: SqlExecutor,
  projectId: string,
  today: {start: number; end: number},
): Promise<ProjectFigures> {
  const rows = await executor.execute<ProjectFigures>(
    `SELECT ${PROGRESS_COLUMNS}, draft_count AS draftCount,
       (SELECT COUNT(*) FROM records WHERE project_id = projects.id AND deleted_at IS NULL
         AND created_at BETWEEN ? AND ?) AS todayCount
     FROM projects WHERE id = ?`,
    [today.start, today.end, projectId],
  );
  return getProjectRow(rows, projectId);
}

/** Counts the undeleted records. */
export async function getRecordCount(executor: SqlExecutor, projectId: string): Promise<number> {
  const rows = await executor.execute<{recordCount: number}>(
    'SELECT record_count AS recordCount FROM projects WHERE id = ?',
    [projectId],
  );
  return getProjectRow(rows, projectId).recordCount;
}

export async function insertProject(executor: SqlExecutor, project: Project): Promise<void> {
  await insertObjects(executor, {table: 'projects'}, [
    {
      id: project.id,
      gem_project_id: project.gemProjectId,
      name: project.name,
      surveyor_label: project.surveyorLabel,
      created_at: project.createdAt,
      updated_at: project.updatedAt,
      active_base_layer_id: project.activeBaseLayerId,
      camera: toJsonColumn(project.camera),
    },
  ]);
}

export async function setProjectNames(
  executor: SqlExecutor,
  projectId: string,
  {name, surveyorLabel}: ProjectNames,
): Promise<void> {
  await executor.execute('UPDATE projects SET name = ?, surveyor_label = ? WHERE id = ?', [
    name,
    surveyorLabel,
    projectId,
  ]);
}

export async function setProjectUpdatedAt(
  executor: SqlExecutor,
  projectId: string,
  updatedAt: number,
): Promise<void> {
  await executor.execute('UPDATE projects SET updated_at = ? WHERE id = ?', [updatedAt, projectId]);
}

export async function setProjectCamera(
  executor: SqlExecutor,
  projectId: string,
  camera: MapCamera,
): Promise<void> {
  await executor.execute('UPDATE projects SET camera = ? WHERE id = ?', [
    toJsonColumn(camera),
    projectId,
  ]);
}

export async function setProjectBaseLayer(
  executor: SqlExecutor,
  projectId: string,
  baseLayerId: string | null,
): Promise<void> {
  await executor.execute('UPDATE projects SET active_base_layer_id = ? WHERE id = ?', [
    baseLayerId,
    projectId,
  ]);
}

/** Foreign keys cascade to every row of the project. */
export async function deleteProjectRows(executor: SqlExecutor, projectId: string): Promise<void> {
  await executor.execute('DELETE FROM projects WHERE id = ?', [projectId]);
}

export async function setProjectPublished(
  executor: SqlExecutor,
  projectId: string,
  isPublished: boolean,
): Promise<void> {
  await executor.execute('UPDATE projects SET is_published = ? WHERE id = ?', [
    Number(isPublished),
    projectId,
  ]);
}

export async function deleteUnpublishedProjects(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM projects WHERE is_published = 0');
}
