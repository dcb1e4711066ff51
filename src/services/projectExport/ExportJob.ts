import type {Project} from '@/types/project';
import type {ExportOptions, ExportSummary} from '@/types/projectExport';
import type {Photo, StoredRecord} from '@/types/record';
import type {ServiceContext} from '../ServiceContext';

/** What every file of one export is written from. */
export interface ExportJob {
  context: ServiceContext;
  project: Project;
  options: ExportOptions;
  summary: ExportSummary;
  /** The ids of the exported records, in batches that bound the memory in use. */
  recordIdBatches: string[][];
  /** The directory whose contents become the zip. */
  outputDirectory: string;
  /** The base name of the database and its companion files. */
  packageName: string;
}

export interface ExportedRecord {
  record: StoredRecord;
  photos: Photo[];
  fullTaxonomyString: string;
}

/** Writes one output format. It receives each record once, in batches. */
export interface RecordWriter {
  appendRecords(batch: readonly ExportedRecord[]): Promise<void>;
  finishOutput?(): Promise<void>;
}
