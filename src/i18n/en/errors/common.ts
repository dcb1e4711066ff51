import type {CommonErrorCode} from '@/domain/errors/commonErrorCode';

export const commonErrors: Record<CommonErrorCode, string> = {
  cancelled: 'Cancelled.',
  storageFull: 'Not enough storage space',
  fileUnavailable:
    'This file could not be opened. If it is in cloud storage, download it to this device first.',
  databaseUnreadable: 'The file that holds your projects could not be opened.',
  databaseTooNew: 'Your projects were saved by a newer version of Lintel.',
  projectNotFound: 'This project no longer exists.',
  recordNotFound: 'This record no longer exists.',
  invalidRecord: 'This record has a value that is not valid. Correct it and save again.',
  invalidName: 'This name is empty or too long.',
  photoUnreadable: 'This photo could not be read. Try another one.',
  photoMissing:
    'A photo of Building {{sequenceNumber}} ({{surveyorLabel}}) is no longer on this device. Delete it on that building’s Photos tab and export again.',
  exportFailed: 'The export could not be completed, so nothing was shared. Try again.',
};
