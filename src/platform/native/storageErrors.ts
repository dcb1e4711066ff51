import {getFSInfo} from '@dr.pogodin/react-native-fs';
import {BYTES_PER_MB} from '@/constants/limits';
import {AppError, getTechnicalMessage} from '@/domain/errors/AppError';

const STORAGE_FULL_MESSAGE = /ENOSPC|No space left on device|disk is full/;
/** NSFileWriteOutOfSpaceError, whose message is in the user's language. */
const IOS_STORAGE_FULL_CODE = 'NSCocoaErrorDomain:640';
/** File systems refuse writes before the reported free space reaches zero. */
const FREE_SPACE_MARGIN_BYTES = 20 * BYTES_PER_MB;

/** Rejects with `storageFull` unless `byteLength` and a margin fit on the disk. */
export async function assertFreeSpace(byteLength = 0, cause?: unknown): Promise<void> {
  const {freeSpace} = await getFSInfo();
  const requiredBytes = byteLength + FREE_SPACE_MARGIN_BYTES;
  if (freeSpace < requiredBytes) {
    throw new AppError(
      'storageFull',
      `freeSpace ${freeSpace} is below the required ${requiredBytes} bytes`,
      {cause},
    );
  }
}

/**
 * Rethrows the error of a failed write of `byteLength` bytes, as `storageFull` if the disk is full.
 * No library has a code for that, and some hide the cause: iOS `writeFile` always reports ENOENT.
 */
export async function rethrowWriteError(error: unknown, byteLength = 0): Promise<never> {
  const message = getTechnicalMessage(error);
  const nativeCode = typeof error === 'object' && error !== null && 'code' in error && error.code;
  if (nativeCode === IOS_STORAGE_FULL_CODE || STORAGE_FULL_MESSAGE.test(message)) {
    throw new AppError('storageFull', message, {cause: error});
  }
  await assertFreeSpace(byteLength, error);
  throw error;
}
