import type {ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';
import {EntryView} from '@/components/glossary/EntryView';
import {getEntry} from '@/domain/glossary/glossary';
import {useEntryHistory} from '@/hooks/useEntryHistory';
import type {Glossary} from '@/types/glossary';

interface EntryPaneProps {
  glossary: Glossary;
  entryId: string;
}

/** The entry beside the list in the wide layout. */
export function EntryPane({glossary, entryId}: EntryPaneProps): ReactElement {
  const history = useEntryHistory(entryId);
  const {title} = getEntry(glossary, history.currentId);
  return (
    <Screen title={title} hasBackButton={false} background="surface">
      <EntryView glossary={glossary} history={history} />
    </Screen>
  );
}
