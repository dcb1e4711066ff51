import type {RecordMerge} from '@/domain/merge/mergeRecord';
import type {LongOperation} from '@/types/progress';
import type {ImportPlan} from '@/types/projectImport';
import {createId} from '../createId';
import {getPhotoDirectory} from '../files/paths';
import type {ServiceContext} from '../ServiceContext';
import type {ImportSource} from './importSource';
import {loadMergeContext, mergeSource} from './mergeSource';
import {listNewFavourites, listNewLayers} from './projectSetup';

function addMergeToPlan(plan: ImportPlan, {outcome, items, photos}: RecordMerge): void {
  if (outcome) {
    plan.counts[outcome] += 1;
    plan.newPhotoCount += photos.addedPhotos.length;
  }
  for (const item of items) {
    if (item.kind === 'difference') {
      plan.differences.push(item);
    } else {
      plan.deletions.push(item);
    }
  }
}

/** Previews a merge into `targetProjectId`, or a restore as a new project if that is null. */
export async function planImport(
  {database, platform}: ServiceContext,
  source: ImportSource,
  targetProjectId: string | null,
  operation: LongOperation = {},
): Promise<ImportPlan> {
  const projectId = targetProjectId ?? createId();
  const mergeContext = await loadMergeContext(database, source, {
    projectId,
    isNewProject: targetProjectId === null,
    photoDirectory: getPhotoDirectory(projectId),
    choices: new Map(),
  });
  const plan: ImportPlan = {
    counts: {new: 0, updated: 0, unchanged: 0, older: 0},
    differences: [],
    deletions: [],
    newPhotoCount: 0,
    newLayerCount: (await listNewLayers(database, projectId, source)).length,
    newFavouriteCount: (await listNewFavourites(database, source)).length,
  };
  const handleBatch = (merges: RecordMerge[]): void =>
    merges.forEach(merge => addMergeToPlan(plan, merge));
  await mergeSource(
    database,
    {sqlite: platform.sqlite, source, mergeContext, handleBatch},
    operation,
  );
  // The deletions that would discard a later edit come first.
  plan.deletions.sort((first, second) => (second.laterEditAt ?? 0) - (first.laterEditAt ?? 0));
  return plan;
}
