import {listDayCounts} from '@/database/dayCountRepository';
import {countRecords} from '@/database/recordListRepository';
import {listValueCounts, type ValueCount} from '@/database/summaryRepository';
import {DAMAGED_LEVELS} from '@/domain/record/damagedLevels';
import {DAMAGE_LEVELS, type DamageLevel} from '@/types/record';
import type {StoreyClass} from '@/types/recordFilter';
import type {ProjectSummary, SummaryBar} from '@/types/summary';
import type {ServiceContext} from '../ServiceContext';

/** These subdivide the usual low-rise (1 to 3), mid-rise (4 to 7) and high-rise classes. */
const STOREY_CLASSES: StoreyClass[] = [
  {min: 1, max: 1},
  {min: 2, max: 2},
  {min: 3, max: 3},
  {min: 4, max: 4},
  {min: 5, max: 7},
  {min: 8, max: 12},
  {min: 13, max: null},
];

function sumCounts<Value>(
  counts: ValueCount<Value>[],
  isIncluded: (value: Value | null) => boolean,
): number {
  return counts.reduce(
    (sum, {value, recordCount}) => sum + (isIncluded(value) ? recordCount : 0),
    0,
  );
}

function findStoreyClass(storeyCount: number | null): StoreyClass | null {
  return storeyCount === null
    ? null
    : (STOREY_CLASSES.find(({max}) => max === null || storeyCount <= max) ?? null);
}

function buildStoreyBars(counts: ValueCount<number>[]): SummaryBar[] {
  return [...STOREY_CLASSES, null]
    .map<SummaryBar>(value => ({
      subset: {kind: 'storeys', value},
      recordCount: sumCounts(counts, storeyCount => findStoreyClass(storeyCount) === value),
    }))
    .filter(bar => bar.recordCount > 0);
}

function buildDamageBars(counts: ValueCount<DamageLevel>[]): SummaryBar[] {
  return [...DAMAGE_LEVELS, null]
    .map<SummaryBar>(value => ({
      subset: {kind: 'damage', value},
      recordCount: sumCounts(counts, level => level === value),
    }))
    .filter(bar => bar.recordCount > 0);
}

export async function getProjectSummary(
  {database}: ServiceContext,
  projectId: string,
): Promise<ProjectSummary> {
  async function listBars(kind: 'material' | 'occupancy' | 'surveyor'): Promise<SummaryBar[]> {
    const counts = await listValueCounts(database, projectId, kind);
    return counts.map(({value, recordCount}) => ({subset: {kind, value}, recordCount}));
  }

  const drafts = await countRecords(database, projectId, {filter: {isDraft: true}, searchText: ''});
  const storeyCounts = await listValueCounts<number>(database, projectId, 'storeys');
  const damageCounts = await listValueCounts<DamageLevel>(database, projectId, 'damage');
  const dayCounts = await listDayCounts(database, projectId, 'created_at');
  return {
    recordCount: drafts.totalCount,
    draftCount: drafts.matchCount,
    damagedCount: sumCounts(
      damageCounts,
      level => level !== null && DAMAGED_LEVELS.includes(level),
    ),
    charts: {
      material: await listBars('material'),
      storeys: buildStoreyBars(storeyCounts),
      occupancy: await listBars('occupancy'),
      damage: buildDamageBars(damageCounts),
      surveyor: await listBars('surveyor'),
      day: dayCounts.map(({day, recordCount}) => ({
        subset: {kind: 'day', value: day},
        recordCount,
      })),
    },
  };
}
