import type {PortableRecord} from '@/types/projectExport';
import type {SurveyRecord} from '@/types/record';

export function toPortableRecord(record: SurveyRecord): PortableRecord {
  return {
    id: record.id,
    sequenceNumber: record.sequenceNumber,
    surveyorLabel: record.surveyorLabel,
    lat: record.lat,
    lon: record.lon,
    locationSource: record.locationSource,
    deviceAccuracyM: record.deviceAccuracyM,
    attributes: record.attributes,
    exposure: record.exposure,
    damage: record.damage,
    comment: record.comment,
    footprintProperties: record.footprintProperties,
    retainedGemValues: record.retainedGemValues,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  };
}
