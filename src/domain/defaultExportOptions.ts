import type {ExportOptions} from '@/types/projectExport';

/** A complete backup of the survey. */
export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  dayRange: {firstDay: null, lastDay: null},
  includesPhotos: true,
  includesSetup: false,
  includesOpenQuake: false,
};
