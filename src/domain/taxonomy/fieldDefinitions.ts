import type {
  AttributeCode,
  DirectionalFieldName,
  FieldName,
  PlainFieldName,
  Qualifier,
} from '@/types/taxonomy';
import type {Quantity} from '../units';

export interface NumericDefinition {
  /** The qualifier of each code that takes numbers. */
  qualifiers: Partial<Record<string, Qualifier>>;
  min: number;
  max: number | 'currentYear';
  isInteger: boolean;
  /** Set if the number is converted between metres and feet. */
  quantity?: Quantity;
}

export interface FieldDefinition<Parent extends FieldName = FieldName> {
  attribute: AttributeCode;
  /** The field whose code decides which terms this field offers. */
  parent?: Parent;
  /** True if a parent change clears this field only when its value is no longer allowed. */
  isKeptWhileAllowed?: boolean;
  /** The code written for the unset field, where no term is marked unknown. */
  defaultCode?: string;
  numeric?: NumericDefinition;
}

export const DIRECTIONAL_FIELDS: Record<
  DirectionalFieldName,
  FieldDefinition<DirectionalFieldName>
> = {
  material_type: {attribute: 'MAT'},
  material_technology: {attribute: 'MAT', parent: 'material_type'},
  masonry_reinforcement: {attribute: 'MAT', parent: 'material_type'},
  masonry_mortar: {attribute: 'MAT', parent: 'material_type'},
  steel_connection: {attribute: 'MAT', parent: 'material_type'},
  lateral_system: {attribute: 'LLRS', parent: 'material_type', isKeptWhileAllowed: true},
  ductility: {attribute: 'DUC', parent: 'lateral_system'},
};

/** These fields need a known storey count, but do not depend on its qualifier. */
const HEIGHT_DETAIL = {
  attribute: 'HEIGHT',
  parent: 'storeys_above_ground',
  isKeptWhileAllowed: true,
} as const;

/** In the order of the taxonomy string, which puts each parent before its children. */
export const PLAIN_FIELDS: Record<PlainFieldName, FieldDefinition<PlainFieldName>> = {
  direction: {attribute: 'DIRECTION'},
  storeys_above_ground: {
    attribute: 'HEIGHT',
    numeric: {
      qualifiers: {HEX: 'exact', HBET: 'between', HAPP: 'approx'},
      min: 1,
      max: 200,
      isInteger: true,
    },
  },
  storeys_below_ground: {
    ...HEIGHT_DETAIL,
    numeric: {
      qualifiers: {HBEX: 'exact', HBBET: 'between', HBAPP: 'approx'},
      min: 0,
      max: 200,
      isInteger: true,
    },
  },
  ground_floor_height: {
    ...HEIGHT_DETAIL,
    numeric: {
      qualifiers: {HFEX: 'exact', HFBET: 'between', HFAPP: 'approx'},
      min: 0,
      max: 100,
      isInteger: false,
      quantity: 'length',
    },
  },
  ground_slope: {
    ...HEIGHT_DETAIL,
    numeric: {qualifiers: {HD: 'exact'}, min: 0, max: 90, isInteger: true},
  },
  construction_year: {
    attribute: 'YEAR',
    numeric: {
      qualifiers: {YEX: 'exact', YBET: 'between', YAPP: 'approx', YPRE: 'before'},
      min: 1000,
      max: 'currentYear',
      isInteger: true,
    },
  },
  occupancy_type: {attribute: 'OCCUPY'},
  occupancy_detail: {attribute: 'OCCUPY', parent: 'occupancy_type'},
  building_position: {attribute: 'POSITION'},
  plan_shape: {attribute: 'PLAN_SHAPE'},
  structural_regularity: {attribute: 'IRREG'},
  plan_irregularity_primary: {
    attribute: 'IRREG',
    parent: 'structural_regularity',
    defaultCode: 'IRPP:IRN',
  },
  plan_irregularity_secondary: {
    attribute: 'IRREG',
    parent: 'plan_irregularity_primary',
    defaultCode: 'IRPS:IRN',
  },
  vertical_irregularity_primary: {
    attribute: 'IRREG',
    parent: 'structural_regularity',
    defaultCode: 'IRVP:IRN',
  },
  vertical_irregularity_secondary: {
    attribute: 'IRREG',
    parent: 'vertical_irregularity_primary',
    defaultCode: 'IRVS:IRN',
  },
  exterior_wall_material: {attribute: 'EXT_WALL'},
  roof_shape: {attribute: 'ROOF'},
  roof_covering: {attribute: 'ROOF'},
  roof_system_material: {attribute: 'ROOF'},
  roof_system_type: {attribute: 'ROOF', parent: 'roof_system_material'},
  roof_connection: {attribute: 'ROOF'},
  floor_system_material: {attribute: 'FLOOR'},
  floor_system_type: {attribute: 'FLOOR', parent: 'floor_system_material'},
  floor_connection: {attribute: 'FLOOR'},
  foundation_system: {attribute: 'FOUNDN'},
};
