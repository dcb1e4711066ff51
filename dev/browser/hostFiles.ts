import type {ExportedFile, ExternalFile} from '../standIns/core/ExternalFile';
import {createBlob, readBlob} from './blobs';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Opens the browser's file dialog. Resolves to an empty list if the user cancels. */
export async function pickHostFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>> = {},
): Promise<ExternalFile[]> {
  const input = Object.assign(
    document.createElement('input'),
    {type: 'file', hidden: true},
    options,
  );
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [], async file => ({name: file.name, bytes: await readBlob(file)})),
  );
}

export function downloadFile({name, bytes, mimeType}: ExportedFile): void {
  const url = URL.createObjectURL(createBlob(bytes, mimeType));
  Object.assign(document.createElement('a'), {href: url, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_LIFETIME_MS);
}
