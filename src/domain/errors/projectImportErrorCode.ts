export type ProjectImportErrorCode = 'projectFileDamaged';
