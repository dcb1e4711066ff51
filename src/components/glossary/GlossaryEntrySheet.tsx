import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryState} from '@/components/common/QueryState';
import {Sheet} from '@/components/overlay/Sheet';
import {getEntry} from '@/domain/glossary/glossary';
import {useEntryHistory} from '@/hooks/useEntryHistory';
import {useGlossary} from '@/hooks/useGlossary';
import {EntryView} from './EntryView';

interface GlossaryEntrySheetProps {
  entryId: string;
  onClose: () => void;
}

/** Shows an entry over the current screen or sheet. */
export function GlossaryEntrySheet({entryId, onClose}: GlossaryEntrySheetProps): ReactElement {
  const {t} = useTranslation();
  const glossaryQuery = useGlossary();
  const history = useEntryHistory(entryId);
  const title = glossaryQuery.data
    ? getEntry(glossaryQuery.data, history.currentId).title
    : t('glossary.title');
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false} isTall>
      <QueryState query={glossaryQuery}>
        {glossary => <EntryView glossary={glossary} history={history} />}
      </QueryState>
    </Sheet>
  );
}
