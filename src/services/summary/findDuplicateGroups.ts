import {countRecords} from '@/database/recordListRepository';
import {listPositionsAfter} from '@/database/summaryRepository';
import {getGeometryBounds} from '@/domain/geometry/geometryBounds';
import {DuplicateIndex} from '@/domain/record/DuplicateIndex';
import type {LongOperation} from '@/types/progress';
import type {DuplicateGroup, RecordPosition} from '@/types/summary';
import {createStage, reportProgress} from '../progress';
import type {ServiceContext} from '../ServiceContext';

const BATCH_SIZE = 2000;

function compareRecords(first: RecordPosition, second: RecordPosition): number {
  return (
    first.sequenceNumber - second.sequenceNumber ||
    // On Android, each localeCompare is a native call.
    Number(first.surveyorLabel > second.surveyorLabel) -
      Number(first.surveyorLabel < second.surveyorLabel)
  );
}

function buildGroup(records: RecordPosition[]): DuplicateGroup {
  const coordinates = records.map(({lat, lon}) => [lon, lat]);
  const footprintIds = new Set(records.map(record => record.footprintId));
  return {
    records: records.sort(compareRecords),
    bounds: getGeometryBounds({type: 'MultiPoint', coordinates}),
    isOnOneFootprint: footprintIds.size === 1 && !footprintIds.has(null),
  };
}

function getFirstNumber({records}: DuplicateGroup): number {
  return records[0]?.sequenceNumber ?? 0;
}

/** Returns the groups of records that may describe one building, by their first sequence number. */
export async function findDuplicateGroups(
  {database}: ServiceContext,
  projectId: string,
  operation: LongOperation = {},
): Promise<DuplicateGroup[]> {
  const {totalCount} = await countRecords(database, projectId, {filter: {}, searchText: ''});
  const index = new DuplicateIndex();
  let lastId: string | null = null;
  for (let readCount = 0; readCount < totalCount; readCount += BATCH_SIZE) {
    await reportProgress(createStage(operation, 0, 0.5), readCount / totalCount);
    for (const record of await listPositionsAfter(database, projectId, lastId, BATCH_SIZE)) {
      index.addRecord(record);
      lastId = record.id;
    }
  }

  const groups: DuplicateGroup[] = [];
  let groupedCount = 0;
  let reportedCount = 0;
  for (const records of index.extractGroups()) {
    if (records.length > 1) {
      groups.push(buildGroup(records));
    }
    groupedCount += records.length;
    if (groupedCount - reportedCount >= BATCH_SIZE) {
      reportedCount = groupedCount;
      await reportProgress(createStage(operation, 0.5, 1), groupedCount / totalCount);
    }
  }
  return groups.sort((first, second) => getFirstNumber(first) - getFirstNumber(second));
}
