import {getFootprintPoint} from '@/domain/geometry/polygons';
import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {FIELDS} from '@/domain/taxonomy/fields';
import {buildRecord} from '@/services/records/buildRecord';
import type {Project} from '@/types/project';
import type {DamageLevel, RecordContent, SurveyRecord} from '@/types/record';
import type {Attributes} from '@/types/taxonomy';
import {BUILDING_TYPES, type BuildingType} from './buildingTypes';
import type {Footprint} from './generateFootprints';
import {createRandom, type Random} from './random';

const SURVEY_DURATION_MS = 4 * 24 * 60 * 60 * 1000;
const DRAFT_PROBABILITY = 0.1;
const DAMAGE_PROBABILITY = 0.2;
const DAMAGE_SAMPLES: DamageLevel[] = ['none', 'slight', 'slight', 'moderate', 'extensive'];
const WEIGHTED_TYPES = BUILDING_TYPES.flatMap(type =>
  Array.from({length: type.weight}, () => type),
);

function buildAttributes({codes}: BuildingType): Attributes {
  return Object.fromEntries(
    FIELDS.filter(({name}) => codes[name]).map(({key, name}) => [key, {code: codes[name]}]),
  );
}

function generateContent(random: Random): RecordContent {
  const type = random.pickItem(WEIGHTED_TYPES);
  if (random.getBoolean(DRAFT_PROBABILITY)) {
    return {...EMPTY_CONTENT, attributes: buildAttributes(type)};
  }
  const storeyCount = random.getInteger(...type.storeyRange);
  return {
    ...EMPTY_CONTENT,
    attributes: {
      ...buildAttributes(type),
      storeys_above_ground: {code: 'HEX', num1: storeyCount},
      construction_year: {code: 'YAPP', num1: random.getInteger(...type.yearRange)},
    },
    exposure: {
      ...EMPTY_CONTENT.exposure,
      replacementCost: type.costPerM2,
      currency: 'USD',
      dayOccupants: storeyCount * random.getInteger(1, 4),
      nightOccupants: storeyCount * random.getInteger(2, 6),
      transitOccupants: storeyCount * random.getInteger(1, 3),
    },
    damage: {
      ...EMPTY_CONTENT.damage,
      damageLevel: random.getBoolean(DAMAGE_PROBABILITY) ? random.pickItem(DAMAGE_SAMPLES) : null,
    },
  };
}

/**
 * Returns one unsaved record inside each footprint, dated over the last four days.
 * `seed` determines the contents; the ids are random.
 */
export function generateRecords(
  project: Project,
  footprints: readonly Footprint[],
  seed = 1,
): SurveyRecord[] {
  const random = createRandom(seed);
  const startTime = Date.now() - SURVEY_DURATION_MS;
  return footprints.map((footprint, index) => {
    const {lat, lon} = getFootprintPoint(footprint.geometry);
    const deviceAccuracyM = random.getInteger(3, 12);
    const createdAt =
      startTime + Math.round((SURVEY_DURATION_MS * (index + 1)) / footprints.length);
    return {
      ...buildRecord(project, index + 1, {lat, lon, locationSource: 'footprint', deviceAccuracyM}),
      ...generateContent(random),
      createdAt,
      updatedAt: createdAt,
    };
  });
}
