import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {listDayCounts, type DayCount} from '@/database/dayCountRepository';
import {getExportSummary} from '@/database/exportRepository';
import type {ExportSummary} from '@/types/projectExport';
import type {DayRange} from '@/types/recordFilter';
import {getProjectKey} from './queryKeys';
import {useIsScreenFocused} from './useIsScreenFocused';
import {useServices} from './useServices';

export function useExportSummary(
  projectId: string,
  dayRange: DayRange,
): UseQueryResult<ExportSummary> {
  const {database} = useServices();
  return useQuery({
    queryKey: getProjectKey(projectId, 'exportSummary', dayRange),
    queryFn: () => getExportSummary(database, projectId, dayRange),
    placeholderData: keepPreviousData,
    subscribed: useIsScreenFocused(),
  });
}

export function useEditDayCounts(projectId: string): UseQueryResult<DayCount[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: getProjectKey(projectId, 'editDayCounts'),
    queryFn: () => listDayCounts(database, projectId, 'updated_at'),
  });
}
