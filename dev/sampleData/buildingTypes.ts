import type {FieldName} from '@/types/taxonomy';

export interface BuildingType {
  /** Relative frequency in the district. */
  weight: number;
  storeyRange: [min: number, max: number];
  yearRange: [min: number, max: number];
  costPerM2: number;
  codes: Partial<Record<FieldName, string>>;
}

export const BUILDING_TYPES: BuildingType[] = [
  {
    weight: 4,
    storeyRange: [1, 3],
    yearRange: [1965, 2020],
    costPerM2: 450,
    codes: {
      material_type: 'MCF',
      material_technology: 'CBH',
      lateral_system: 'LWAL',
      occupancy_type: 'RES',
      occupancy_detail: 'RES1',
      roof_shape: 'RSH1',
      roof_system_material: 'RC',
    },
  },
  {
    weight: 3,
    storeyRange: [2, 6],
    yearRange: [1970, 2015],
    costPerM2: 650,
    codes: {
      material_type: 'CR',
      material_technology: 'CIP',
      lateral_system: 'LFINF',
      ductility: 'DNO',
      occupancy_type: 'MIX',
      roof_shape: 'RSH1',
      floor_system_material: 'FC',
    },
  },
  {
    weight: 2,
    storeyRange: [1, 2],
    yearRange: [1880, 1950],
    costPerM2: 550,
    codes: {
      material_type: 'MUR',
      material_technology: 'CLBRS',
      masonry_mortar: 'MOL',
      lateral_system: 'LWAL',
      occupancy_type: 'COM',
      roof_system_material: 'RWO',
    },
  },
  {
    weight: 1,
    storeyRange: [1, 1],
    yearRange: [1930, 1990],
    costPerM2: 250,
    codes: {
      material_type: 'W',
      material_technology: 'WLI',
      lateral_system: 'LPB',
      occupancy_type: 'RES',
      roof_shape: 'RSH2',
    },
  },
  {
    weight: 1,
    storeyRange: [1, 2],
    yearRange: [1985, 2020],
    costPerM2: 500,
    codes: {
      material_type: 'S',
      material_technology: 'SR',
      lateral_system: 'LFBR',
      occupancy_type: 'IND',
      roof_system_material: 'RME',
    },
  },
];
