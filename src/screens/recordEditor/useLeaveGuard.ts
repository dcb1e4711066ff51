import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlay} from '@/hooks/useOverlay';
import type {RecordEditState} from '@/stores/recordEditStore';
import {useEditorStores, useEditState} from './editorContext';
import type {CloseActions} from './useCloseActions';

/** A request to open another record in the same route. */
export interface TargetChange {
  isPending: boolean;
  onAccept: () => void;
  onReject: () => void;
}

function hasUnsavedWork({phase, isDirty, pendingPhotoCount}: RecordEditState): boolean {
  return phase === 'closing' || (phase === 'editing' && (isDirty || pendingPhotoCount > 0));
}

/** Asks about unsaved changes before the route is removed or opens another record. */
export function useLeaveGuard(
  title: string,
  closeActions: CloseActions,
  targetChange: TargetChange,
): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestChoice} = useOverlay();
  const {editStore} = useEditorStores();

  async function confirmLeaving(): Promise<boolean> {
    const state = editStore.getState();
    if (!hasUnsavedWork(state)) {
      return true;
    }
    // A running save or deletion leaves the screen itself.
    if (state.phase === 'closing') {
      return false;
    }
    const actionName = await requestChoice({
      title: t('editor.leaveTitle'),
      message: t('editor.leaveMessage', {title}),
      choices: [
        {value: 'saveChanges', label: t('common.save'), variant: 'primary'},
        {value: null, label: t('common.keepEditing')},
        {value: 'discardChanges', label: t('common.discard'), variant: 'plain'},
      ],
    });
    return actionName !== null && closeActions[actionName]();
  }

  usePreventRemove(useEditState(hasUnsavedWork), async ({data}) => {
    if (await confirmLeaving()) {
      navigation.dispatch(data.action);
    }
  });

  const resolveTargetChange = useEffectEvent(async () => {
    if (await confirmLeaving()) {
      targetChange.onAccept();
    } else {
      targetChange.onReject();
    }
  });

  useEffect(() => {
    if (targetChange.isPending) {
      void resolveTargetChange();
    }
  }, [targetChange.isPending]);
}
