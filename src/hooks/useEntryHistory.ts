import {useState} from 'react';
import {useBackHandler} from './useBackHandler';

export interface EntryHistory {
  currentId: string;
  /** Undefined until a link is followed. */
  previousId: string | undefined;
  pushEntry: (entryId: string) => void;
  popEntry: () => void;
}

/**
 * Tracks the links followed from the glossary entry `firstId`. Android's back button retraces them.
 * Key the calling component by `firstId`, so that another first entry starts a new history.
 */
export function useEntryHistory(firstId: string): EntryHistory {
  const [linkedIds, setLinkedIds] = useState<string[]>([]);
  const popEntry = (): void => setLinkedIds(ids => ids.slice(0, -1));
  useBackHandler(popEntry, linkedIds.length > 0);

  return {
    currentId: linkedIds.at(-1) ?? firstId,
    previousId: [firstId, ...linkedIds].at(-2),
    pushEntry: entryId => setLinkedIds([...linkedIds, entryId]),
    popEntry,
  };
}
