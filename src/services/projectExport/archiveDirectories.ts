import {millisecondsInHour} from 'date-fns/constants';
import type {FileSystem} from '@/platform/fileSystem';
import {createId} from '../createId';
import {getTemporaryRoot} from '../files/temporaryFiles';

/** The app that receives a shared archive may read it long after the share sheet has closed. */
const RETENTION_MS = millisecondsInHour;

function getArchiveRoot(fileSystem: FileSystem): string {
  return `${getTemporaryRoot(fileSystem, 'cache')}/archives`;
}

/** The name of the directory starts with its creation time. */
export async function createArchiveDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getArchiveRoot(fileSystem)}/${Date.now()}_${createId()}`;
  await fileSystem.makeDirectory(directory);
  return directory;
}

/** Removes the archives older than RETENTION_MS, or all of them if `requiredBytes` are not free. */
export async function removeEarlierArchives(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const root = getArchiveRoot(fileSystem);
  if (!(await fileSystem.pathExists(root))) {
    return;
  }
  const needsSpace = requiredBytes > (await fileSystem.getFreeSpace());
  for (const {name} of await fileSystem.listDirectory(root)) {
    if (needsSpace || Date.now() - Number.parseInt(name, 10) > RETENTION_MS) {
      await fileSystem.removePath(`${root}/${name}`);
    }
  }
}
