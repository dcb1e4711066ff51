import {parseArgs} from 'node:util';
import {DEFAULT_EXPORT_OPTIONS} from '@/domain/defaultExportOptions';
import {exportProject} from '@/services/projectExport/exportProject';
import {createProject} from '@/services/projects';
import type {Coordinate} from '@/types/geometry';
import {DISTRICT_CENTER} from '../../sampleData/generateFootprints';
import {saveSampleRecord} from '../../sampleData/saveSampleRecord';
import type {CliEnvironment} from '../CliEnvironment';
import {copyToHost} from '../hostFiles';
import {readTestVectors} from '../readTestVectors';
import {UsageError} from '../UsageError';

/** The simulated device holds every file in memory, and its zip has at most 65,535 entries. */
const MAX_PHOTO_COUNT = 50_000;
const GRID_COLUMN_COUNT = 100;
const GRID_SPACING_DEGREES = 0.0002;

function getGridCoordinate(index: number): Coordinate {
  return {
    lat: DISTRICT_CENTER.lat + Math.floor(index / GRID_COLUMN_COUNT) * GRID_SPACING_DEGREES,
    lon: DISTRICT_CENTER.lon + (index % GRID_COLUMN_COUNT) * GRID_SPACING_DEGREES,
  };
}

function parseArguments(args: string[]): {
  vectorsPath: string;
  outputPath: string;
  totalPhotoCount: number;
} {
  const {positionals, values} = parseArgs({
    args,
    allowPositionals: true,
    options: {photos: {type: 'string', default: '0'}},
  });
  const [vectorsPath, outputPath] = positionals;
  if (!vectorsPath || !outputPath || positionals.length > 2 || !/^\d+$/.test(values.photos)) {
    throw new UsageError('Usage: export-project TEST_VECTORS_FILE OUTPUT.zip [--photos N]');
  }
  const totalPhotoCount = Number(values.photos);
  if (totalPhotoCount > MAX_PHOTO_COUNT) {
    throw new UsageError(`--photos is ${totalPhotoCount}. The limit is ${MAX_PHOTO_COUNT}.`);
  }
  return {vectorsPath, outputPath, totalPhotoCount};
}

export async function runExportProject(
  args: string[],
  environment: CliEnvironment,
): Promise<unknown> {
  const {vectorsPath, outputPath, totalPhotoCount} = parseArguments(args);
  const {context, simulator} = environment;
  const cases = readTestVectors(vectorsPath);
  if (cases.length === 0 && totalPhotoCount > 0) {
    throw new UsageError(`${vectorsPath} has no cases, so there is no record for the photos.`);
  }
  const project = await createProject(context, {name: 'Test vectors', surveyorLabel: 'Team A'});

  let remainingPhotoCount = totalPhotoCount;
  for (const [index, attributes] of cases.entries()) {
    const photoCount = Math.ceil(remainingPhotoCount / (cases.length - index));
    remainingPhotoCount -= photoCount;
    await saveSampleRecord(environment, project.id, {
      attributes,
      coordinate: getGridCoordinate(index),
      photoCaptions: Array<string>(photoCount).fill(''),
    });
  }

  const {archivePath, recordCount, photoCount} = await exportProject(context, project.id, {
    ...DEFAULT_EXPORT_OPTIONS,
    includesOpenQuake: true,
  });
  copyToHost(simulator, archivePath, outputPath);
  return {recordCount, photoCount};
}
