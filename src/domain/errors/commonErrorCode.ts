export type CommonErrorCode =
  | 'cancelled'
  | 'storageFull'
  | 'databaseUnreadable'
  | 'databaseTooNew'
  | 'projectNotFound'
  | 'recordNotFound'
  | 'invalidRecord'
  | 'invalidName'
  | 'photoUnreadable'
  | 'photoMissing'
  | 'exportFailed';
