import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {Screen} from '@/components/common/Screen';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import {UNSAVED_EDITS_KEY} from '@/hooks/useUnsavedEdits';
import {ActiveTab} from './ActiveTab';
import {useEditState} from './editorContext';
import {EditorFooter} from './EditorFooter';
import {EditorOverlays} from './EditorOverlays';
import {EditorTabBar} from './EditorTabBar';
import {HeaderActions} from './HeaderActions';
import {ResumeDialog} from './recovery/ResumeDialog';
import {WriteErrorBanner} from './recovery/WriteErrorBanner';
import {TaxonomyPreview} from './TaxonomyPreview';
import {useCloseActions, type CloseAction} from './useCloseActions';
import {useLeaveGuard, type TargetChange} from './useLeaveGuard';

interface RecordEditorProps {
  /** True if the user has already chosen to resume the record's unsaved edit. */
  isResumeRequested: boolean;
  targetChange: TargetChange;
}

export function RecordEditor({isResumeRequested, targetChange}: RecordEditorProps): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {record, recoveredEdit} = useEditState(state => state.session);
  const title = useRecordTitle(record.projectId)(record);
  const closeActions = useCloseActions(title);
  useLeaveGuard(title, closeActions, targetChange);

  useEffect(
    () => () => void queryClient.invalidateQueries({queryKey: UNSAVED_EDITS_KEY}),
    [queryClient],
  );

  async function leaveAfter(action: CloseAction): Promise<void> {
    if (await action()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={title}
      headerRight={<HeaderActions />}
      headerContent={
        <>
          <TaxonomyPreview />
          <EditorTabBar />
        </>
      }
      footer={<EditorFooter onSave={() => leaveAfter(closeActions.saveChanges)} />}
    >
      <WriteErrorBanner />
      <ActiveTab />
      <EditorOverlays title={title} onDelete={() => leaveAfter(closeActions.deleteRecord)} />
      {recoveredEdit && (!isResumeRequested || recoveredEdit.recordState !== 'unchanged') && (
        <ResumeDialog
          recordState={recoveredEdit.recordState}
          onLeave={() => leaveAfter(closeActions.discardChanges)}
        />
      )}
    </Screen>
  );
}
