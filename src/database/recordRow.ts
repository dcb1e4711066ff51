import {getRecordStatus} from '@/domain/record/recordStatus';
import {buildSearchText} from '@/domain/record/search';
import {getStoreyCount} from '@/domain/taxonomy/attributes';
import {buildTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import type {
  DamageLevel,
  LocationSource,
  RecordStatus,
  StoredRecord,
  SurveyRecord,
} from '@/types/record';
import type {ExposureModelInput} from '@/types/recordFilter';
import type {Attributes} from '@/types/taxonomy';
import {fromJsonColumn, toJsonColumn} from './sql';

export interface RecordRow {
  project_id: string;
  id: string;
  sequence_number: number;
  surveyor_label: string;
  lat: number;
  lon: number;
  location_source: LocationSource;
  device_accuracy_m: number | null;
  attributes: string;
  replacement_cost: number | null;
  currency: string | null;
  day_occupants: number | null;
  night_occupants: number | null;
  transit_occupants: number | null;
  dwelling_count: number | null;
  plan_area_m2: number | null;
  is_plan_area_typed: number;
  damage_level: DamageLevel | null;
  fatalities: number | null;
  injured: number | null;
  missing: number | null;
  damage_notes: string | null;
  comment: string | null;
  footprint_id: number | null;
  footprint_properties: string | null;
  retained_gem_values: string | null;
  created_at: number;
  updated_at: number;
  deleted_at: number | null;
  is_local: number;
  export_state: SurveyRecord['exportState'];
  status: RecordStatus;
  taxonomy_string: string | null;
  material_code: string | null;
  occupancy_code: string | null;
  storey_count: number | null;
  search_text: string;
}

export function toRecordRow(record: SurveyRecord): RecordRow {
  const {attributes, exposure, damage} = record;
  return {
    project_id: record.projectId,
    id: record.id,
    sequence_number: record.sequenceNumber,
    surveyor_label: record.surveyorLabel,
    lat: record.lat,
    lon: record.lon,
    location_source: record.locationSource,
    device_accuracy_m: record.deviceAccuracyM,
    attributes: JSON.stringify(attributes),
    replacement_cost: exposure.replacementCost,
    currency: exposure.currency,
    day_occupants: exposure.dayOccupants,
    night_occupants: exposure.nightOccupants,
    transit_occupants: exposure.transitOccupants,
    dwelling_count: exposure.dwellingCount,
    plan_area_m2: exposure.planAreaM2,
    is_plan_area_typed: Number(exposure.isPlanAreaTyped),
    damage_level: damage.damageLevel,
    fatalities: damage.fatalities,
    injured: damage.injured,
    missing: damage.missing,
    damage_notes: damage.notes || null,
    comment: record.comment || null,
    footprint_id: record.footprintId,
    footprint_properties: toJsonColumn(record.footprintProperties),
    retained_gem_values: toJsonColumn(record.retainedGemValues),
    created_at: record.createdAt,
    updated_at: record.updatedAt,
    deleted_at: record.deletedAt,
    is_local: Number(record.isLocal),
    export_state: record.exportState,
    status: getRecordStatus(attributes),
    taxonomy_string: buildTaxonomyString(attributes) || null,
    material_code: (attributes.material_type_x ?? attributes.material_type_y)?.code ?? null,
    occupancy_code: attributes.occupancy_type?.code ?? null,
    storey_count: getStoreyCount(attributes),
    search_text: buildSearchText(record),
  };
}

export function fromRecordRow(row: RecordRow): StoredRecord {
  return {
    projectId: row.project_id,
    id: row.id,
    sequenceNumber: row.sequence_number,
    surveyorLabel: row.surveyor_label,
    lat: row.lat,
    lon: row.lon,
    locationSource: row.location_source,
    deviceAccuracyM: row.device_accuracy_m,
    attributes: JSON.parse(row.attributes) as Attributes,
    exposure: {
      replacementCost: row.replacement_cost,
      currency: row.currency,
      dayOccupants: row.day_occupants,
      nightOccupants: row.night_occupants,
      transitOccupants: row.transit_occupants,
      dwellingCount: row.dwelling_count,
      planAreaM2: row.plan_area_m2,
      isPlanAreaTyped: row.is_plan_area_typed === 1,
    },
    damage: {
      damageLevel: row.damage_level,
      fatalities: row.fatalities,
      injured: row.injured,
      missing: row.missing,
      notes: row.damage_notes ?? '',
    },
    comment: row.comment ?? '',
    footprintId: row.footprint_id,
    footprintProperties: fromJsonColumn(row.footprint_properties),
    retainedGemValues: fromJsonColumn(row.retained_gem_values),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    isLocal: row.is_local === 1,
    exportState: row.export_state,
    status: row.status,
    taxonomyString: row.taxonomy_string ?? '',
  };
}

export const EXPOSURE_INPUT_COLUMNS: Record<ExposureModelInput, keyof RecordRow> = {
  replacementCost: 'replacement_cost',
  currency: 'currency',
  planAreaM2: 'plan_area_m2',
  storeyCount: 'storey_count',
  dayOccupants: 'day_occupants',
  nightOccupants: 'night_occupants',
  transitOccupants: 'transit_occupants',
};
