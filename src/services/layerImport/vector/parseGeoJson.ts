import {isJsonObject} from '@/domain/isJsonObject';
import {AppError} from '@/domain/errors/AppError';
import type {FileSystem} from '@/platform/fileSystem';
import type {LocalFile} from '@/services/files/readFile';
import type {LongOperation} from '@/types/progress';
import {createDamagedFileError} from '../importErrors';
import {parseCrsMember} from './parseCrsMember';
import {readVectorText} from './readVectorText';
import {getBatchSize, type VectorSource} from './VectorSource';

const BATCH_BYTES = 500_000;
/** Reprojecting a position takes much longer than validating it. */
const PROJECTED_BATCH_BYTES = 100_000;
const RECORD_SEPARATOR = '\x1e';
/** Never part of one JSON value: strings hold no line break, and list items need a comma. */
const VALUE_BOUNDARY = /\}[^\S\r\n]*[\r\n]\s*\{/g;
/** Python writes these for missing values. */
const NON_FINITE_NUMBER = /[:,[]\s*-?(NaN|Infinity)\s*[,\]}]/;

/** Reads a FeatureCollection, a Feature or a geometry, or a newline-delimited sequence of them. */
export async function parseGeoJson(
  fileSystem: FileSystem,
  file: LocalFile,
  operation: LongOperation,
): Promise<VectorSource> {
  const values = parseJsonValues(await readVectorText(fileSystem, file, 'utf-8', operation));
  const features = values.flatMap(listFeatures);
  const projection = await parseCrsMember(isJsonObject(values[0]) ? values[0].crs : undefined);
  return {
    featureCount: features.length,
    batchSize: getBatchSize(
      features.length,
      file.byteLength,
      projection ? PROJECTED_BATCH_BYTES : BATCH_BYTES,
    ),
    projection,
    readFeatures: (start, end) => features.slice(start, end),
  };
}

/** Examines only the first line break, to spare a single large value a scan of all its text. */
function isJsonSequence(text: string): boolean {
  const lineEnd = text.includes('\n') ? text.indexOf('\n') : text.indexOf('\r');
  return (
    text.startsWith(RECORD_SEPARATOR) ||
    (text
      .slice(0, lineEnd + 1)
      .trimEnd()
      .endsWith('}') &&
      text.slice(lineEnd).trimStart().startsWith('{'))
  );
}

function parseJsonValues(fileText: string): unknown[] {
  const text = fileText.trim();
  const json = isJsonSequence(text)
    ? `[${text.replaceAll(RECORD_SEPARATOR, '').replace(VALUE_BOUNDARY, '},{')}]`
    : text;
  try {
    return [JSON.parse(json)].flat();
  } catch (error) {
    const value = NON_FINITE_NUMBER.exec(json)?.[1];
    throw value
      ? new AppError('layerHasNonFiniteNumber', `JSON has the literal ${value}`, {
          parameters: {value},
          cause: error,
        })
      : createDamagedFileError('GeoJSON', error);
  }
}

function listFeatures(value: unknown): unknown[] {
  if (isJsonObject(value)) {
    if (value.type === 'FeatureCollection') {
      if (!Array.isArray(value.features)) {
        throw createDamagedFileError('GeoJSON', 'FeatureCollection.features is not an array');
      }
      return value.features;
    }
    if (value.type === 'Feature') {
      return [value];
    }
    if ('coordinates' in value || 'geometries' in value) {
      return [{geometry: value}];
    }
  }
  throw new AppError('layerFormatUnknown', 'the JSON value is not a GeoJSON object');
}
