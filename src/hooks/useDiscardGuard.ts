import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlay} from './useOverlay';

interface DiscardGuard {
  markEdited: () => void;
  requestClose: () => Promise<void>;
}

/** Asks for confirmation before a form with typed text closes. */
export function useDiscardGuard(onClose: () => void): DiscardGuard {
  const {t} = useTranslation();
  const {requestConfirmation} = useOverlay();
  const isEdited = useRef(false);

  function markEdited(): void {
    isEdited.current = true;
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !isEdited.current ||
      (await requestConfirmation({
        title: t('common.discardTextTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return {markEdited, requestClose};
}
