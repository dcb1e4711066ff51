import {createDamagedFileError} from '../importErrors';

const SHP_FILE_CODE = 9994;
const SHP_HEADER_BYTES = 100;
const SHP_FILE_LENGTH_OFFSET = 24;
const SHP_RECORD_HEADER_BYTES = 8;
/** A .shp file counts lengths in 16-bit words. */
const BYTES_PER_WORD = 2;

const DBF_RECORD_COUNT_OFFSET = 4;
const DBF_HEADER_LENGTH_OFFSET = 8;
const DBF_RECORD_LENGTH_OFFSET = 10;
const DBF_DELETION_FLAG = 0x2a;

/** A .shp or .dbf file. shpjs parses only whole files, so each batch is given a file of its own. */
export interface RecordFile {
  bytes: Uint8Array;
  /** The start of each record, then the end of the last one. */
  offsets: number[];
}

function getView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getRecordCount({offsets}: RecordFile): number {
  return offsets.length - 1;
}

/** Throws for a truncated file, of which shpjs would silently return the first part. */
export function indexShpRecords(bytes: Uint8Array): RecordFile {
  const view = getView(bytes);
  const declaredLength = view.getUint32(SHP_FILE_LENGTH_OFFSET) * BYTES_PER_WORD;
  let offset = SHP_HEADER_BYTES;
  const offsets = [offset];
  while (offset + SHP_RECORD_HEADER_BYTES <= Math.min(declaredLength, bytes.length)) {
    offset += SHP_RECORD_HEADER_BYTES + view.getUint32(offset + 4) * BYTES_PER_WORD;
    offsets.push(offset);
  }
  if (view.getUint32(0) !== SHP_FILE_CODE || offset !== declaredLength || offset > bytes.length) {
    throw createDamagedFileError(
      'Shapefile',
      `.shp records end at ${offset}, with declaredLength ${declaredLength} and byteLength ${bytes.length}`,
    );
  }
  return {bytes, offsets};
}

export function indexDbfRecords(bytes: Uint8Array, expectedCount: number): RecordFile {
  const view = getView(bytes);
  const recordCount = view.getUint32(DBF_RECORD_COUNT_OFFSET, true);
  const headerLength = view.getUint16(DBF_HEADER_LENGTH_OFFSET, true);
  const recordLength = view.getUint16(DBF_RECORD_LENGTH_OFFSET, true);
  if (recordCount !== expectedCount || headerLength + recordCount * recordLength > bytes.length) {
    throw createDamagedFileError(
      'Shapefile',
      `.dbf has recordCount ${recordCount} in ${bytes.length} bytes, expected ${expectedCount} records`,
    );
  }
  const offsets = Array.from(
    {length: recordCount + 1},
    (_, index) => headerLength + index * recordLength,
  );
  return {bytes, offsets};
}

/** Editors flag a deleted row and keep its shape until the file is repacked. */
export function isDbfRecordDeleted({bytes, offsets}: RecordFile, index: number): boolean {
  return bytes[offsets[index] as number] === DBF_DELETION_FLAG;
}

/** Returns the file's header followed by the records at `indexes`. */
export function buildPartialFile(
  {bytes, offsets}: RecordFile,
  indexes: readonly number[],
): Uint8Array {
  const parts = [bytes.subarray(0, offsets[0])].concat(
    indexes.map(index => bytes.subarray(offsets[index], offsets[index + 1])),
  );
  const output = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let position = 0;
  for (const part of parts) {
    output.set(part, position);
    position += part.length;
  }
  return output;
}

export function buildPartialDbf(file: RecordFile, indexes: readonly number[]): Uint8Array {
  const bytes = buildPartialFile(file, indexes);
  getView(bytes).setUint32(DBF_RECORD_COUNT_OFFSET, indexes.length, true);
  return bytes;
}
