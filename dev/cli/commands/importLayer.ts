import {createHash} from 'node:crypto';
import {listFeaturesAfter} from '@/database/featureRepository';
import {resolveStoredPath} from '@/services/files/paths';
import {importLayer} from '@/services/layerImport/importLayer';
import {createProject} from '@/services/projects';
import type {RasterLayer, VectorLayer} from '@/types/layer';
import type {CliEnvironment} from '../CliEnvironment';
import {pickHostFile} from '../hostFiles';
import {UsageError} from '../UsageError';

/** Imports FILE into a new project, and describes what was stored. */
export async function runImportLayer(
  args: string[],
  environment: CliEnvironment,
): Promise<unknown> {
  const [hostPath] = args;
  if (hostPath === undefined || args.length > 1) {
    throw new UsageError('Usage: import-layer FILE');
  }
  const {context, simulator} = environment;
  const project = await createProject(context, {name: 'Layer check', surveyorLabel: 'CLI'});
  const layer = await importLayer(context, project.id, pickHostFile(simulator, hostPath));
  return layer.kind === 'vector'
    ? describeVector(layer, environment)
    : describeRaster(layer, environment);
}

async function describeVector(layer: VectorLayer, {context}: CliEnvironment): Promise<unknown> {
  const {kind, featureCount, skippedCount, bbox} = layer;
  const storedFeatures = await listFeaturesAfter(context.database, layer.id, 0, featureCount);
  const features = storedFeatures.map(({geometry, properties}) => ({
    type: 'Feature',
    geometry,
    properties,
  }));
  return {kind, featureCount, skippedCount, bbox, features};
}

function describeRaster(layer: RasterLayer, {context, simulator: {disk}}: CliEnvironment): unknown {
  const {kind, tileCount, minZoom, maxZoom, bbox} = layer;
  const directory = resolveStoredPath(context.platform.fileSystem, layer.sourcePath);
  const tiles = Object.fromEntries(
    disk
      .listFilesRecursively(directory)
      .map(path => [
        path.slice(directory.length + 1, -layer.fileSuffix.length),
        createHash('sha256').update(disk.readFile(path)).digest('hex'),
      ]),
  );
  return {kind, tileCount, minZoom, maxZoom, bbox, tiles};
}
