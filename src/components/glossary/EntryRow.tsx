import {memo, type ReactElement} from 'react';
import {ListRow} from '@/components/common/ListRow';
import {Illustration} from '@/components/illustrations/Illustration';
import {sizes} from '@/theme/tokens';
import type {GlossaryEntry} from '@/types/glossary';

interface EntryRowProps {
  entry: GlossaryEntry;
  isSelected?: boolean;
  onPress: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  isSelected,
  onPress,
}: EntryRowProps): ReactElement {
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.code ?? undefined}
      isSubtitleCode
      thumbnail={<Illustration entryId={entry.id} size={sizes.illustration} />}
      isSelected={isSelected}
      onPress={() => onPress(entry.id)}
    />
  );
});
