import {FIELDS, type Field} from '@/domain/taxonomy/fields';
import type {FieldName} from '@/types/taxonomy';

/** Where GEM_OBJECT stores one taxonomy field. */
export interface GemFieldColumns {
  field: Field;
  /** Absent for the slope, which GEM stores as a bare number. */
  codeColumn?: string;
  num1Column?: string;
  num2Column?: string;
  /** The stored integer is the taxonomy's number times this factor. */
  scale: number;
}

const COLUMN_STEMS: Record<FieldName, string> = {
  direction: 'LLRS_QUAL',
  material_type: 'MAT_TYPE',
  material_technology: 'MAT_TECH',
  masonry_reinforcement: 'MAS_REIN',
  masonry_mortar: 'MAS_MORT',
  steel_connection: 'STEELCON',
  lateral_system: 'LLRS',
  ductility: 'LLRS_DCT',
  storeys_above_ground: 'STORY_AG',
  storeys_below_ground: 'STORY_BG',
  ground_floor_height: 'HT_GR_GF',
  ground_slope: 'SLOPE',
  construction_year: 'YR_BUILT',
  occupancy_type: 'OCCUPCY',
  occupancy_detail: 'OCCUPCY_DT',
  building_position: 'POSITION',
  plan_shape: 'PLAN_SHAPE',
  structural_regularity: 'STR_IRREG',
  plan_irregularity_primary: 'STR_HZIR_P',
  plan_irregularity_secondary: 'STR_HZIR_S',
  vertical_irregularity_primary: 'STR_VEIR_P',
  vertical_irregularity_secondary: 'STR_VEIR_S',
  exterior_wall_material: 'NONSTRCEXW',
  roof_shape: 'ROOF_SHAPE',
  roof_covering: 'ROOFCOVMAT',
  roof_system_material: 'ROOFSYSMAT',
  roof_system_type: 'ROOFSYSTYP',
  roof_connection: 'ROOF_CONN',
  floor_system_material: 'FLOOR_MAT',
  floor_system_type: 'FLOOR_TYPE',
  floor_connection: 'FLOOR_CONN',
  foundation_system: 'FOUNDN_SYS',
};

/** Longitudinal and transverse. */
const AXIS_SUFFIXES = {x: '_L', y: '_T'};

const CENTIMETRES_PER_METRE = 100;

function getFieldColumns(field: Field): GemFieldColumns {
  const stem = COLUMN_STEMS[field.name];
  if (field.name === 'ground_slope') {
    return {field, num1Column: stem, scale: 1};
  }
  if (field.numeric) {
    const scale = field.numeric.quantity === 'length' ? CENTIMETRES_PER_METRE : 1;
    return {
      field,
      codeColumn: `${stem}_Q`,
      num1Column: `${stem}_1`,
      num2Column: `${stem}_2`,
      scale,
    };
  }
  return {field, codeColumn: field.axis ? stem + AXIS_SUFFIXES[field.axis] : stem, scale: 1};
}

/** Each parent precedes its children. */
export const GEM_FIELD_COLUMNS = FIELDS.map(getFieldColumns);
