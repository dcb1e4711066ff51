import {listFeaturesAfter} from '@/database/featureRepository';
import {listLayers} from '@/database/layerRepository';
import type {Layer, VectorLayer} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import {resolveStoredPath} from '../files/paths';
import {getPackagedLayerPath, PACKAGE_LAYER_DIRECTORY} from '../gemFormat/packagePaths';
import {listDrawableRasters} from '../layers/rasterFiles';
import {createStage, reportProgress} from '../progress';
import type {ServiceContext} from '../ServiceContext';
import type {ExportJob} from './ExportJob';
import {createGeoJsonFile} from './geoJsonFile';

const FEATURE_PAGE_SIZE = 1000;

/** Leaves out a raster whose tiles are missing, as they are after an iOS backup is restored. */
export async function listPackagedLayers(
  context: ServiceContext,
  projectId: string,
): Promise<Layer[]> {
  const layers = await listLayers(context.database, projectId);
  const rasters = await listDrawableRasters(context, projectId);
  return layers.filter(
    ({kind, id}) => kind === 'vector' || rasters.some(raster => raster.id === id),
  );
}

async function writeVectorLayer(
  {platform, database}: ServiceContext,
  layer: VectorLayer,
  path: string,
  operation: LongOperation,
): Promise<void> {
  const file = await createGeoJsonFile(platform.fileSystem, path);
  let lastId = 0;
  for (let offset = 0; offset < layer.featureCount; offset += FEATURE_PAGE_SIZE) {
    await reportProgress(operation, offset / layer.featureCount);
    const page = await listFeaturesAfter(database, layer.id, lastId, FEATURE_PAGE_SIZE);
    await file.appendFeatures(
      page.map(({geometry, properties}) => ({type: 'Feature', geometry, properties})),
    );
    lastId = page.at(-1)?.id ?? lastId;
  }
  await file.finishFile();
}

export async function writeLayerFiles(
  {context, outputDirectory}: ExportJob,
  layers: readonly Layer[],
  operation: LongOperation,
): Promise<void> {
  const {fileSystem, zipArchive} = context.platform;
  if (layers.length > 0) {
    await fileSystem.makeDirectory(`${outputDirectory}/${PACKAGE_LAYER_DIRECTORY}`);
  }
  for (const [index, layer] of layers.entries()) {
    const path = `${outputDirectory}/${getPackagedLayerPath(layer)}`;
    const stage = createStage(operation, index / layers.length, (index + 1) / layers.length);
    if (layer.kind === 'vector') {
      await writeVectorLayer(context, layer, path, stage);
    } else {
      await zipArchive.createArchive(resolveStoredPath(fileSystem, layer.sourcePath), path, stage);
    }
  }
}
