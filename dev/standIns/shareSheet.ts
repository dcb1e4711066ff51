import type {ShareSheet} from '@/platform/shareSheet';
import {type ExportedFile, readExportedFile} from './core/ExternalFile';
import {CACHE_DIRECTORY} from './core/MemoryDisk';
import type {StandInStorage} from './core/NativeBridge';

export interface ShareSheetControls {
  sharedFiles: ExportedFile[];
}

export function createShareSheet({disk, bridge}: StandInStorage): [ShareSheet, ShareSheetControls] {
  const sharedFiles: ExportedFile[] = [];
  return [
    {
      shareFile: (path, mimeType) =>
        bridge.runCall(() => {
          if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
            throw new Error(`Shared path ${path} must be under ${CACHE_DIRECTORY}`);
          }
          sharedFiles.push(readExportedFile(disk, path, mimeType));
        }),
    },
    {sharedFiles},
  ];
}
