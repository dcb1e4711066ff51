import type {ProjectImportErrorCode} from '@/domain/errors/projectImportErrorCode';

export const projectImportErrors: Record<ProjectImportErrorCode, string> = {
  projectFileDamaged: 'Este archivo de proyecto está dañado.',
};
