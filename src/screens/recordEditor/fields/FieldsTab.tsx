import type {ReactElement} from 'react';
import {hasDirectionalFields, listSections, type FieldTabId} from '@/domain/recordForm/tabs';
import {useEditState} from '../editorContext';
import {DirectionSwitch} from './DirectionSwitch';
import {SectionCard} from './SectionCard';

interface FieldsTabProps {
  tabId: FieldTabId;
}

export function FieldsTab({tabId}: FieldsTabProps): ReactElement {
  const areDirectionsSeparate = useEditState(state => state.form.areDirectionsSeparate);
  return (
    <>
      {hasDirectionalFields(tabId) && <DirectionSwitch />}
      {listSections(tabId, areDirectionsSeparate).map(section => (
        <SectionCard key={section.axis ?? 'both'} section={section} />
      ))}
    </>
  );
}
