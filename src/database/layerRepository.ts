import {AppError} from '@/domain/errors/AppError';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Layer, LayerRole} from '@/types/layer';

export type LayerIdentity = Pick<Layer, 'id' | 'projectId' | 'name' | 'createdAt'>;

interface ContentColumns {
  role: LayerRole | null;
  polygonCount: number;
  details: string;
}

type LayerRow = LayerIdentity & ContentColumns & Pick<Layer, 'kind'>;

const SELECT_PUBLISHED_LAYERS = `SELECT id, project_id AS projectId, kind, name,
  created_at AS createdAt, role, polygon_count AS polygonCount, details
  FROM layers WHERE is_published = 1`;

function fromLayerRow({details, role, polygonCount, ...columns}: LayerRow): Layer {
  const vectorColumns = columns.kind === 'vector' ? {role, polygonCount} : {};
  return {...columns, ...vectorColumns, ...JSON.parse(details)} as Layer;
}

function toContentColumns({
  id,
  projectId,
  kind,
  name,
  createdAt,
  ...content
}: Layer): ContentColumns {
  const {role, polygonCount, ...details} = {role: null, polygonCount: 0, ...content};
  return {role, polygonCount, details: JSON.stringify(details)};
}

/** Returns the published layers, oldest first. */
export async function listLayers(executor: SqlExecutor, projectId: string): Promise<Layer[]> {
  const rows = await executor.execute<LayerRow>(
    `${SELECT_PUBLISHED_LAYERS} AND project_id = ? ORDER BY created_at, rowid`,
    [projectId],
  );
  return rows.map(fromLayerRow);
}

export async function getLayer(executor: SqlExecutor, layerId: string): Promise<Layer> {
  const [row] = await executor.execute<LayerRow>(`${SELECT_PUBLISHED_LAYERS} AND id = ?`, [
    layerId,
  ]);
  if (!row) {
    throw new AppError('layerNotFound', `layerId ${layerId} does not exist`);
  }
  return fromLayerRow(row);
}

/** Hidden layers count: visibility does not affect links. */
export async function listFootprintLayerIds(
  executor: SqlExecutor,
  projectId: string,
): Promise<string[]> {
  const rows = await executor.execute<{id: string}>(
    `SELECT id FROM layers
     WHERE project_id = ? AND is_published = 1 AND role = 'footprints' AND polygon_count > 0
     ORDER BY created_at, rowid`,
    [projectId],
  );
  return rows.map(row => row.id);
}

/** Inserts the parent row that the features of an import reference. No query returns it. */
export async function insertUnpublishedLayer(
  executor: SqlExecutor,
  {id, projectId, name, createdAt}: LayerIdentity,
): Promise<void> {
  await executor.execute(
    `INSERT INTO layers (id, project_id, kind, name, created_at) VALUES (?, ?, 'unknown', ?, ?)`,
    [id, projectId, name, createdAt],
  );
}

/** Overwrites the existing row of the layer and marks it as published. */
export async function writeLayer(executor: SqlExecutor, layer: Layer): Promise<void> {
  const {role, polygonCount, details} = toContentColumns(layer);
  await executor.execute(
    `UPDATE layers SET kind = ?, name = ?, role = ?, polygon_count = ?, details = ?, is_published = 1
     WHERE id = ?`,
    [layer.kind, layer.name, role, polygonCount, details, layer.id],
  );
}

/** Foreign keys delete the layer's features and set the `footprint_id` of their records to NULL. */
export async function deleteLayerRows(executor: SqlExecutor, layerId: string): Promise<void> {
  await executor.execute('DELETE FROM layers WHERE id = ?', [layerId]);
}

export async function deleteUnpublishedLayers(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM layers WHERE is_published = 0');
}
