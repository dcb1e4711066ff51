import {legacyHookDecode, TextDecoder} from '@exodus/bytes/encoding.js';
import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import type {FileSystem} from '@/platform/fileSystem';
import type {ZipEntry} from '@/platform/zipArchive';
import {readFileBytes, readFileHeader, type LocalFile} from '@/services/files/readFile';
import {createStage} from '@/services/progress';
import type {FeatureProperties} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import {throwAsDamagedFile} from '../importErrors';
import {createProjection, type Projection} from './projection';
import {parseEncodingLabel} from './readVectorText';
import {
  buildPartialDbf,
  buildPartialFile,
  getRecordCount,
  indexDbfRecords,
  indexShpRecords,
  isDbfRecordDeleted,
  type RecordFile,
} from './shapefileRecords';
import {getBatchSize, type VectorSource} from './VectorSource';

const BATCH_BYTES = 60_000;
const MAX_TEXT_PART_BYTES = 16_384;
/** The date that shpjs makes of the zeros with which GDAL writes a null date. */
const NULL_DATE = '1899-11-30';

/** Windows code pages whose number is not part of their encoding label. */
const ENCODINGS_BY_CODE_PAGE: Record<string, string> = {
  '866': 'ibm866',
  '932': 'shift_jis',
  '936': 'gbk',
  '949': 'euc-kr',
  '950': 'big5',
  '28591': 'iso-8859-1',
  '65001': 'utf-8',
};

interface Shapefile {
  shp: RecordFile;
  dbf: RecordFile | null;
  /** The records that are not flagged as deleted. */
  indexes: number[];
}

export function listShapefileParts(entries: readonly ZipEntry[], shapeEntry: ZipEntry): ZipEntry[] {
  const stem = shapeEntry.path.toLowerCase().replace(/shp$/, '');
  const partPaths = ['shp', 'dbf', 'prj', 'cpg'].map(extension => stem + extension);
  return entries.filter(entry => partPaths.includes(entry.path.toLowerCase()));
}

/** `files` are the extracted entries of `listShapefileParts`. */
export async function parseShapefile(
  fileSystem: FileSystem,
  files: readonly LocalFile[],
  operation: LongOperation,
): Promise<VectorSource> {
  const findPart = (extension: string): LocalFile | undefined =>
    files.find(file => file.path.toLowerCase().endsWith(extension));
  const projection = await parsePrj(await readTextPart(fileSystem, findPart('.prj')));
  const encoding = parseCpg(await readTextPart(fileSystem, findPart('.cpg')));
  const shpBytes = await readBinaryPart(
    fileSystem,
    findPart('.shp'),
    createStage(operation, 0, 0.5),
  );
  const dbfBytes = await readBinaryPart(
    fileSystem,
    findPart('.dbf'),
    createStage(operation, 0.5, 1),
  );
  const {shp, dbf, indexes} = indexShapefile(shpBytes, dbfBytes);
  const {parseShp, parseDbf} = await loadShpjs();

  return {
    featureCount: indexes.length,
    batchSize: getBatchSize(indexes.length, shpBytes.length + dbfBytes.length, BATCH_BYTES),
    projection,
    readFeatures(start, end) {
      const batch = indexes.slice(start, end);
      try {
        const rows = dbf ? parseDbf(buildPartialDbf(dbf, batch), encoding) : [];
        return parseShp(buildPartialFile(shp, batch)).map((geometry, index) => ({
          geometry,
          properties: formatDates(rows[index] ?? {}),
        }));
      } catch (error) {
        return throwAsDamagedFile('Shapefile', error);
      }
    },
  };
}

/** shpjs needs a global TextDecoder, which Hermes lacks, from the moment that it loads. */
function loadShpjs(): Promise<typeof import('shpjs')> {
  (globalThis as {TextDecoder?: unknown}).TextDecoder ??= TextDecoder;
  return import('shpjs');
}

async function readTextPart(fileSystem: FileSystem, file: LocalFile | undefined): Promise<string> {
  return file
    ? legacyHookDecode(await readFileHeader(fileSystem, file, MAX_TEXT_PART_BYTES), 'utf-8').trim()
    : '';
}

async function readBinaryPart(
  fileSystem: FileSystem,
  file: LocalFile | undefined,
  operation: LongOperation,
): Promise<Uint8Array> {
  return file ? readFileBytes(fileSystem, file, operation) : new Uint8Array();
}

function indexShapefile(shpBytes: Uint8Array, dbfBytes: Uint8Array): Shapefile {
  try {
    const shp = indexShpRecords(shpBytes);
    const dbf = dbfBytes.length > 0 ? indexDbfRecords(dbfBytes, getRecordCount(shp)) : null;
    const indexes = Array.from({length: getRecordCount(shp)}, (_, index) => index);
    return {shp, dbf, indexes: indexes.filter(index => !dbf || !isDbfRecordDeleted(dbf, index))};
  } catch (error) {
    return throwAsDamagedFile('Shapefile', error);
  }
}

/** shpjs is not given the .prj, because it silently ignores one that it cannot read. */
async function parsePrj(wkt: string): Promise<Projection | null> {
  if (wkt === '' || /^GEOGCS\["(GCS_WGS_1984|WGS 84)"/.test(wkt)) {
    return null;
  }
  return createProjection(/"([^"]+)"/.exec(wkt)?.[1] ?? wkt, wkt);
}

/** A .cpg holds a label ("UTF-8") or a code page ("1252", "ANSI 1252", "88591"). */
function parseCpg(cpg: string): string {
  const codePage = /^(?:ANSI |CP)?(\d[\d-]*)$/i.exec(cpg || '1252')?.[1];
  if (codePage === undefined) {
    return parseEncodingLabel(cpg.slice(0, 40));
  }
  const isoPart = /^8859-?(\d+)$/.exec(codePage)?.[1];
  return parseEncodingLabel(
    isoPart ? `iso-8859-${isoPart}` : (ENCODINGS_BY_CODE_PAGE[codePage] ?? `windows-${codePage}`),
  );
}

/** shpjs returns local midnight, which JSON would write as a UTC time, possibly of the day before. */
function formatDates(row: FeatureProperties): FeatureProperties {
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      value instanceof Date ? formatDate(value) : value,
    ]),
  );
}

function formatDate(date: Date): string | null {
  const text = isValid(date) ? lightFormat(date, 'yyyy-MM-dd') : NULL_DATE;
  return text === NULL_DATE ? null : text;
}
