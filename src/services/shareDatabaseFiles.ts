import type {HeadlessPlatform} from '@/platform/Platform';
import {createTemporaryDirectory, runInTemporaryDirectory} from './files/temporaryFiles';

/** The database file is consistent and complete only with its write-ahead log or journal. */
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-journal'];

/** Shares a zipped copy of a database that the app cannot open. The original is only read. */
export async function shareDatabaseFiles({
  fileSystem,
  shareSheet,
  sqlite,
  zipArchive,
}: HeadlessPlatform): Promise<void> {
  const archivePath = `${await createTemporaryDirectory(fileSystem, 'cache')}/lintel-data.zip`;
  await runInTemporaryDirectory(fileSystem, 'cache', async copyDirectory => {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const sourcePath = `${sqlite.appDatabasePath}${suffix}`;
      if (await fileSystem.pathExists(sourcePath)) {
        await fileSystem.copyFile(sourcePath, `${copyDirectory}/lintel.db${suffix}`);
      }
    }
    await zipArchive.createArchive(copyDirectory, archivePath);
  });
  await shareSheet.shareFile(archivePath, 'application/zip');
}
