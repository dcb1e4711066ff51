import {listFeaturesAfter} from '@/database/featureRepository';
import {findRecord} from '@/database/recordRepository';
import type {ImportLayerOptions} from '@/services/layerImport/importLayer';
import {createProject} from '@/services/projects';
import type {Layer, RasterLayer} from '@/types/layer';
import {saveSampleRecord, type SampleRecord} from '../../../dev/sampleData/saveSampleRecord';
import {CACHE_DIRECTORY, DOCUMENT_DIRECTORY} from '../../../dev/standIns/core/MemoryDisk';
import {createTestContext} from '../createTestContext';
import {importLayerFile} from './importLayerFile';
import {SITE} from './vectorFiles';

type TestContext = Awaited<ReturnType<typeof createTestContext>>;

export const EMPTY_STORAGE = {layerCount: 0, featureCount: 0, orphanCount: 0, files: []};

/** Counts unpublished layers and temporary files too. */
export async function describeLayerStorage({
  context,
  simulator,
}: Pick<TestContext, 'context' | 'simulator'>) {
  const [counts] = await context.database.execute<object>(
    `SELECT (SELECT COUNT(*) FROM layers) AS layerCount, (SELECT COUNT(*) FROM features) AS featureCount,
       (SELECT COUNT(*) FROM orphan_files) AS orphanCount`,
  );
  const files = [DOCUMENT_DIRECTORY, CACHE_DIRECTORY].flatMap(path =>
    simulator.disk.listFilesRecursively(path),
  );
  return {...counts, files};
}

/** Creates an empty project, by default on a new simulated device. */
export async function createLayerFixture(existingContext?: TestContext) {
  const testContext = existingContext ?? (await createTestContext());
  const {context, simulator} = testContext;
  const project = await createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'});
  return {
    ...testContext,
    project,
    importFile: (content: Uint8Array | string, options?: ImportLayerOptions) =>
      importLayerFile(context, simulator, project.id, 'layer', content, options),
    saveRecord: (sample: SampleRecord = {}) =>
      saveSampleRecord(testContext, project.id, {coordinate: SITE, ...sample}),
    readRecord: ({id}: {id: string}) => findRecord(context.database, project.id, id),
    async readFeatures(layer: Layer) {
      const features = await listFeaturesAfter(context.database, layer.id, 0, 100_000);
      return features.map(({geometry, properties}) => ({type: 'Feature', geometry, properties}));
    },
    /** Returns the bytes of each file by its path within the layer's directory. */
    readTiles(layer: RasterLayer) {
      const directory = `${DOCUMENT_DIRECTORY}/${layer.sourcePath}/`;
      const paths = simulator.disk.listFilesRecursively(directory);
      return Object.fromEntries(
        paths.map(path => [
          path.slice(directory.length),
          new Uint8Array(simulator.disk.readFile(path)),
        ]),
      );
    },
  };
}

/** Imports `content` into a new project and reads the stored features or tiles back. */
export async function importAndRead(content: Uint8Array | string) {
  const {importFile, readFeatures, readTiles, simulator} = await createLayerFixture();
  try {
    const layer = await importFile(content);
    return layer.kind === 'vector'
      ? {layer, features: await readFeatures(layer)}
      : {layer, tiles: readTiles(layer)};
  } finally {
    simulator.closeAllDatabases();
  }
}
