import type {DeletionItem} from '@/types/projectImport';
import type {Tombstone} from '@/types/record';
import type {MergeContext} from './MergeContext';
import {getDeletionKey, type DeletionTarget} from './TombstoneIndex';

interface DeletionSubject extends DeletionTarget {
  /** The `deletedAt` of the local row, if there is one. */
  rowDeletedAt: number | null;
  isInFile: boolean;
}

export interface DeletionResolution {
  /** Null if the record or photo exists after the merge. */
  deletedAt: number | null;
  wasDeletedLocally: boolean;
  /** Null if there is nothing for the user to decide. */
  item: Omit<DeletionItem, 'record' | 'description' | 'photo'> | null;
  isOverridden: boolean;
  revokedDeletions: Tombstone[];
}

const NEVER_DELETED: DeletionResolution = {
  deletedAt: null,
  wasDeletedLocally: false,
  item: null,
  isOverridden: false,
  revokedDeletions: [],
};

/**
 * By default a deletion outranks every edit, even a later one, unless a user has revoked it. The
 * result depends only on the latest deletion and the latest revocation, not on the merge order.
 */
export function resolveDeletion(
  subject: DeletionSubject,
  context: MergeContext,
): DeletionResolution {
  const {kind, id, rowDeletedAt, isInFile} = subject;
  const localDeletedAt = rowDeletedAt ?? context.localTombstones.findDeletedAt(subject);
  const incomingDeletedAt = context.incomingDeletions.findDeletedAt(subject);
  if (localDeletedAt === null && incomingDeletedAt === null) {
    return NEVER_DELETED;
  }
  const deletedAt = Math.max(localDeletedAt ?? 0, incomingDeletedAt ?? 0);
  const revokedAt = context.revokedDeletions.findDeletedAt(subject) ?? -Infinity;
  const isRevoked = revokedAt >= deletedAt;
  const wasDeletedLocally = localDeletedAt !== null;
  const needsReview = wasDeletedLocally ? isInFile || isRevoked : !isRevoked;

  const key = getDeletionKey(subject);
  const defaultChoice = isRevoked ? 'keep' : 'delete';
  const choice = (needsReview && context.choices.get(key)) || defaultChoice;
  const deletedOn = wasDeletedLocally ? 'local' : 'incoming';
  const effectiveDeletedAt = isRevoked ? Math.max(context.now, revokedAt + 1) : deletedAt;
  return {
    deletedAt: choice === 'delete' ? effectiveDeletedAt : null,
    wasDeletedLocally,
    item: needsReview ? {kind: 'deletion', key, defaultChoice, deletedOn, deletedAt} : null,
    isOverridden: choice !== defaultChoice,
    revokedDeletions: choice === 'keep' && !isRevoked ? [{kind, id, deletedAt}] : [],
  };
}
