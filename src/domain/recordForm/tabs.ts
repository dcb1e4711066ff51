import type {Attributes, Axis, FieldKey, FieldName} from '@/types/taxonomy';
import {getKeys} from '../collections/getKeys';
import type {ValidatedKey} from '../record/validation';
import {FIELDS, getField, getFieldKeys} from '../taxonomy/fields';
import {getOptions} from '../taxonomy/options';

export type FormFieldKey = ValidatedKey | 'damageLevel';

export interface FormSection {
  /** Set for the section of one axis, while the directions are separate. */
  axis?: Axis;
  keys: FormFieldKey[];
}

function listKeys(...names: FieldName[]): FieldKey[] {
  return names.flatMap(getFieldKeys);
}

const KEYS_BY_TAB = {
  material: listKeys(
    'material_type',
    'material_technology',
    'masonry_reinforcement',
    'masonry_mortar',
    'steel_connection',
    'direction',
  ),
  lateralSystem: listKeys('lateral_system', 'ductility', 'direction'),
  height: listKeys(
    'storeys_above_ground',
    'construction_year',
    'storeys_below_ground',
    'ground_floor_height',
    'ground_slope',
  ),
  occupancy: listKeys('occupancy_type', 'occupancy_detail'),
  position: listKeys('building_position', 'plan_shape', 'foundation_system'),
  irregularity: listKeys(
    'structural_regularity',
    'plan_irregularity_primary',
    'plan_irregularity_secondary',
    'vertical_irregularity_primary',
    'vertical_irregularity_secondary',
  ),
  exteriorWalls: listKeys('exterior_wall_material'),
  roof: listKeys(
    'roof_shape',
    'roof_covering',
    'roof_system_material',
    'roof_system_type',
    'roof_connection',
  ),
  floor: listKeys('floor_system_material', 'floor_system_type', 'floor_connection'),
  exposure: [
    'planAreaM2',
    'dwellingCount',
    'replacementCost',
    'currency',
    'dayOccupants',
    'nightOccupants',
    'transitOccupants',
  ],
  damage: ['damageLevel', 'fatalities', 'injured', 'missing', 'notes'],
  comments: ['comment'],
} satisfies Record<string, FormFieldKey[]>;

export type FieldTabId = keyof typeof KEYS_BY_TAB;
export type TabId = 'essentials' | FieldTabId | 'photos';

export const TAB_IDS: TabId[] = ['essentials', ...getKeys(KEYS_BY_TAB), 'photos'];

export interface FormField {
  tabId: FieldTabId;
  key: FormFieldKey;
}

/** In the order of the tabs. */
export const FORM_FIELDS: FormField[] = getKeys(KEYS_BY_TAB).flatMap(tabId =>
  KEYS_BY_TAB[tabId].map(key => ({tabId, key})),
);

export function isAttributeKey(key: FormFieldKey): key is FieldKey {
  return FIELDS.some(field => field.key === key);
}

/** An imported value in a field that does not apply stays visible, so that it can be cleared. */
export function isFieldVisible(attributes: Attributes, key: FormFieldKey): boolean {
  return !isAttributeKey(key) || key in attributes || getOptions(attributes, key).length > 0;
}

function getAxis(key: FormFieldKey): Axis | undefined {
  return isAttributeKey(key) ? getField(key).axis : undefined;
}

export function hasDirectionalFields(tabId: FieldTabId): boolean {
  return KEYS_BY_TAB[tabId].some(key => getAxis(key) !== undefined);
}

/** Splits a tab into cards. While the directions are the same, the X fields stand for both axes. */
export function listSections(tabId: FieldTabId, areDirectionsSeparate: boolean): FormSection[] {
  const keys: FormFieldKey[] = KEYS_BY_TAB[tabId];
  if (!areDirectionsSeparate) {
    return [{keys: keys.filter(key => getAxis(key) !== 'y')}];
  }
  return ([undefined, 'x', 'y'] as const)
    .map(axis => ({axis, keys: keys.filter(key => getAxis(key) === axis)}))
    .filter(section => section.keys.length > 0);
}
