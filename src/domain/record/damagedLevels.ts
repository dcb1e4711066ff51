import type {DamageLevel} from '@/types/record';

/** The levels that count as damaged: all except `none` and `unknown`. */
export const DAMAGED_LEVELS: readonly DamageLevel[] = [
  'slight',
  'moderate',
  'extensive',
  'complete',
];
