export type CommonErrorCode =
  | 'cancelled'
  | 'storageFull'
  | 'fileUnavailable'
  | 'databaseUnreadable'
  | 'databaseTooNew'
  | 'projectNotFound'
  | 'recordNotFound'
  | 'invalidRecord'
  | 'invalidName'
  | 'photoUnreadable'
  | 'photoMissing'
  | 'exportFailed';
