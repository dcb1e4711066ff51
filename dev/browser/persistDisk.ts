import {clear, createStore, entries, promisifyRequest} from 'idb-keyval';
import {DATABASE_DIRECTORY, getParentPath, type MemoryDisk} from '../standIns/core/MemoryDisk';
import type {SimulatedDevice} from '../standIns/createHeadlessPlatform';

type StoredNode = Uint8Array | 'directory';

const diskStore = createStore('lintel-preview', 'disk');

async function restoreDisk(disk: MemoryDisk): Promise<void> {
  for (const [path, node] of await entries<string, StoredNode>(diskStore)) {
    if (node === 'directory') {
      disk.makeDirectory(path);
    } else {
      disk.makeDirectory(getParentPath(path));
      disk.writeFile(path, node);
    }
  }
}

function storePaths(disk: MemoryDisk, paths: string[]): Promise<void> {
  const changes = paths.map(path => {
    const kind = disk.getPathKind(path);
    return {path, node: kind === 'file' ? disk.readFile(path) : kind};
  });
  return diskStore('readwrite', store => {
    changes.forEach(({path, node}) =>
      node === 'missing' ? store.delete(path) : store.put(node, path),
    );
    return promisifyRequest(store.transaction);
  });
}

/**
 * Loads the disk from IndexedDB and keeps that copy current. Each database commit or settings write
 * stores all changed paths in one IndexedDB transaction before it resolves, so a reload has the
 * effect of a crash after the last commit.
 */
export async function persistDisk({platform, simulator}: SimulatedDevice): Promise<void> {
  const {disk, bridge} = simulator;
  const {appDatabasePath} = platform.sqlite;
  const changedPaths = new Set<string>();
  let hasDatabaseChanged = false;
  let pendingWrite = Promise.resolve();

  function markPathChanged(path: string): void {
    changedPaths.add(path);
    hasDatabaseChanged ||= path.startsWith(DATABASE_DIRECTORY);
  }

  await restoreDisk(disk);
  disk.onPathChange = markPathChanged;
  bridge.onCallEnd = () => {
    if (hasDatabaseChanged && !simulator.hasOpenTransaction(appDatabasePath)) {
      const paths = [...changedPaths].filter(path => !simulator.hasOpenTransaction(path));
      paths.forEach(path => changedPaths.delete(path));
      hasDatabaseChanged = false;
      pendingWrite = storePaths(disk, paths).catch(error => {
        // The next call retries these paths.
        paths.forEach(markPathChanged);
        throw error;
      });
    }
    return pendingWrite;
  };
}

export function erasePersistedDisk(): Promise<void> {
  return clear(diskStore);
}
