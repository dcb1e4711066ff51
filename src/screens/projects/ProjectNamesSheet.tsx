import type {ReactElement} from 'react';
import {Sheet} from '@/components/overlay/Sheet';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {ProjectForm, type ProjectFormProps} from './ProjectForm';

interface ProjectNamesSheetProps extends Omit<ProjectFormProps, 'onEdit'> {
  title: string;
  onClose: () => void;
}

export function ProjectNamesSheet({
  title,
  onClose,
  ...formProps
}: ProjectNamesSheetProps): ReactElement {
  const {markEdited, requestClose} = useDiscardGuard(onClose);
  return (
    <Sheet title={title} onClose={requestClose}>
      <ProjectForm {...formProps} onEdit={markEdited} />
    </Sheet>
  );
}
