import {MIN_EDIT_INTERVAL_MS} from '@/domain/record/markEdited';
import {splitIntoBatches} from '@/domain/collections/splitIntoBatches';
import {reportProgress} from '@/services/progress';
import type {LongOperation} from '@/types/progress';
import type {IncomingRecord, SourceSurvey} from '@/types/projectImport';
import type {Tombstone} from '@/types/record';
import {BuildingRowReader, type ChildTable} from './BuildingRowReader';
import type {MediaFiles} from './MediaFiles';
import {parseExactRecord} from './parseRecord';
import {readSurveyHeader, type SurveyHeader} from './readSurveyHeader';
import {deletionRowSchema} from './schemas';
import {PAGE_SIZE, type SourceDatabase} from './SourceDatabase';
import {SurveyBuilder} from './SurveyBuilder';

const GEM_CHILD_TABLES: ChildTable[] = ['GED', 'CONSEQUENCES', 'MEDIA_DETAIL'];

interface SurveyInput {
  database: SourceDatabase;
  media: MediaFiles;
  fileName: string;
  /** Receives each valid record once, in batches. */
  handleRecords: (records: IncomingRecord[]) => Promise<void>;
}

/** Reads a database that Lintel or one of GEM's tools wrote, or that both wrote in turn. */
export async function readSurvey(
  {database, media, fileName, handleRecords}: SurveyInput,
  operation: LongOperation,
): Promise<SourceSurvey> {
  const header = await readSurveyHeader(database, fileName, operation);
  const rowReader = await BuildingRowReader.create(database, operation);
  const builder = new SurveyBuilder(header, media);

  await database.scanTable({table: 'GEM_OBJECT'}, operation, async (objectRows, pageStage) => {
    const records: IncomingRecord[] = [];
    for (const [index, building] of (await rowReader.joinChildRows(objectRows)).entries()) {
      const record = await builder.addBuilding(building, operation);
      if (record) {
        records.push(record);
      }
      // Converting the photos of one page can take minutes.
      if (building.MEDIA_DETAIL.length > 0) {
        pageStage.onProgress?.(index / objectRows.length);
      }
    }
    await handleRecords(records);
  });

  for (const table of GEM_CHILD_TABLES) {
    builder.addNotices(
      rowReader
        .listOrphanObjectIds(table)
        .map(value => ({reason: 'unusedRow', column: table, value})),
    );
  }
  const deletions = [
    ...(await readDeletions(database, 'LINTEL_DELETION', operation)),
    ...(await listDesktopDeletions(rowReader, header, operation)),
  ];
  return builder.buildSurvey(
    deletions,
    await readDeletions(database, 'LINTEL_REVOKED_DELETION', operation),
  );
}

async function readDeletions(
  database: SourceDatabase,
  table: string,
  operation: LongOperation,
): Promise<Tombstone[]> {
  return (await database.listRows(table, operation)).map(row => deletionRowSchema.parse(row));
}

/** GEM's desktop tool deletes a building's rows, but leaves its extra row and records no time. */
async function listDesktopDeletions(
  rowReader: BuildingRowReader,
  header: SurveyHeader,
  operation: LongOperation,
): Promise<Tombstone[]> {
  const deletions: Tombstone[] = [];
  for (const objectIds of splitIntoBatches(
    rowReader.listOrphanObjectIds('LINTEL_RECORD'),
    PAGE_SIZE,
  )) {
    for (const row of await rowReader.takeRows('LINTEL_RECORD', objectIds)) {
      const record = parseExactRecord(row, header);
      if (record) {
        deletions.push({
          kind: 'record',
          id: record.id,
          deletedAt: record.updatedAt + MIN_EDIT_INTERVAL_MS,
        });
      }
    }
    await reportProgress(operation, 1);
  }
  return deletions;
}
