import {MAX_COMMENT_LENGTH} from '@/constants/limits';
import {
  DETAIL_NUMBER_RANGES,
  validateCurrency,
  validateNumber,
  type DetailNumberKey,
} from '@/domain/record/validation';
import {truncateText} from '@/domain/text/truncateText';
import {DAMAGE_GRADES, NO_DAMAGE_NOTE} from '@/services/gemFormat/gemRows';
import {DAMAGE_LEVELS, type Damage, type DamageLevel, type Exposure} from '@/types/record';
import {toNumber, toText, type GemValue} from './gemValues';
import {findMatchingBase, type BaseVersion, type RecordRows} from './recordRows';

/** Lintel has no such level. The record retains the grade, so its export keeps it. */
const VERY_HEAVY_DAMAGE_GRADE = 'DG4';

function parseDetailNumber(key: DetailNumberKey, value: GemValue | undefined): number | null {
  const range = DETAIL_NUMBER_RANGES[key];
  const number = toNumber(value);
  if (number === null || number < range.min) {
    return null;
  }
  const rounded = range.isInteger ? Math.round(number) : number;
  return validateNumber(rounded, range) ? null : rounded;
}

export function parseComment(value: GemValue | undefined): string {
  return truncateText(toText(value), MAX_COMMENT_LENGTH);
}

export function parseExposure(rows: RecordRows, base: BaseVersion | null): Exposure {
  const row = rows.GED;
  const currency = toText(row.CURRENCY);
  const baseCurrency = findMatchingBase(rows, base, 'GED', ['CURRENCY'])?.exposure.currency;
  const baseArea = findMatchingBase(rows, base, 'GED', ['PLAN_AREA'])?.exposure;
  const planAreaM2 = parseDetailNumber('planAreaM2', row.PLAN_AREA);
  return {
    replacementCost: parseDetailNumber('replacementCost', row.REPLC_COST),
    currency: baseCurrency ?? (validateCurrency(currency) ? null : currency),
    dayOccupants: parseDetailNumber('dayOccupants', row.DAY_OCC),
    nightOccupants: parseDetailNumber('nightOccupants', row.NIGHT_OCC),
    transitOccupants: parseDetailNumber('transitOccupants', row.TRANS_OCC),
    dwellingCount: parseDetailNumber('dwellingCount', row.NUM_DWELL),
    planAreaM2: baseArea?.planAreaM2 ?? planAreaM2,
    isPlanAreaTyped: baseArea?.isPlanAreaTyped ?? planAreaM2 !== null,
  };
}

/** Returns CONSEQUENCES.COMMENTS without the line that an export adds for the level `none`. */
export function removeNoDamageNote(comments: string): string {
  const [firstLine = ''] = comments.split('\n', 1);
  return firstLine.trimEnd() === NO_DAMAGE_NOTE ? comments.slice(firstLine.length + 1) : comments;
}

function parseDamageLevel(grade: GemValue | undefined, comments: string): DamageLevel | null {
  if (grade === undefined) {
    return removeNoDamageNote(comments) === comments ? null : 'none';
  }
  if (grade === VERY_HEAVY_DAMAGE_GRADE) {
    return 'complete';
  }
  return DAMAGE_LEVELS.find(level => DAMAGE_GRADES[level] === grade) ?? null;
}

export function parseDamage(rows: RecordRows, base: BaseVersion | null): Damage {
  const row = rows.CONSEQUENCES;
  const comments = toText(row.COMMENTS);
  const baseLevel = findMatchingBase(rows, base, 'CONSEQUENCES', ['DAMAGE'])?.damage.damageLevel;
  return {
    damageLevel: parseDamageLevel(row.DAMAGE, comments) ?? baseLevel ?? null,
    fatalities: parseDetailNumber('fatalities', row.FATALITIES),
    injured: parseDetailNumber('injured', row.INJURED),
    missing: parseDetailNumber('missing', row.MISSING),
    notes: parseComment(removeNoDamageNote(comments)),
  };
}
