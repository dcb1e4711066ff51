import {Mutex} from 'async-mutex';
import {BEST_SPEED, cancel, listContents, subscribe, unzip, zip} from 'react-native-zip-archive';
import {AppError} from '@/domain/errors/AppError';
import type {ZipArchive, ZipOptions} from '../zipArchive';
import {fileSystem} from './fileSystem';
import {assertFreeSpace, rethrowWriteError} from './storageErrors';

const MIN_PROGRESS_STEP = 0.01;

/** The library has one progress event and one cancel flag, which each new call clears. */
const operationMutex = new Mutex();

function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The signal of the zip operation was aborted');
  }
}

function watchProgress(onProgress: ZipOptions['onProgress']): () => void {
  let reportedFraction = 0;
  // Extraction emits an event for every entry, and a failure emits 0 again.
  const subscription = subscribe(({progress}) => {
    if (reportedFraction < 1 && progress >= Math.min(1, reportedFraction + MIN_PROGRESS_STEP)) {
      reportedFraction = progress;
      onProgress?.(progress);
    }
  });
  return () => subscription.remove();
}

function runOperation(
  startOperation: () => Promise<unknown>,
  {onProgress, signal}: ZipOptions,
): Promise<void> {
  return operationMutex.runExclusive(async () => {
    throwIfCancelled(signal);
    const stopWatchingProgress = watchProgress(onProgress);
    // The library's own `signal` option rejects while the native thread is still writing.
    signal?.addEventListener('abort', cancel);
    try {
      await startOperation();
    } catch (error) {
      throwIfCancelled(signal);
      await rethrowWriteError(error);
    } finally {
      signal?.removeEventListener('abort', cancel);
      stopWatchingProgress();
    }
    throwIfCancelled(signal);
  });
}

export const zipArchive: ZipArchive = {
  async listEntries(archivePath) {
    const entries = await operationMutex.runExclusive(() => listContents(archivePath));
    return entries.map(({path, isDirectory, size, compressedSize}) => ({
      path,
      isDirectory,
      byteLength: size,
      compressedByteLength: compressedSize,
    }));
  },

  async extractArchive(archivePath, outputDirectory, {entryPaths, ...options} = {}) {
    // The library rejects an empty selection.
    if (entryPaths?.length === 0) {
      return;
    }
    await runOperation(() => unzip(archivePath, outputDirectory, {entries: entryPaths}), options);
    // iOS ignores `fclose` errors, so a full disk can truncate small files without a rejection.
    await assertFreeSpace();
  },

  async createArchive(inputDirectory, archivePath, options = {}) {
    // Android appends to an existing archive.
    await fileSystem.removePath(archivePath);
    await runOperation(() => zip(inputDirectory, archivePath, BEST_SPEED), options);
  },
};
