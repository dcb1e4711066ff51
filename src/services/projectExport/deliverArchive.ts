import type {HeadlessPlatform} from '@/platform/Platform';

const ZIP_MIME_TYPE = 'application/zip';

/** The file stays, since the receiving app may read it late. */
export async function shareArchive(
  {shareSheet, fileSystem}: HeadlessPlatform,
  archivePath: string,
): Promise<void> {
  try {
    await shareSheet.shareFile(archivePath, ZIP_MIME_TYPE);
  } catch (error) {
    await Promise.allSettled([fileSystem.removePath(archivePath)]);
    throw error;
  }
}

/** Resolves to false if the user picks no location. */
export async function saveArchive(
  {documentPicker, fileSystem}: HeadlessPlatform,
  archivePath: string,
): Promise<boolean> {
  try {
    return await documentPicker.saveDocument(archivePath, ZIP_MIME_TYPE);
  } finally {
    await Promise.allSettled([fileSystem.removePath(archivePath)]);
  }
}
