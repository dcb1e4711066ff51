import {useCallback, useMemo, useState} from 'react';
import {useIsWideLayout} from '@/hooks/useIsWideLayout';
import {useOpenEditor} from '@/hooks/useOpenEditor';
import {useOpenMap} from '@/hooks/useOpenMap';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import {showOnMap} from '@/stores/mapTargetStore';
import type {MapHighlight} from '@/types/map';
import type {RecordListItem} from '@/types/recordList';

/** The values are memoized, so that a keystroke in the search field renders no row and no map. */
export interface RecordActions {
  /** The record that the map pane marks, for as long as it is listed. */
  highlight: MapHighlight | undefined;
  openRecord: (recordId: string) => void;
  showRecordOnMap: (record: RecordListItem) => void;
}

export function useRecordActions(
  projectId: string,
  records: RecordListItem[] | undefined,
): RecordActions {
  const isWideLayout = useIsWideLayout();
  const getRecordTitle = useRecordTitle(projectId);
  const openEditor = useOpenEditor(projectId);
  const openMap = useOpenMap(projectId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRecord = isWideLayout ? records?.find(({id}) => id === selectedId) : undefined;

  const highlight = useMemo(
    () =>
      selectedRecord && {
        recordId: selectedRecord.id,
        coordinate: {lat: selectedRecord.lat, lon: selectedRecord.lon},
        label: getRecordTitle(selectedRecord),
      },
    [selectedRecord, getRecordTitle],
  );
  const openRecord = useCallback(
    (recordId: string) => openEditor({kind: 'saved', recordId}),
    [openEditor],
  );
  const showRecordOnMap = useCallback(
    ({id, lat, lon}: RecordListItem) => {
      const target = {coordinate: {lat, lon}};
      if (isWideLayout) {
        setSelectedId(id);
        showOnMap(projectId, target);
      } else {
        openMap(target);
      }
    },
    [isWideLayout, openMap, projectId],
  );
  return {highlight, openRecord, showRecordOnMap};
}
