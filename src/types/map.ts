import type {LineString, Point, Polygon} from 'geojson';
import type {BoundingBox, Coordinate} from './geometry';
import type {VectorLayer} from './layer';
import type {RecordStatus, StoredRecord} from './record';

/** What a map is asked to show. */
export type MapTarget = {coordinate: Coordinate} | {bounds: BoundingBox};

/** A point that an embedded map marks and keeps in view. */
export interface MapHighlight {
  coordinate: Coordinate;
  /** The accessibility label of the marker. */
  label: string;
  /** The record whose own marker the highlight replaces. */
  recordId?: string;
}

/** One point, line or polygon of a feature. Each is one native view. */
export interface FeaturePart {
  featureId: number;
  partIndex: number;
  layer: VectorLayer;
  geometry: Point | LineString | Polygon;
  /** Null if no record is linked. A footprint with several records is a draft if any of them is. */
  status: RecordStatus | null;
  /** Set if `status` comes from a record inside this part that is linked to another layer. */
  overlappingFootprintId?: number;
}

export type MapRecord = Pick<
  StoredRecord,
  | 'id'
  | 'sequenceNumber'
  | 'surveyorLabel'
  | 'lat'
  | 'lon'
  | 'footprintId'
  | 'status'
  | 'taxonomyString'
>;

/** The records that share one marker. */
export interface RecordCluster {
  recordCount: number;
  draftCount: number;
  /** The mean position of the records. */
  coordinate: Coordinate;
  bounds: BoundingBox;
  /** Identifies the cluster, and is its only record if `recordCount` is 1. */
  firstRecord: Pick<MapRecord, 'id' | 'sequenceNumber' | 'surveyorLabel'>;
}

export interface ViewportFeatures {
  /** In drawing order: zones precede footprints. */
  parts: FeaturePart[];
  /** True if the viewport holds more features than the map draws. */
  isTruncated: boolean;
}

export interface MapContent extends ViewportFeatures {
  clusters: RecordCluster[];
}

/** A tap on the map, with the cluster or the feature that it hit, if any. */
export interface MapPress {
  coordinate: Coordinate;
  cluster?: RecordCluster;
  part?: FeaturePart;
}
