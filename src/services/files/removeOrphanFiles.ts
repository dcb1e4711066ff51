import {unmarkOrphanFiles} from '@/database/orphanFileRepository';
import type {ServiceContext} from '../ServiceContext';
import {resolveStoredPath} from './paths';

/**
 * Removes files that are marked as orphans. Never rejects: the action that orphaned them has
 * already ended, and a file that stays marked is removed at the next launch.
 */
export async function removeOrphanFiles(
  context: ServiceContext,
  paths: readonly string[],
): Promise<void> {
  await Promise.allSettled([removeAndUnmarkFiles(context, paths)]);
}

async function removeAndUnmarkFiles(
  {platform: {fileSystem}, database}: ServiceContext,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    await fileSystem.removePath(resolveStoredPath(fileSystem, path));
  }
  await unmarkOrphanFiles(database, paths);
}
