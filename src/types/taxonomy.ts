import type {Language} from './settings';

export type AttributeCode =
  | 'DIRECTION'
  | 'MAT'
  | 'LLRS'
  | 'DUC'
  | 'HEIGHT'
  | 'YEAR'
  | 'OCCUPY'
  | 'POSITION'
  | 'PLAN_SHAPE'
  | 'IRREG'
  | 'EXT_WALL'
  | 'ROOF'
  | 'FLOOR'
  | 'FOUNDN';

export type Axis = 'x' | 'y';

/** Fields that hold one value for each axis of the building. */
export type DirectionalFieldName =
  | 'material_type'
  | 'material_technology'
  | 'masonry_reinforcement'
  | 'masonry_mortar'
  | 'steel_connection'
  | 'lateral_system'
  | 'ductility';

export type PlainFieldName =
  | 'direction'
  | 'storeys_above_ground'
  | 'storeys_below_ground'
  | 'ground_floor_height'
  | 'ground_slope'
  | 'construction_year'
  | 'occupancy_type'
  | 'occupancy_detail'
  | 'building_position'
  | 'plan_shape'
  | 'structural_regularity'
  | 'plan_irregularity_primary'
  | 'plan_irregularity_secondary'
  | 'vertical_irregularity_primary'
  | 'vertical_irregularity_secondary'
  | 'exterior_wall_material'
  | 'roof_shape'
  | 'roof_covering'
  | 'roof_system_material'
  | 'roof_system_type'
  | 'roof_connection'
  | 'floor_system_material'
  | 'floor_system_type'
  | 'floor_connection'
  | 'foundation_system';

export type FieldName = DirectionalFieldName | PlainFieldName;

/** Identifies one value of a record: a field, with its axis if the field is directional. */
export type FieldKey = `${DirectionalFieldName}_${Axis}` | PlainFieldName;

export interface TaxonomyTerm {
  code: string;
  /** The term is offered under any of these codes, or always if the list is empty. */
  parentCodes: string[];
  /** True for the code that stands for an unset field. Not every code that ends in 99 does. */
  isUnknown: boolean;
  /** The code in GEM's database, or null if that database has no equivalent. */
  gemCode: string | null;
  label: Record<Language, string>;
}

/** In a numeric field, `code` is the qualifier and `num2` is the upper bound of a range. */
export interface AttributeValue {
  code: string;
  num1?: number;
  num2?: number;
}

/** An absent key is unset. A value that applies to both directions is stored for each axis. */
export type Attributes = Partial<Record<FieldKey, AttributeValue>>;

export type Qualifier = 'exact' | 'between' | 'approx' | 'before';

export interface NumberRange {
  min: number;
  max: number;
  isInteger: boolean;
}
