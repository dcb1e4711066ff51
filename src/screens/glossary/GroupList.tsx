import type {ReactElement} from 'react';
import {SectionList} from 'react-native';
import {CARD_LIST_PROPS} from '@/components/common/cardListProps';
import {CardSegment} from '@/components/common/CardSegment';
import {EntryRow} from '@/components/glossary/EntryRow';
import type {GlossaryGroup} from '@/types/glossary';
import type {AttributeCode} from '@/types/taxonomy';
import {GlossaryCredit} from './GlossaryCredit';
import {GroupHeader} from './GroupHeader';

/** `SectionList` counts a header and a footer cell for each section. */
const CELLS_PER_COLLAPSED_SECTION = 2;

export type GroupExpansion = Partial<Record<AttributeCode, boolean>>;

interface GroupListProps {
  groups: GlossaryGroup[];
  expansion: GroupExpansion;
  selectedId: string | null;
  onExpansionChange: (expansion: GroupExpansion) => void;
  onSelect: (entryId: string) => void;
}

/** One expandable card for each attribute. */
export function GroupList({
  groups,
  expansion,
  selectedId,
  onExpansionChange,
  onSelect,
}: GroupListProps): ReactElement {
  const sections = groups.map(group => {
    const isExpanded = expansion[group.attribute] ?? false;
    return {key: group.attribute, group, isExpanded, data: isExpanded ? group.entries : []};
  });
  return (
    <SectionList
      {...CARD_LIST_PROPS}
      sections={sections}
      initialNumToRender={groups.length * CELLS_PER_COLLAPSED_SECTION}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({section: {group, isExpanded}}) => (
        <CardSegment isFirst isLast={!isExpanded}>
          <GroupHeader
            group={group}
            isExpanded={isExpanded}
            onPress={() => onExpansionChange({...expansion, [group.attribute]: !isExpanded})}
          />
        </CardSegment>
      )}
      renderItem={({item, index, section}) => (
        <CardSegment isFirst={false} isLast={index === section.data.length - 1}>
          <EntryRow entry={item} isSelected={item.id === selectedId} onPress={onSelect} />
        </CardSegment>
      )}
      ListFooterComponent={GlossaryCredit}
    />
  );
}
