import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '@/components/overlay/Sheet';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {ProjectForm} from '@/screens/projects/ProjectForm';
import type {ProjectNames} from '@/types/project';

interface RestoreSheetProps {
  initialNames: ProjectNames;
  isSubmitting: boolean;
  onSubmit: (names: ProjectNames) => void;
  onClose: () => void;
}

/** Stays open during the import, so that a failure keeps the typed names. */
export function RestoreSheet({
  initialNames,
  isSubmitting,
  onSubmit,
  onClose,
}: RestoreSheetProps): ReactElement {
  const {t} = useTranslation();
  const {markEdited, requestClose} = useDiscardGuard(onClose);
  return (
    <Sheet title={t('projects.newProject')} onClose={requestClose}>
      <ProjectForm
        initialNames={initialNames}
        submitLabel={t('projects.create')}
        isSubmitting={isSubmitting}
        onEdit={markEdited}
        onSubmit={onSubmit}
      />
    </Sheet>
  );
}
