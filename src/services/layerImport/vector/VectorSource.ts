import type {Projection} from './projection';

const MAX_BATCH_SIZE = 2000;

/** A parsed file whose features are converted batch by batch. */
export interface VectorSource {
  /** Includes the features that will be skipped. */
  featureCount: number;
  batchSize: number;
  /** Null if the coordinates are longitude and latitude. */
  projection: Projection | null;
  /** Returns the features from index `start` up to `end`, as GeoJSON that is not yet validated. */
  readFeatures(start: number, end: number): unknown[];
}

/** Returns the number of average features that take `batchByteLength` bytes of the file. */
export function getBatchSize(
  featureCount: number,
  fileByteLength: number,
  batchByteLength: number,
): number {
  return Math.min(MAX_BATCH_SIZE, Math.ceil((featureCount * batchByteLength) / fileByteLength));
}
