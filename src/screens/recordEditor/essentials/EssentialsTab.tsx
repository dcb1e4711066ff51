import type {ReactElement} from 'react';
import {ESSENTIAL_FIELD_NAMES} from '@/domain/recordForm/essentialChoices';
import {getField, getFieldKeys} from '@/domain/taxonomy/fields';
import {useEditState} from '../editorContext';
import {EssentialField} from './EssentialField';

export function EssentialsTab(): ReactElement {
  const areDirectionsSeparate = useEditState(state => state.form.areDirectionsSeparate);
  return (
    <>
      {ESSENTIAL_FIELD_NAMES.flatMap(name =>
        getFieldKeys(name)
          .filter(key => areDirectionsSeparate || getField(key).axis !== 'y')
          .map(key => <EssentialField key={key} name={name} fieldKey={key} />),
      )}
    </>
  );
}
