import type {RecordContent} from '@/types/record';

export const EMPTY_CONTENT: RecordContent = {
  attributes: {},
  exposure: {
    replacementCost: null,
    currency: null,
    dayOccupants: null,
    nightOccupants: null,
    transitOccupants: null,
    dwellingCount: null,
    planAreaM2: null,
    isPlanAreaTyped: false,
  },
  damage: {damageLevel: null, fatalities: null, injured: null, missing: null, notes: ''},
  comment: '',
};
