import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceDialog} from '@/components/overlay/ChoiceDialog';
import type {RecoveredEdit} from '@/services/unsavedEdits/loadEditSession';
import {useEditorStores} from '../editorContext';

const DISCARD_CHOICE_INDEX = 0;

interface ResumeDialogProps {
  recordState: RecoveredEdit['recordState'];
  /** Discards the edit and leaves the editor. */
  onLeave: () => void;
}

/** Covers a form that already holds the recovered edit, so dismissing the dialog loses nothing. */
export function ResumeDialog({recordState, onLeave}: ResumeDialogProps): ReactElement | null {
  const {t} = useTranslation();
  const {editStore} = useEditorStores();
  const [isAnswered, setIsAnswered] = useState(false);

  function handleChoose(choiceIndex: number | null): void {
    setIsAnswered(true);
    if (choiceIndex !== DISCARD_CHOICE_INDEX) {
      return;
    }
    if (recordState === 'deleted') {
      onLeave();
    } else {
      const {session, updateForm} = editStore.getState();
      updateForm(() => session.baseForm);
    }
  }

  if (isAnswered) {
    return null;
  }
  return (
    <ChoiceDialog
      title={t(`editor.recovery.titles.${recordState}`)}
      message={t(`editor.recovery.messages.${recordState}`)}
      choices={[
        {value: 'discard', label: t('common.discard')},
        {value: 'resume', label: t('editor.recovery.resume'), variant: 'primary'},
      ]}
      onChoose={handleChoose}
    />
  );
}
