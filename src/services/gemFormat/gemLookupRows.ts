import {getField} from '@/domain/taxonomy/fields';
import {getTerm, TERMS_BY_FIELD} from '@/domain/taxonomy/terms';
import type {FieldKey} from '@/types/taxonomy';
import {GEM_CURRENCIES} from './gemCurrencies';
import {GEM_FIELD_COLUMNS} from './gemFieldColumns';
import {GEM_OBJECT} from './gemTables';

/** English descriptions by code. */
type Dictionary = Record<string, string>;

export interface GemRule {
  PARENT_TABLE: string;
  CHILD_TABLE: string;
  PARENT_CODE: string;
  CHILD_CODE: string;
}

/**
 * Codes that the taxonomy lacks, and qualifiers that several fields share. The desktop tool
 * compares the texts "Between", "Photograph" and "Sketch".
 */
const OTHER_DESCRIPTIONS: Record<string, Dictionary> = {
  DIC_HEIGHT_QUALIFIER: {H99: 'Unknown', HBET: 'Between', HEX: 'Exactly', HAPP: 'Approximately'},
  DIC_YEAR_BUILT_QUAL: {
    Y99: 'Unknown',
    YEX: 'Exactly',
    YBET: 'Between',
    YPRE: 'Pre',
    YAPP: 'Approximately',
  },
  DIC_PLAN_SHAPE: {PLFA: 'A-shape', PLFB: 'B-shape', PLFF: 'F-shape'},
  DIC_SAMPLING_GROUP: {GRP1: 'Group 1', GRP2: 'Group 2', GRP3: 'Group 3', GRP4: 'Group 4'},
  DIC_HAZARD_TYPE: {
    '-': 'Not applicable',
    '!': 'Not entered',
    '?': 'Unknown',
    LSLIDE: 'Landslide',
    SEISM: 'Earthquake',
    TSUN: 'Tsunami',
    VOLC: 'Volcano',
  },
  DIC_SOURCE: {FIELD: 'Field', OFFICE: 'Office'},
  DIC_MEDIA_TYPE: {PHOTO: 'Photograph', SKETCH: 'Sketch', AUDIO: 'Audio', VIDEO: 'Video'},
  DIC_DAMAGE: {
    DG1: 'Negligible to slight damage',
    DG2: 'Moderate damage',
    DG3: 'Substantial to heavy damage',
    DG4: 'Very heavy damage',
    DG5: 'Destruction',
  },
  DIC_CURRENCY: Object.fromEntries([...GEM_CURRENCIES].map(code => [code, code])),
};

function findDictionaryName(key: FieldKey): string | undefined {
  const columnName = GEM_FIELD_COLUMNS.find(({field}) => field.key === key)?.codeColumn;
  return GEM_OBJECT.columns.find(column => column.name === columnName)?.dictionary;
}

/** Returns the content of each DIC_ code table, by table name. */
export function buildDictionaries(): Record<string, Dictionary> {
  const dictionaries: Record<string, Dictionary> = {};
  for (const {field} of GEM_FIELD_COLUMNS) {
    const name = findDictionaryName(field.key);
    if (name) {
      const terms = TERMS_BY_FIELD[field.name].filter(term => term.gemCode);
      dictionaries[name] = Object.fromEntries(terms.map(term => [term.gemCode, term.label.en]));
    }
  }
  for (const [name, descriptions] of Object.entries(OTHER_DESCRIPTIONS)) {
    dictionaries[name] = {...dictionaries[name], ...descriptions};
  }
  return dictionaries;
}

function listFieldRules(key: FieldKey): GemRule[] {
  const {name, parentKey} = getField(key);
  const CHILD_TABLE = findDictionaryName(key);
  const PARENT_TABLE = parentKey && findDictionaryName(parentKey);
  // GEM has no rules between fields of one code table, such as the two plan irregularities.
  if (!CHILD_TABLE || !PARENT_TABLE || CHILD_TABLE === PARENT_TABLE) {
    return [];
  }
  return TERMS_BY_FIELD[name].flatMap(({gemCode: CHILD_CODE, parentCodes}) =>
    parentCodes.flatMap(parentCode => {
      const PARENT_CODE = getTerm(parentCode).gemCode;
      return PARENT_CODE && CHILD_CODE
        ? [{PARENT_TABLE, CHILD_TABLE, PARENT_CODE, CHILD_CODE}]
        : [];
    }),
  );
}

/** Returns the parent and child pairs that filter the desktop tool's drop-downs. */
export function listGemRules(): GemRule[] {
  return GEM_FIELD_COLUMNS.filter(({field}) => field.axis !== 'y').flatMap(({field}) =>
    listFieldRules(field.key),
  );
}
