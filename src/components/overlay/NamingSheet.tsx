import type {ReactElement} from 'react';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {NamingForm, type NamingFormProps} from './NamingForm';
import {Sheet} from './Sheet';

interface NamingSheetProps extends Omit<NamingFormProps, 'onSuccess' | 'onEdit'> {
  title: string;
  /** Called on dismissal and after `onSubmit` resolves. */
  onClose: () => void;
}

export function NamingSheet({title, onClose, ...formProps}: NamingSheetProps): ReactElement {
  const {markEdited, requestClose} = useDiscardGuard(onClose);
  return (
    <Sheet title={title} onClose={requestClose}>
      <NamingForm {...formProps} onSuccess={onClose} onEdit={markEdited} />
    </Sheet>
  );
}
