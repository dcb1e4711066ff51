import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import {Card} from '@/components/common/Card';
import {isFieldVisible, type FormSection} from '@/domain/recordForm/tabs';
import {isStreetAligned} from '@/domain/taxonomy/taxonomyString';
import {useEditState} from '../editorContext';
import {FormFieldControl} from './FormFieldControl';

interface SectionCardProps {
  section: FormSection;
}

export function SectionCard({section: {axis, keys}}: SectionCardProps): ReactElement {
  const {t} = useTranslation();
  const isAligned = useEditState(state => isStreetAligned(state.form.content.attributes));
  const visibleKeys = useEditState(
    useShallow(state => keys.filter(key => isFieldVisible(state.form.content.attributes, key))),
  );
  return (
    <Card title={axis && t(`editor.directions.${axis}${isAligned ? 'Aligned' : ''}`)}>
      {visibleKeys.map(key => (
        <FormFieldControl key={key} fieldKey={key} />
      ))}
    </Card>
  );
}
