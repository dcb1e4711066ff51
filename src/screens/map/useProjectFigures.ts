import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';
import {getProjectFigures} from '@/database/projectRepository';
import {getProjectKey} from '@/hooks/queryKeys';
import {useIsScreenFocused} from '@/hooks/useIsScreenFocused';
import {useServices} from '@/hooks/useServices';
import type {ProjectFigures} from '@/types/project';

export function useProjectFigures(projectId: string, now: number): ProjectFigures | undefined {
  const {database} = useServices();
  const today = {start: startOfDay(now).getTime(), end: endOfDay(now).getTime()};
  return useQuery({
    queryKey: getProjectKey(projectId, 'figures', today),
    queryFn: () => getProjectFigures(database, projectId, today),
    enabled: useIsScreenFocused(),
    placeholderData: keepPreviousData,
  }).data;
}
