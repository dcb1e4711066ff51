import type {Position} from 'geojson';

const POLYGON_SHAPE_TYPE = 5;
const NAME_WIDTH = 20;
const FIELDS = [
  {name: 'name', type: 'C', width: NAME_WIDTH},
  {name: 'built', type: 'D', width: 8},
];

interface ShapeRecord {
  /** Null gives a record without a shape. */
  ring: Position[] | null;
  name?: string;
  /** YYYYMMDD */
  built?: string;
  isDeleted?: boolean;
}

function buildShapeRecord({ring}: ShapeRecord, index: number) {
  const contentLength = ring ? 48 + 16 * ring.length : 4;
  const bytes = Buffer.alloc(8 + contentLength);
  bytes.writeInt32BE(index + 1, 0);
  bytes.writeInt32BE(contentLength / 2, 4);
  if (ring) {
    bytes.writeInt32LE(POLYGON_SHAPE_TYPE, 8);
    bytes.writeInt32LE(1, 44);
    bytes.writeInt32LE(ring.length, 48);
    ring.flat().forEach((value, valueIndex) => bytes.writeDoubleLE(value, 56 + 8 * valueIndex));
  }
  return bytes;
}

function buildShp(records: ShapeRecord[]) {
  const bytes = Buffer.concat([Buffer.alloc(100), ...records.map(buildShapeRecord)]);
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(1000, 28);
  bytes.writeInt32LE(POLYGON_SHAPE_TYPE, 32);
  return bytes;
}

function buildDbf(records: ShapeRecord[], encoding: BufferEncoding) {
  const recordLength = FIELDS.reduce((total, field) => total + field.width, 1);
  const header = Buffer.alloc(32 * (FIELDS.length + 1) + 1);
  header[0] = 3;
  header.writeUInt32LE(records.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(recordLength, 10);
  FIELDS.forEach(({name, type, width}, index) => {
    const offset = 32 * (index + 1);
    header.write(name, offset);
    header.write(type, offset + 11);
    header[offset + 16] = width;
  });
  header.write('\r', header.length - 1);
  const rows = records.map(({name = '', built = '00000000', isDeleted}) => {
    const row = Buffer.alloc(recordLength, ' ');
    row.write(`${isDeleted ? '*' : ' '}${name}`, encoding);
    row.write(built, 1 + NAME_WIDTH);
    return row;
  });
  return Buffer.concat([header, ...rows]);
}

/** Returns the .shp and .dbf files of a polygon layer with the fields `name` and `built`. */
export function buildShapefile(records: ShapeRecord[], encoding: BufferEncoding = 'latin1') {
  return {shp: buildShp(records), dbf: buildDbf(records, encoding)};
}
