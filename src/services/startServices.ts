import {deleteUnpublishedLayers} from '@/database/layerRepository';
import {openAppDatabase} from '@/database/openAppDatabase';
import {listOrphanFiles} from '@/database/orphanFileRepository';
import {deleteUnpublishedProjects} from '@/database/projectRepository';
import type {HeadlessPlatform} from '@/platform/Platform';
import {removeOrphanFiles} from './files/removeOrphanFiles';
import {removeTemporaryFiles} from './files/temporaryFiles';
import type {ServiceContext} from './ServiceContext';

/**
 * Opens the database and removes what an interrupted operation left behind. A failed clean-up does
 * not block the launch: the next one repeats it.
 */
export async function startServices(platform: HeadlessPlatform): Promise<ServiceContext> {
  // Temporary files go first, because a migration may need the space that they take.
  await Promise.allSettled([
    removeTemporaryFiles(platform.fileSystem),
    platform.imageProcessor.removeTemporaryImages(),
  ]);
  const context = {platform, database: await openAppDatabase(platform.sqlite)};
  await Promise.allSettled([removeUnreferencedData(context)]);
  return context;
}

async function removeUnreferencedData(context: ServiceContext): Promise<void> {
  await removeOrphanFiles(context, await listOrphanFiles(context.database));
  await deleteUnpublishedLayers(context.database);
  await deleteUnpublishedProjects(context.database);
}
