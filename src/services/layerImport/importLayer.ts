import {MAX_LAYER_NAME_LENGTH, MAX_VECTOR_FILE_BYTES} from '@/constants/limits';
import {listLayers, type LayerIdentity} from '@/database/layerRepository';
import {setProjectBaseLayer, setProjectUpdatedAt} from '@/database/projectRepository';
import {AppError} from '@/domain/errors/AppError';
import {isFootprintLayer} from '@/domain/layers';
import {truncateText} from '@/domain/text/truncateText';
import type {PickedDocument} from '@/platform/documentPicker';
import type {FileSystem} from '@/platform/fileSystem';
import {LAYER_COLORS} from '@/theme/layerColors';
import type {Layer, LayerRole} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import {copyDocument} from '../files/copyDocument';
import {runInTemporaryDirectory} from '../files/temporaryFiles';
import {relinkRecords} from '../layers/relinkRecords';
import {discardLayer, publishLayer, stageLayer} from '../layers/stagedLayer';
import {createStage} from '../progress';
import type {ServiceContext} from '../ServiceContext';
import {assertStorageAvailable} from './importErrors';
import {writeLayerContent, type LayerContent} from './writeLayerContent';

const PUBLISH_START_FRACTION = 0.9;

export interface ImportLayerOptions extends LongOperation {
  /**
   * Called for a layer with polygons, once the whole file has been read. The role must be known
   * before records are linked, or a zone's area would overwrite theirs. The default is footprints.
   */
  chooseRole?: (polygonCount: number) => Promise<LayerRole>;
}

/** Adds the document as a layer; a raster becomes the base map. A failure changes nothing. */
export async function importLayer(
  context: ServiceContext,
  projectId: string,
  document: PickedDocument,
  options: ImportLayerOptions = {},
): Promise<Layer> {
  const {fileSystem} = context.platform;
  await assertDocumentSize(fileSystem, document);
  const stagedLayer = await stageLayer(context, projectId, getLayerName(document.name));
  try {
    const content = await runInTemporaryDirectory(fileSystem, 'documents', async directory => {
      const path = `${directory}/source`;
      await copyDocument(document, path);
      return writeLayerContent(
        context,
        stagedLayer,
        path,
        createStage(options, 0, PUBLISH_START_FRACTION),
      );
    });
    const layer = await buildLayer(context, stagedLayer, content, options);
    await addLayerToProject(context, layer, createStage(options, PUBLISH_START_FRACTION, 1));
    return layer;
  } catch (error) {
    await discardLayer(context, stagedLayer);
    throw error;
  }
}

async function assertDocumentSize(
  fileSystem: FileSystem,
  {byteLength}: PickedDocument,
): Promise<void> {
  // The picker fails to copy an empty file.
  if (byteLength === 0) {
    throw new AppError('layerFileEmpty', 'document byteLength is 0');
  }
  // The format is unknown until the copy exists, but only a raster may be this large.
  if (byteLength !== null && byteLength > MAX_VECTOR_FILE_BYTES) {
    await assertStorageAvailable(fileSystem, byteLength);
  }
}

function getLayerName(fileName: string): string {
  const stem = fileName.trim().replace(/(.)\.[a-z]+$/i, '$1');
  return truncateText(stem.normalize(), MAX_LAYER_NAME_LENGTH).trim() || '?';
}

async function buildLayer(
  {database}: ServiceContext,
  identity: LayerIdentity,
  content: LayerContent,
  {chooseRole}: ImportLayerOptions,
): Promise<Layer> {
  if (content.kind === 'raster') {
    return {...identity, ...content};
  }
  const role =
    chooseRole && content.polygonCount > 0 ? await chooseRole(content.polygonCount) : 'footprints';
  const layers = await listLayers(database, identity.projectId);
  const usedColors = layers.filter(layer => layer.kind === 'vector').map(layer => layer.color);
  const color =
    Object.values(LAYER_COLORS).find(value => !usedColors.includes(value)) ?? LAYER_COLORS.blue;
  return {...identity, ...content, role, color, isVisible: true};
}

async function addLayerToProject(
  {database}: ServiceContext,
  layer: Layer,
  operation: LongOperation,
): Promise<void> {
  await database.runTransaction(async transaction => {
    await publishLayer(transaction, layer);
    await setProjectUpdatedAt(transaction, layer.projectId, Date.now());
    if (layer.kind === 'raster') {
      await setProjectBaseLayer(transaction, layer.projectId, layer.id);
    }
    if (isFootprintLayer(layer)) {
      await relinkRecords(transaction, layer.projectId, operation);
    }
  });
}
