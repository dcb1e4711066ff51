import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';
import type {DayRange} from '@/types/recordFilter';

/** Returns the first and the last millisecond of the local days. */
export function toTimeRange({firstDay, lastDay}: DayRange): [start: number, end: number] {
  return [
    firstDay ? parseISO(firstDay).getTime() : Number.MIN_SAFE_INTEGER,
    lastDay ? endOfDay(parseISO(lastDay)).getTime() : Number.MAX_SAFE_INTEGER,
  ];
}
