import {strToU8} from 'fflate';
import type {DocumentPicker, PickedDocument} from '@/platform/documentPicker';
import {type ExportedFile, type ExternalFile, readExportedFile} from './core/ExternalFile';
import type {StandInStorage} from './core/NativeBridge';

export interface DocumentPickerControls {
  /** Sets the result of the next pick. Without one, the user cancels the picker. */
  setNextDocument(name: string, content: Uint8Array | string): void;
  cancelNextSave(): void;
  savedFiles: ExportedFile[];
}

export function createPickedDocument(
  {disk, bridge}: StandInStorage,
  {name, bytes}: ExternalFile,
): PickedDocument {
  return {
    name,
    byteLength: bytes.length,
    copyTo: targetPath => bridge.runCall(() => disk.writeFile(targetPath, bytes)),
  };
}

export function createDocumentPicker(
  storage: StandInStorage,
): [DocumentPicker, DocumentPickerControls] {
  const savedFiles: ExportedFile[] = [];
  let nextDocument: PickedDocument | null = null;
  let isNextSaveCancelled = false;
  return [
    {
      async pickDocument() {
        const document = nextDocument;
        nextDocument = null;
        return document;
      },
      saveDocument: (sourcePath, mimeType) =>
        storage.bridge.runCall(() => {
          if (isNextSaveCancelled) {
            isNextSaveCancelled = false;
            return false;
          }
          savedFiles.push(readExportedFile(storage.disk, sourcePath, mimeType));
          return true;
        }),
    },
    {
      setNextDocument(name, content) {
        const bytes = typeof content === 'string' ? strToU8(content) : content;
        nextDocument = createPickedDocument(storage, {name, bytes});
      },
      cancelNextSave() {
        isNextSaveCancelled = true;
      },
      savedFiles,
    },
  ];
}
