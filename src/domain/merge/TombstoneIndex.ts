import type {Tombstone} from '@/types/record';

export type DeletionTarget = Pick<Tombstone, 'kind' | 'id'>;

export function getDeletionKey({kind, id}: DeletionTarget): string {
  return `${kind}:${id}`;
}

/** Holds the latest deletion time of each record and photo. */
export class TombstoneIndex {
  private readonly timesByKey = new Map<string, number>();

  constructor(tombstones: readonly Tombstone[]) {
    for (const tombstone of tombstones) {
      if (!this.coversDeletion(tombstone)) {
        this.timesByKey.set(getDeletionKey(tombstone), tombstone.deletedAt);
      }
    }
  }

  findDeletedAt(target: DeletionTarget): number | null {
    return this.timesByKey.get(getDeletionKey(target)) ?? null;
  }

  /** True if the index holds this deletion, or a later one of the same target. */
  coversDeletion(deletion: Tombstone): boolean {
    return (this.findDeletedAt(deletion) ?? -Infinity) >= deletion.deletedAt;
  }
}
