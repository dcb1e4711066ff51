import type {FileSystem} from '@/platform/fileSystem';
import {createId} from '../createId';

/** SQLite opens a file read-only only under `documents`, and creates one only under `cache`. */
type TemporaryLocation = 'documents' | 'cache';

export function getTemporaryRoot(fileSystem: FileSystem, location: TemporaryLocation): string {
  const parent = location === 'cache' ? fileSystem.cacheDirectory : fileSystem.documentDirectory;
  return `${parent}/temporary`;
}

/** Creates an empty directory, which the next launch removes at the latest. */
export async function createTemporaryDirectory(
  fileSystem: FileSystem,
  location: TemporaryLocation,
): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem, location)}/${createId()}`;
  await fileSystem.makeDirectory(directory);
  return directory;
}

/** Runs `action` in a new directory and then removes it. A failed removal is left to the next launch. */
export async function runInTemporaryDirectory<Result>(
  fileSystem: FileSystem,
  location: TemporaryLocation,
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(fileSystem, location);
  try {
    return await action(directory);
  } finally {
    await Promise.allSettled([fileSystem.removePath(directory)]);
  }
}

export async function removeTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  await fileSystem.removePath(getTemporaryRoot(fileSystem, 'cache'));
  await fileSystem.removePath(getTemporaryRoot(fileSystem, 'documents'));
}
