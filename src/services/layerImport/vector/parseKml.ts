import {getBOMEncoding, isomorphicDecode} from '@exodus/bytes/encoding.js';
import {AppError} from '@/domain/errors/AppError';
import type {FileSystem} from '@/platform/fileSystem';
import {readFileHeader, type LocalFile} from '@/services/files/readFile';
import {createStage} from '@/services/progress';
import type {LongOperation} from '@/types/progress';
import {assertWithinLimit} from '../importErrors';
import {sumByteLengths} from '../LayerArchive';
import {parseEncodingLabel, readVectorText} from './readVectorText';
import {splitKml, type KmlElement} from './splitKml';
import {getBatchSize, type VectorSource} from './VectorSource';

const BATCH_BYTES = 40_000;
const DECLARATION_BYTES = 200;
/** Indentation and altitudes cannot make a feature within the size limit this long. */
const MAX_PLACEMARK_LENGTH = 4_000_000;

/** Reads the placemarks of a KML file, or of all documents of a KMZ. Links are never followed. */
export async function parseKml(
  fileSystem: FileSystem,
  files: readonly LocalFile[],
  operation: LongOperation,
): Promise<VectorSource> {
  const elementsByFile: KmlElement[][] = [];
  for (const [index, file] of files.entries()) {
    const stage = createStage(operation, index / files.length, (index + 1) / files.length);
    const encoding = getXmlEncoding(await readFileHeader(fileSystem, file, DECLARATION_BYTES));
    const text = await readVectorText(fileSystem, file, encoding, createStage(stage, 0, 0.5));
    elementsByFile.push(await splitKml(text, createStage(stage, 0.5, 1)));
  }
  const elements = elementsByFile.flat();
  const placemarks = elements.filter(element => element.name === 'Placemark');
  const schemas = listApplicableSchemas(elements);
  if (placemarks.length === 0) {
    assertNoUnreadContent(elements);
  }
  assertWithinLimit('featureCount', placemarks.length);
  placemarks.forEach(assertPlacemarkLength);

  const {convertPlacemarks} = await import('./convertPlacemarks');
  return {
    featureCount: placemarks.length,
    batchSize: getBatchSize(placemarks.length, sumByteLengths(files), BATCH_BYTES),
    projection: null,
    readFeatures: (start, end) => convertPlacemarks(placemarks.slice(start, end), schemas),
  };
}

function getXmlEncoding(header: Uint8Array): string {
  const label = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)/.exec(
    isomorphicDecode(header),
  )?.[1];
  // .NET declares UTF-16 in files that it saves as UTF-8. Real UTF-16 would not match the pattern.
  const declaredLabel = label === undefined || /^utf-16/i.test(label) ? 'utf-8' : label;
  return getBOMEncoding(header) ?? parseEncodingLabel(declaredLabel);
}

/**
 * Without a schema, data values stay text. togeojson merges several schemas by field name, and so
 * would lose the text of a field that is numeric in another. A schema is parsed with each batch.
 */
function listApplicableSchemas(elements: readonly KmlElement[]): KmlElement[] {
  const schemas = elements.filter(element => element.name === 'Schema');
  return schemas.filter(({start, end}) => schemas.length === 1 && end - start <= BATCH_BYTES);
}

function assertNoUnreadContent(elements: readonly KmlElement[]): void {
  if (elements.some(element => element.name === 'GroundOverlay')) {
    throw new AppError('layerHasOnlyOverlays', 'the KML has a GroundOverlay and no Placemark');
  }
  if (elements.some(element => element.name === 'NetworkLink')) {
    throw new AppError('layerHasOnlyLinks', 'the KML has a NetworkLink and no Placemark');
  }
}

function assertPlacemarkLength({start, end}: KmlElement, index: number): void {
  if (end - start > MAX_PLACEMARK_LENGTH) {
    assertWithinLimit('featureByteLength', end - start, {featureNumber: index + 1});
  }
}
