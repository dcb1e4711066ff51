import type {SqlExecutor} from '@/platform/sqlite';
import type {Layer, LayerRole} from '@/types/layer';

type LayerRow = Pick<Layer, 'id' | 'projectId' | 'kind' | 'name' | 'createdAt'> & {
  role: LayerRole | null;
  polygonCount: number;
  details: string;
};

function fromLayerRow({details, role, polygonCount, ...columns}: LayerRow): Layer {
  const vectorColumns = columns.kind === 'vector' ? {role, polygonCount} : {};
  return {...columns, ...vectorColumns, ...JSON.parse(details)} as Layer;
}

/** Returns the published layers, oldest first. */
export async function listLayers(executor: SqlExecutor, projectId: string): Promise<Layer[]> {
  const rows = await executor.execute<LayerRow>(
    `SELECT id, project_id AS projectId, kind, name, created_at AS createdAt, role,
       polygon_count AS polygonCount, details
     FROM layers WHERE project_id = ? AND is_published = 1 ORDER BY created_at, rowid`,
    [projectId],
  );
  return rows.map(fromLayerRow);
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
