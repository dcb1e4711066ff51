import {DUPLICATE_DISTANCE_M} from '@/constants/limits';
import type {Coordinate} from '@/types/geometry';
import type {RecordPosition} from '@/types/summary';
import {arePossibleDuplicates} from './duplicates';

/** Slightly below the radius that `getDistanceM` uses, so that no candidate is missed. */
const EARTH_RADIUS_M = 6_370_000;
const CELL_SIZE_M = 12;
/** A cell's key holds the low 10 bits of its index on each axis. */
const CELL_MASK = 0x3ff;
const RADIANS_PER_DEGREE = Math.PI / 180;

type CartesianPoint = Record<'x' | 'y' | 'z', number>;

/** Records with equal coordinates and footprint. Only the first is compared with others. */
interface IndexEntry {
  records: [RecordPosition, ...RecordPosition[]];
  point: CartesianPoint;
  isGrouped: boolean;
}

/** A grid in Earth-centred metres has no special case at the poles or the antimeridian. */
function toCartesianPoint({lat, lon}: Coordinate): CartesianPoint {
  const axisDistanceM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: axisDistanceM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function toCellIndex(metres: number): number {
  return Math.floor(metres / CELL_SIZE_M);
}

/**
 * Returns the keys of the entry's footprint and of each grid cell within `radiusM`. Distant cells
 * may share a key, which only adds candidates.
 */
function listBucketKeys({records, point}: IndexEntry, radiusM: number): number[] {
  const {footprintId} = records[0];
  const keys = footprintId === null ? [] : [-footprintId];
  for (let x = toCellIndex(point.x - radiusM); x * CELL_SIZE_M <= point.x + radiusM; x += 1) {
    for (let y = toCellIndex(point.y - radiusM); y * CELL_SIZE_M <= point.y + radiusM; y += 1) {
      for (let z = toCellIndex(point.z - radiusM); z * CELL_SIZE_M <= point.z + radiusM; z += 1) {
        keys.push(((x & CELL_MASK) << 20) | ((y & CELL_MASK) << 10) | (z & CELL_MASK));
      }
    }
  }
  return keys;
}

/** Finds the connected components of `arePossibleDuplicates` without comparing all pairs. */
export class DuplicateIndex {
  private readonly entries = new Map<string, IndexEntry>();
  private readonly buckets = new Map<number, IndexEntry[]>();

  addRecord(record: RecordPosition): void {
    const entryKey = `${record.lat} ${record.lon} ${record.footprintId}`;
    const existingEntry = this.entries.get(entryKey);
    if (existingEntry) {
      existingEntry.records.push(record);
      return;
    }
    const entry: IndexEntry = {
      records: [record],
      point: toCartesianPoint(record),
      isGrouped: false,
    };
    this.entries.set(entryKey, entry);
    for (const key of listBucketKeys(entry, 0)) {
      const bucket = this.buckets.get(key) ?? [];
      bucket.push(entry);
      this.buckets.set(key, bucket);
    }
  }

  /** Yields each record once. A record without duplicates is a group of one. */
  *extractGroups(): Generator<RecordPosition[]> {
    for (const firstEntry of this.entries.values()) {
      if (firstEntry.isGrouped) {
        continue;
      }
      firstEntry.isGrouped = true;
      const group = [firstEntry];
      // Breadth-first search: the loop also visits the entries that it appends.
      for (const entry of group) {
        this.appendDuplicates(entry, group);
      }
      yield group.flatMap(entry => entry.records);
    }
  }

  /** Grouped entries leave their buckets, so a dense bucket is scanned in full only once. */
  private appendDuplicates(entry: IndexEntry, group: IndexEntry[]): void {
    for (const key of listBucketKeys(entry, DUPLICATE_DISTANCE_M)) {
      const candidates = this.buckets.get(key)?.filter(candidate => !candidate.isGrouped);
      if (!candidates) {
        continue;
      }
      this.buckets.set(key, candidates);
      for (const candidate of candidates) {
        if (arePossibleDuplicates(entry.records[0], candidate.records[0])) {
          candidate.isGrouped = true;
          group.push(candidate);
        }
      }
    }
  }
}
