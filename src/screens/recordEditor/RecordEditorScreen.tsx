import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '@/components/common/ErrorState';
import {LoadingState} from '@/components/common/LoadingState';
import {Screen} from '@/components/common/Screen';
import {SplitLayout} from '@/components/common/SplitLayout';
import {useRecordEditStore} from '@/hooks/useRecordEditStore';
import type {ScreenProps} from '@/navigation/routes';
import type {EditorTarget} from '@/types/record';
import {EditorProvider} from './EditorProvider';
import {EditorMapPane} from './location/EditorMapPane';
import {RecordEditor} from './RecordEditor';

function getTargetKey(target: EditorTarget): string {
  return target.kind === 'new' ? `${target.location.lat},${target.location.lon}` : target.recordId;
}

export function RecordEditorScreen({route, navigation}: ScreenProps<'RecordEditor'>): ReactElement {
  const {t} = useTranslation();
  const {projectId, target} = route.params;
  // A new `target` parameter opens only after the open record has been saved or discarded.
  const [openTarget, setOpenTarget] = useState(target);
  const {data: editStore, error, refetch} = useRecordEditStore(projectId, openTarget);

  if (!editStore) {
    return (
      <Screen title={t('editor.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <SplitLayout aside={<EditorMapPane editStore={editStore} />}>
      <EditorProvider key={editStore.getState().session.record.id} editStore={editStore}>
        <RecordEditor
          isResumeRequested={openTarget.kind === 'unsavedEdit'}
          targetChange={{
            isPending: getTargetKey(target) !== getTargetKey(openTarget),
            onAccept: () => setOpenTarget(target),
            onReject: () => navigation.setParams({target: openTarget}),
          }}
        />
      </EditorProvider>
    </SplitLayout>
  );
}
