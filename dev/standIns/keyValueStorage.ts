import {strFromU8, strToU8} from 'fflate';
import type {KeyValueStorage} from '@/platform/keyValueStorage';
import {DATABASE_DIRECTORY} from './core/MemoryDisk';
import type {StandInStorage} from './core/NativeBridge';

function getItemPath(key: string): string {
  return `${DATABASE_DIRECTORY}/${encodeURIComponent(key)}.item`;
}

export function createKeyValueStorage({disk, bridge}: StandInStorage): KeyValueStorage {
  return {
    getItem: key =>
      bridge.runCall(() => {
        const path = getItemPath(key);
        return disk.getPathKind(path) === 'file' ? strFromU8(disk.readFile(path)) : null;
      }),
    setItem: (key, value) =>
      bridge.runCall(() => {
        const bytes = strToU8(value);
        // The native store is transactional: a failed write keeps the previous value.
        disk.assertFreeSpace(bytes.length, getItemPath(key));
        disk.writeFile(getItemPath(key), bytes);
      }),
  };
}
