import type {ProjectImportErrorCode} from '@/domain/errors/projectImportErrorCode';

export const projectImportErrors: Record<ProjectImportErrorCode, string> = {
  projectFileDamaged: 'This project file is damaged.',
};
