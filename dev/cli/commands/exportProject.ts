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

const GRID_COLUMN_COUNT = 100;
const GRID_SPACING_DEGREES = 0.0002;

function getGridCoordinate(index: number): Coordinate {
  return {
    lat: DISTRICT_CENTER.lat + Math.floor(index / GRID_COLUMN_COUNT) * GRID_SPACING_DEGREES,
    lon: DISTRICT_CENTER.lon + (index % GRID_COLUMN_COUNT) * GRID_SPACING_DEGREES,
  };
}

export async function runExportProject(
  [vectorsPath, outputPath, flag = '--photos', photoCountText = '0']: string[],
  environment: CliEnvironment,
): Promise<unknown> {
  if (!vectorsPath || !outputPath || flag !== '--photos' || !/^\d+$/.test(photoCountText)) {
    throw new UsageError('Usage: export-project TEST_VECTORS_FILE OUTPUT.zip [--photos N]');
  }
  const {context, simulator} = environment;
  const cases = readTestVectors(vectorsPath);
  const project = await createProject(context, {name: 'Test vectors', surveyorLabel: 'Team A'});

  let remainingPhotoCount = Number(photoCountText);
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
