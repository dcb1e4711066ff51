import {Database} from '@/database/Database';
import {listPhotos} from '@/database/photoRepository';
import {findRecords} from '@/database/recordRepository';
import {groupByKey} from '@/domain/collections/groupByKey';
import {buildFullTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import type {LongOperation} from '@/types/progress';
import type {ExportManifest} from '@/types/projectExport';
import {reportProgress} from '../progress';
import type {ExportedRecord, ExportJob, RecordWriter} from './ExportJob';
import {createGemDatabaseWriter} from './gemDatabaseWriter';
import {buildGemProjectXml} from './gemProjectFile';
import {createGisWriter} from './gisWriter';
import {createOpenQuakeWriter} from './openQuakeWriter';

/** Returns the records in the order of `recordIds`. */
async function readBatch(
  {context, project}: ExportJob,
  recordIds: string[],
): Promise<ExportedRecord[]> {
  const records = await findRecords(context.database, project.id, recordIds);
  const photos = await listPhotos(context.database, project.id, recordIds);
  const recordsById = groupByKey(records, record => record.id);
  const photosByRecordId = groupByKey(photos, photo => photo.recordId);
  return recordIds
    .flatMap(id => recordsById.get(id) ?? [])
    .map(record => ({
      record,
      photos: photosByRecordId.get(record.id) ?? [],
      fullTaxonomyString: buildFullTaxonomyString(record.attributes),
    }));
}

async function runWriters(
  job: ExportJob,
  writers: RecordWriter[],
  operation: LongOperation,
): Promise<void> {
  for (const [batchIndex, recordIds] of job.recordIdBatches.entries()) {
    const batch = await readBatch(job, recordIds);
    for (const writer of writers) {
      await writer.appendRecords(batch);
    }
    await reportProgress(operation, (batchIndex + 1) / job.recordIdBatches.length);
  }
  for (const writer of writers) {
    await writer.finishOutput?.();
  }
}

/** Reads the records once and writes GEM's database, the GIS files and the exposure model. */
export async function writeRecordFiles(
  job: ExportJob,
  manifest: ExportManifest,
  operation: LongOperation,
): Promise<void> {
  const {fileSystem, sqlite} = job.context.platform;
  const basePath = `${job.outputDirectory}/${job.packageName}`;
  await fileSystem.writeText(`${basePath}.gemprj`, buildGemProjectXml(job));

  const writers = [await createGisWriter(job)];
  // OpenQuake rejects a model without assets.
  if (job.options.includesOpenQuake && job.summary.recordCount > 0) {
    writers.push(await createOpenQuakeWriter(job));
  }
  const gemDatabase = new Database(await sqlite.openWritableDatabase(`${basePath}.db3`));
  try {
    // iOS opens every database in WAL mode, which keeps data in a second file.
    await gemDatabase.execute('PRAGMA journal_mode = DELETE');
    await gemDatabase.runTransaction(async output => {
      const gemWriter = await createGemDatabaseWriter(output, job, manifest);
      await runWriters(job, [gemWriter, ...writers], operation);
    });
  } finally {
    await gemDatabase.close();
  }
}
