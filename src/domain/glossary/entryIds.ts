import type {FieldName} from '@/types/taxonomy';

const FIELD_ENTRY_IDS: Record<FieldName, string> = {
  direction: 'description_of_the_direction',
  material_type: 'material_type',
  material_technology: 'material_technology',
  masonry_reinforcement: 'MR',
  masonry_mortar: 'mortar',
  steel_connection: 'material_properties',
  lateral_system: 'type_of_lateral_load_resisting_system',
  ductility: 'system_ductility',
  storeys_above_ground: 'H',
  storeys_below_ground: 'HB',
  ground_floor_height: 'HF',
  ground_slope: 'slope_of_the_ground_general',
  construction_year: 'date_of_construction_or_retrofit',
  occupancy_type: 'building_occupancy_class_general',
  occupancy_detail: 'building_occupancy_class_detail',
  building_position: 'building_position_within_a_block',
  plan_shape: 'shape_of_the_building_plan',
  structural_regularity: 'regular_or_irregular',
  plan_irregularity_primary: 'IRPP',
  plan_irregularity_secondary: 'IRPS',
  vertical_irregularity_primary: 'IRVP',
  vertical_irregularity_secondary: 'IRVS',
  exterior_wall_material: 'exterior_walls',
  roof_shape: 'roof_shape',
  roof_covering: 'roof_covering',
  roof_system_material: 'roof_system_material',
  roof_system_type: 'roof_system_type',
  roof_connection: 'roof_connections',
  floor_system_material: 'floor_system_material',
  floor_system_type: 'floor_system_type',
  floor_connection: 'floor_connections',
  foundation_system: 'foundation_system',
};

export function getFieldEntryId(fieldName: FieldName): string {
  return FIELD_ENTRY_IDS[fieldName];
}

/** Irregularity codes that differ only in their prefix (`IRPP:TOR`, `IRPS:TOR`) share an entry. */
export function getTermEntryId(termCode: string): string {
  return termCode.slice(termCode.indexOf(':') + 1);
}
