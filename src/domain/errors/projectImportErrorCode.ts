export type ProjectImportErrorCode =
  | 'projectFileUnknown'
  | 'projectFileDamaged'
  | 'projectFormatTooNew'
  | 'projectSchemaObsolete'
  | 'projectArchiveUnsafe'
  | 'projectArchiveAmbiguous'
  | 'projectTooManyEntries';
