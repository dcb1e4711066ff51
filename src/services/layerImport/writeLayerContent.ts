import type {LayerIdentity} from '@/database/layerRepository';
import {AppError} from '@/domain/errors/AppError';
import type {FileSystem} from '@/platform/fileSystem';
import type {LongOperation} from '@/types/progress';
import {getLocalFile, readFileHeader, type LocalFile} from '../files/readFile';
import {createStage} from '../progress';
import type {ServiceContext} from '../ServiceContext';
import {detectFormat, FORMAT_HEADER_BYTES} from './detectFormat';
import {LayerArchive} from './LayerArchive';
import {extractMbtiles} from './raster/extractMbtiles';
import {extractTileArchive, listTileRoots} from './raster/extractTileArchive';
import type {RasterContent} from './raster/RasterWriter';
import {parseGeoJson} from './vector/parseGeoJson';
import {parseKml} from './vector/parseKml';
import {listShapefileParts, parseShapefile} from './vector/parseShapefile';
import type {VectorSource} from './vector/VectorSource';
import {writeFeatures, type VectorContent} from './vector/writeFeatures';

/** The share of a vector import's progress that reading the file takes. */
const READ_FRACTION = 0.2;

export type LayerContent = VectorContent | RasterContent;

/** Fills a staged layer from a file in a temporary directory under the document directory. */
export async function writeLayerContent(
  context: ServiceContext,
  layer: LayerIdentity,
  path: string,
  operation: LongOperation,
): Promise<LayerContent> {
  const {fileSystem} = context.platform;
  const file = await getLocalFile(fileSystem, path);
  const reading = createStage(operation, 0, READ_FRACTION);
  const writeSource = (source: VectorSource): Promise<VectorContent> =>
    writeFeatures(context.database, layer.id, source, createStage(operation, READ_FRACTION, 1));

  switch (detectFormat(await readFileHeader(fileSystem, file, FORMAT_HEADER_BYTES))) {
    case 'geoJson':
      return writeSource(await parseGeoJson(fileSystem, file, reading));
    case 'kml':
      return writeSource(await parseKml(fileSystem, [file], reading));
    case 'mbtiles':
      return extractMbtiles(context, layer, path, operation);
    case 'zip': {
      const archive = await LayerArchive.open(context.platform, path);
      const tileRoots = listTileRoots(archive);
      assertSingleLayer(archive, tileRoots.length);
      const [tileRoot] = tileRoots;
      return tileRoot === undefined
        ? writeSource(await parseVectorArchive(fileSystem, archive, reading))
        : extractTileArchive(context, layer, {archive, tileRoot}, operation);
    }
  }
}

async function parseVectorArchive(
  fileSystem: FileSystem,
  archive: LayerArchive,
  operation: LongOperation,
): Promise<VectorSource> {
  const extraction = createStage(operation, 0, 0.3);
  const parsing = createStage(operation, 0.3, 1);

  const [shapeEntry] = archive.listFiles(/\.shp$/i);
  if (shapeEntry) {
    const entries = listShapefileParts(archive.files, shapeEntry);
    return parseShapefile(fileSystem, await archive.extractFiles(entries, extraction), parsing);
  }
  // The root document of a KMZ may hold only links to the other documents in the archive.
  const kmlEntries = archive.listFiles(/\.kml$/i);
  if (kmlEntries.length > 0) {
    return parseKml(fileSystem, await archive.extractFiles(kmlEntries, extraction), parsing);
  }
  const [geoJsonEntry] = archive.listFiles(/\.geojsonl?$/i);
  if (geoJsonEntry) {
    const [file] = await archive.extractFiles([geoJsonEntry], extraction);
    return parseGeoJson(fileSystem, file as LocalFile, parsing);
  }
  throw new AppError(
    archive.listFiles(/\.(pbf|mvt)$/i).length > 0 ? 'layerHasVectorTiles' : 'layerArchiveUnknown',
    `none of the archive's ${archive.files.length} files has a supported format`,
  );
}

/** Merging several layers would turn roads or parcels into footprints, so they are refused. */
function assertSingleLayer(archive: LayerArchive, tileRootCount: number): void {
  if (archive.listFiles(/\.db3$/i).length > 0) {
    throw new AppError('layerIsProject', 'the archive holds a .db3 database');
  }
  const layerCount = tileRootCount + archive.listFiles(/\.(shp|geojsonl?)$/i).length;
  if (layerCount > 1) {
    throw new AppError('layerArchiveAmbiguous', `layerCount is ${layerCount}, expected 1`, {
      parameters: {actual: layerCount},
    });
  }
}
