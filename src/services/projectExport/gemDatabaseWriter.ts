import {listDeletions} from '@/database/exportRepository';
import {listRevokedDeletions} from '@/database/revokedDeletionRepository';
import {insertObjects, insertRows} from '@/database/sql';
import {toPortableRecord} from '@/domain/record/toPortableRecord';
import type {SqlExecutor} from '@/platform/sqlite';
import type {ExportManifest} from '@/types/projectExport';
import {buildDictionaries, listGemRules} from '../gemFormat/gemLookupRows';
import {
  buildGemMediaRow,
  buildGemProjectRow,
  buildGemRecordRows,
  type GemRow,
} from '../gemFormat/gemRows';
import {buildCreateTableSql, listFinalSchemaStatements} from '../gemFormat/gemSchema';
import {
  CONSEQUENCES,
  defineDictionaryTable,
  DIC_FIELDS,
  GED,
  GEM_OBJECT,
  GEM_PROJECT,
  GEM_RULES,
  MEDIA_DETAIL,
  SETTINGS,
  type GemTable,
} from '../gemFormat/gemTables';
import {LINTEL_FORMAT_VERSION, LINTEL_SCHEMA} from '../gemFormat/lintelTables';
import type {ExportedRecord, ExportJob, RecordWriter} from './ExportJob';

/** The version of GEM's desktop tool whose schema the export has. */
export const GEM_TOOL_VERSION = '1.2.5';

const CURRENT_STATUS = 'C';

function insertGemRows(
  output: SqlExecutor,
  table: GemTable,
  rows: readonly GemRow[],
): Promise<void> {
  // Most columns are NULL in a whole batch. Leaving them out fits more rows into a statement.
  const columns = table.columns
    .map(column => column.name)
    .filter(name => rows.some(row => (row[name] ?? null) !== null));
  const values = rows.map(row => columns.map(name => row[name] ?? null));
  return insertRows(output, {table: table.name, columns}, values);
}

async function createTables(output: SqlExecutor): Promise<void> {
  for (const [table, descriptions] of Object.entries(buildDictionaries())) {
    await output.execute(buildCreateTableSql(defineDictionaryTable(table)));
    const rows = Object.entries(descriptions).map(([code, description]) => ({
      CODE: code,
      DESCRIPTION: description,
      SHORT_DESCRIPTION: description,
      STATUS: CURRENT_STATUS,
    }));
    await insertObjects(output, {table}, rows);
  }
  const tables = [
    SETTINGS,
    DIC_FIELDS,
    GEM_RULES,
    GEM_PROJECT,
    GEM_OBJECT,
    GED,
    CONSEQUENCES,
    MEDIA_DETAIL,
  ];
  for (const statement of [...tables.map(buildCreateTableSql), ...LINTEL_SCHEMA]) {
    await output.execute(statement);
  }
  await insertObjects(output, {table: GEM_RULES.name}, listGemRules());
}

async function insertProjectRows(
  output: SqlExecutor,
  {context, project}: ExportJob,
  manifest: ExportManifest,
): Promise<void> {
  await insertGemRows(output, SETTINGS, [
    {KEY: 'CURRENT_USER', VALUE: project.surveyorLabel},
    {KEY: 'GEM_VERSION', VALUE: GEM_TOOL_VERSION},
  ]);
  await insertGemRows(output, GEM_PROJECT, [buildGemProjectRow(project)]);
  await insertObjects(output, {table: 'LINTEL_EXPORT'}, [
    {FORMAT_VERSION: LINTEL_FORMAT_VERSION, CONTENT: JSON.stringify(manifest)},
  ]);
  const deletionsByTable = {
    LINTEL_DELETION: await listDeletions(context.database, project.id),
    LINTEL_REVOKED_DELETION: await listRevokedDeletions(context.database, project.id),
  };
  for (const [table, deletions] of Object.entries(deletionsByTable)) {
    await insertObjects(
      output,
      {table, onConflict: 'REPLACE'},
      deletions.map(({kind, id, deletedAt}) => ({KIND: kind, UID: id, DELETED_AT: deletedAt})),
    );
  }
}

async function insertRecordRows(
  output: SqlExecutor,
  {project}: ExportJob,
  batch: readonly ExportedRecord[],
): Promise<void> {
  const rows = batch.map(({record, fullTaxonomyString}) => {
    const gem = buildGemRecordRows(record, project.gemProjectId);
    const lintel = {
      OBJ_UID: record.id,
      TAXONOMY: record.taxonomyString || null,
      TAXONOMY_FULL: fullTaxonomyString,
      STATUS: record.status,
      GEM_DATE: gem.GEM_OBJECT.DATE_MADE ?? null,
      CONTENT: JSON.stringify(toPortableRecord(record)),
    };
    return {gem, lintel};
  });
  await insertGemRows(
    output,
    GEM_OBJECT,
    rows.map(({gem}) => gem.GEM_OBJECT),
  );
  await insertGemRows(
    output,
    GED,
    rows.map(({gem}) => gem.GED),
  );
  await insertGemRows(
    output,
    CONSEQUENCES,
    rows.map(({gem}) => gem.CONSEQUENCES),
  );
  await insertObjects(
    output,
    {table: 'LINTEL_RECORD'},
    rows.map(({lintel}) => lintel),
  );
}

async function insertPhotoRows(
  output: SqlExecutor,
  {options}: ExportJob,
  batch: readonly ExportedRecord[],
): Promise<void> {
  const lintelRows = batch
    .flatMap(({photos}) => photos)
    .map(photo => ({
      MEDIA_UID: photo.id,
      OBJ_UID: photo.recordId,
      CAPTION: photo.caption || null,
      TAKEN_AT: photo.takenAt,
      UPDATED_AT: photo.updatedAt,
      WIDTH: photo.width,
      HEIGHT: photo.height,
    }));
  await insertObjects(output, {table: 'LINTEL_PHOTO'}, lintelRows);

  // In a desktop merge, a row without its file would replace the row of an earlier export.
  if (options.includesPhotos) {
    const mediaRows = batch.flatMap(({record, photos}) =>
      photos.map(photo => buildGemMediaRow(photo, record)),
    );
    await insertGemRows(output, MEDIA_DETAIL, mediaRows);
  }
}

/** Writes GEM's survey database, with the extra tables, to the empty database `output`. */
export async function createGemDatabaseWriter(
  output: SqlExecutor,
  job: ExportJob,
  manifest: ExportManifest,
): Promise<RecordWriter> {
  await createTables(output);
  await insertProjectRows(output, job, manifest);
  return {
    async appendRecords(batch) {
      await insertRecordRows(output, job, batch);
      await insertPhotoRows(output, job, batch);
    },
    async finishOutput() {
      for (const statement of listFinalSchemaStatements()) {
        await output.execute(statement);
      }
    },
  };
}
