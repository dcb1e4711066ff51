import type {FileContent, MemoryDisk} from '../standIns/core/MemoryDisk';

const EMPTY_DATA_URL = 'data:,';

const objectUrls = new WeakMap<FileContent, string>();
const objectUrlRegistry = new FinalizationRegistry<string>(url => URL.revokeObjectURL(url));

export function createBlob(bytes: Uint8Array, mimeType?: string): Blob {
  return new Blob([new Uint8Array(bytes)], {type: mimeType});
}

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** The URL is stable until the file changes. That of a missing file fails to load as an image. */
export function getObjectUrl(disk: MemoryDisk, path: string): string {
  if (disk.getPathKind(path) !== 'file') {
    return EMPTY_DATA_URL;
  }
  const content = disk.getFile(path);
  let url = objectUrls.get(content);
  if (!url) {
    url = URL.createObjectURL(createBlob(content.readBytes()));
    objectUrls.set(content, url);
    objectUrlRegistry.register(content, url);
  }
  return url;
}
