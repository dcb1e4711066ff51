import {setFavouriteUsedAt} from '@/database/favouriteRepository';
import {findFootprintAt} from '@/database/featureRepository';
import {listFootprintRecords} from '@/database/mapRecordRepository';
import {getProject, setProjectUpdatedAt} from '@/database/projectRepository';
import {
  findLastLocalRecord,
  getNextSequenceNumber,
  writeRecords,
} from '@/database/recordRepository';
import {AppError} from '@/domain/errors/AppError';
import {linkFootprint} from '@/domain/record/footprintLink';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Favourite, RecordLocation, SurveyRecord} from '@/types/record';
import type {Attributes} from '@/types/taxonomy';
import type {ServiceContext} from '../ServiceContext';
import {buildRecord} from './buildRecord';

export type AttributeSource = {kind: 'lastRecord'} | {kind: 'favourite'; favourite: Favourite};

interface QuickSurvey {
  projectId: string;
  source: AttributeSource;
  locations: readonly RecordLocation[];
}

/**
 * Creates a record with the source's taxonomy attributes at each location, in one transaction.
 * A location taken from a footprint is skipped if that footprint already has a record.
 */
export function saveQuickSurvey(
  {database}: ServiceContext,
  {projectId, source, locations}: QuickSurvey,
): Promise<SurveyRecord[]> {
  return database.runTransaction(async transaction => {
    const attributes = await getSourceAttributes(transaction, projectId, source);
    const emptyRecords = await buildLinkedRecords(transaction, projectId, locations);
    const records = emptyRecords.map(record => ({...record, attributes}));
    if (records.length > 0) {
      await writeRecords(transaction, records);
      await setProjectUpdatedAt(transaction, projectId, Date.now());
      if (source.kind === 'favourite') {
        await setFavouriteUsedAt(transaction, source.favourite.id, Date.now());
      }
    }
    return records;
  });
}

async function getSourceAttributes(
  transaction: SqlExecutor,
  projectId: string,
  source: AttributeSource,
): Promise<Attributes> {
  if (source.kind === 'favourite') {
    return source.favourite.attributes;
  }
  const lastRecord = await findLastLocalRecord(transaction, projectId);
  if (!lastRecord) {
    throw new AppError('recordNotFound', `projectId ${projectId} has no local record to repeat`);
  }
  return lastRecord.attributes;
}

async function buildLinkedRecords(
  transaction: SqlExecutor,
  projectId: string,
  locations: readonly RecordLocation[],
): Promise<SurveyRecord[]> {
  const project = await getProject(transaction, projectId);
  const firstSequenceNumber = await getNextSequenceNumber(transaction, projectId);
  const records: SurveyRecord[] = [];

  async function isSurveyed(footprintId: number): Promise<boolean> {
    const storedRecords = await listFootprintRecords(transaction, footprintId);
    return storedRecords.length > 0 || records.some(record => record.footprintId === footprintId);
  }

  for (const location of locations) {
    const footprint = await findFootprintAt(transaction, projectId, location);
    if (location.locationSource === 'footprint' && footprint && (await isSurveyed(footprint.id))) {
      continue;
    }
    const record = buildRecord(project, firstSequenceNumber + records.length, location);
    records.push(linkFootprint(record, footprint));
  }
  return records;
}
