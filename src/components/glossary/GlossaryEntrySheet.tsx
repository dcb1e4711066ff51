import type {ReactElement} from 'react';
import {EntrySheet} from './EntrySheet';

interface GlossaryEntrySheetProps {
  /** Null while the sheet is closed. */
  entryId: string | null;
  onClose: () => void;
}

/** Shows an entry over the current screen or sheet. Loads no glossary text while it is closed. */
export function GlossaryEntrySheet({
  entryId,
  onClose,
}: GlossaryEntrySheetProps): ReactElement | null {
  return entryId === null ? null : <EntrySheet key={entryId} entryId={entryId} onClose={onClose} />;
}
