import type {Coordinate} from './geometry';
import type {RasterLayer, VectorLayer} from './layer';
import type {PortableRecord} from './projectExport';
import type {Damage, Exposure, Favourite, Photo, SurveyRecord, Tombstone} from './record';
import type {AttributeValue, FieldKey} from './taxonomy';

export type RecordLabel = Pick<SurveyRecord, 'sequenceNumber' | 'surveyorLabel'>;

export type CaptionVersion = Pick<Photo, 'id' | 'caption' | 'updatedAt'>;

export interface IncomingPhotoFile extends Pick<Photo, 'width' | 'height' | 'byteLength'> {
  /** The absolute path of a JPEG in the import's temporary directory. */
  sourcePath: string;
}

export interface IncomingPhoto extends Pick<Photo, 'id' | 'caption' | 'takenAt' | 'updatedAt'> {
  /** Null if the import has only the caption. */
  file: IncomingPhotoFile | null;
}

export interface IncomingRecord {
  record: PortableRecord;
  photos: IncomingPhoto[];
  /**
   * `lintel` is exactly what Lintel exported, and `desktopEdit` is that with edits from GEM's
   * desktop tool. `gemColumns` lacks whatever GEM's tables cannot hold.
   */
  origin: 'lintel' | 'desktopEdit' | 'gemColumns';
}

/** In order of importance. */
export const NOTICE_REASONS = [
  'layerMissing',
  'recordSkipped',
  'extraDataInvalid',
  'dropped',
  'adjusted',
  'mediaUnreadable',
  'mediaMissing',
  'unusedRow',
  'projectCombined',
  'copiedFromInjured',
  'retained',
] as const;

/** A value of the imported file that has no equivalent in Lintel. */
export interface ValueNotice {
  reason: (typeof NOTICE_REASONS)[number];
  /** The name of a column or a table in the file. */
  column: string;
  value: string | number;
  /** What replaces an `adjusted` value. */
  importedValue?: string | number;
  fieldKey?: FieldKey;
}

export interface ImportNotice extends ValueNotice {
  record?: RecordLabel;
}

type PackagedLayerKey = 'id' | 'originId' | 'kind' | 'name' | 'bbox' | 'skippedCount';

/** What a package says about a layer. Everything else is read from the layer's file. */
export type PackagedLayer =
  | Pick<VectorLayer, PackagedLayerKey | 'role' | 'color' | 'isVisible' | 'featureCount'>
  | Pick<RasterLayer, PackagedLayerKey | 'tileCount'>;

/** What an imported file holds besides its records. */
export interface SourceSurvey {
  name: string;
  surveyorLabel: string;
  /** Every PROJ_UID of the file. A new project takes the first. */
  gemProjectIds: string[];
  createdAt: number | null;
  /** Null unless Lintel wrote the file. */
  exportedAt: number | null;
  activeBaseLayerId: string | null;
  layers: PackagedLayer[];
  favourites: Favourite[];
  deletions: Tombstone[];
  revokedDeletions: Tombstone[];
  recordCount: number;
  photoCount: number;
  notices: ImportNotice[];
}

export type DetailKey = Exclude<keyof Exposure | keyof Damage | 'comment', 'isPlanAreaTyped'>;

export type MergeSide = 'local' | 'incoming';

type DifferenceOf<Kind, Key, Value> = {kind: Kind; key: Key} & Record<MergeSide, Value>;

export type ValueDifference =
  | DifferenceOf<'location', 'location', Coordinate>
  | DifferenceOf<'surveyor', 'surveyor', string>
  | DifferenceOf<'attribute', FieldKey, AttributeValue | undefined>
  | DifferenceOf<'detail', DetailKey, string | number | null>
  /** The key is the GEM column. */
  | DifferenceOf<'gemValue', string, string | number | null>
  /** The key is the photo id. */
  | DifferenceOf<'caption', string, string>;

export type DeletionChoice = 'keep' | 'delete';

export type MergeChoice = MergeSide | DeletionChoice;

/** By `ReviewItem.key`. An absent item takes its `defaultChoice`. */
export type MergeChoices = ReadonlyMap<string, MergeChoice>;

export interface DifferenceItem {
  kind: 'difference';
  key: string;
  record: RecordLabel;
  defaultChoice: MergeSide;
  updatedAt: Record<MergeSide, number>;
  differences: ValueDifference[];
}

export interface DeletionItem {
  kind: 'deletion';
  key: string;
  record: RecordLabel;
  defaultChoice: DeletionChoice;
  deletedOn: MergeSide;
  deletedAt: number;
  /** The time of an edit or an Undo that followed the deletion, and that deleting would discard. */
  laterEditAt: number | null;
  /** The record's taxonomy string, or the photo's caption. */
  description: string;
  /** Null if the whole record is deleted. */
  photo: Pick<Photo, 'filePath'> | Pick<IncomingPhotoFile, 'sourcePath'> | null;
}

export type ReviewItem = DifferenceItem | DeletionItem;

export const RECORD_OUTCOMES = ['new', 'updated', 'unchanged', 'older'] as const;

export type RecordOutcome = (typeof RECORD_OUTCOMES)[number];

/** What an import would do by default. */
export interface ImportPlan {
  /** A record that is deleted on either side is in `deletions` instead. */
  counts: Record<RecordOutcome, number>;
  differences: DifferenceItem[];
  deletions: DeletionItem[];
  newPhotoCount: number;
  newLayerCount: number;
  newFavouriteCount: number;
}
