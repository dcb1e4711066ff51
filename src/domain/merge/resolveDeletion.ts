import type {DeletionItem} from '@/types/projectImport';
import type {Tombstone} from '@/types/record';
import type {MergeContext} from './MergeContext';
import {getDeletionKey, type DeletionTarget} from './TombstoneIndex';

interface DeletionSubject extends DeletionTarget {
  /** The `deletedAt` of the local row, if there is one. */
  rowDeletedAt: number | null;
  isInFile: boolean;
  /** The latest `updatedAt` among the sides that have not deleted the record. */
  editedAt?: number;
}

export interface DeletionResolution {
  /** Null if the record or photo exists after the merge. */
  deletedAt: number | null;
  wasDeletedLocally: boolean;
  /** Null if there is nothing for the user to decide. */
  item: Omit<DeletionItem, 'record' | 'description' | 'photo'> | null;
  /** True if the user's choice is a new deletion. */
  isRepeated: boolean;
  revokedDeletions: Tombstone[];
}

const NEVER_DELETED: DeletionResolution = {
  deletedAt: null,
  wasDeletedLocally: false,
  item: null,
  isRepeated: false,
  revokedDeletions: [],
};

/**
 * By default a deletion outranks every edit, even a later one, unless a user has revoked it. The
 * result depends only on the latest deletion and the latest revocation, not on the merge order.
 * A later edit is reported as `laterEditAt`, and the review then requires an explicit choice.
 */
export function resolveDeletion(
  subject: DeletionSubject,
  context: MergeContext,
): DeletionResolution {
  const {kind, id, rowDeletedAt, isInFile, editedAt = 0} = subject;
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
  const userChoice = needsReview ? context.choices.get(key) : undefined;
  const choice = userChoice ?? defaultChoice;
  const deletedOn = wasDeletedLocally ? 'local' : 'incoming';
  const laterEditAt = !isRevoked && editedAt > deletedAt ? editedAt : null;
  // Deleting against a revocation or a later edit is a new deletion, which follows both.
  const isRepeated = userChoice === 'delete' && (isRevoked || laterEditAt !== null);
  const effectiveDeletedAt = isRepeated
    ? Math.max(context.now, revokedAt + 1, editedAt + 1)
    : deletedAt;
  return {
    deletedAt: choice === 'delete' ? effectiveDeletedAt : null,
    wasDeletedLocally,
    item: needsReview
      ? {kind: 'deletion', key, defaultChoice, deletedOn, deletedAt, laterEditAt}
      : null,
    isRepeated,
    revokedDeletions: choice === 'keep' && !isRevoked ? [{kind, id, deletedAt}] : [],
  };
}
