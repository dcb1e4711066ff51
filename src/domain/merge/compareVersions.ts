import type {PortableRecord} from '@/types/projectExport';
import type {DetailKey, MergeSide, ValueDifference} from '@/types/projectImport';
import type {Photo} from '@/types/record';
import {getKeys} from '../getKeys';
import {listChangedKeys} from '../taxonomy/attributes';

export interface RecordVersion {
  record: PortableRecord;
  photos: readonly Pick<Photo, 'id' | 'caption'>[];
}

export interface VersionComparison {
  differences: ValueDifference[];
  /** `local` if the versions are identical. */
  laterSide: MergeSide;
}

/** A derived plan area depends on the layers of a device, so it is not content. */
function getComparedDetails({
  exposure,
  damage,
  comment,
}: PortableRecord): Record<DetailKey, string | number | null> {
  const {isPlanAreaTyped, planAreaM2, ...otherExposure} = exposure;
  return {planAreaM2: isPlanAreaTyped ? planAreaM2 : null, ...otherExposure, ...damage, comment};
}

function listIdentityDifferences(
  local: PortableRecord,
  incoming: PortableRecord,
): ValueDifference[] {
  const differences: ValueDifference[] = [];
  if (local.lat !== incoming.lat || local.lon !== incoming.lon) {
    differences.push({
      kind: 'location',
      key: 'location',
      local: {lat: local.lat, lon: local.lon},
      incoming: {lat: incoming.lat, lon: incoming.lon},
    });
  }
  if (local.surveyorLabel !== incoming.surveyorLabel) {
    differences.push({
      kind: 'surveyor',
      key: 'surveyor',
      local: local.surveyorLabel,
      incoming: incoming.surveyorLabel,
    });
  }
  return differences;
}

function listAttributeDifferences(
  {attributes: local}: PortableRecord,
  {attributes: incoming}: PortableRecord,
): ValueDifference[] {
  return listChangedKeys(local, incoming).map(key => ({
    kind: 'attribute',
    key,
    local: local[key],
    incoming: incoming[key],
  }));
}

function listDetailDifferences(
  localRecord: PortableRecord,
  incomingRecord: PortableRecord,
): ValueDifference[] {
  const local = getComparedDetails(localRecord);
  const incoming = getComparedDetails(incomingRecord);
  return getKeys(local)
    .filter(key => local[key] !== incoming[key])
    .map(key => ({kind: 'detail', key, local: local[key], incoming: incoming[key]}));
}

function listGemValueDifferences(
  {retainedGemValues: local}: PortableRecord,
  {retainedGemValues: incoming}: PortableRecord,
): ValueDifference[] {
  return Object.keys({...local, ...incoming})
    .filter(key => local?.[key] !== incoming?.[key])
    .sort()
    .map(key => ({
      kind: 'gemValue',
      key,
      local: local?.[key] ?? null,
      incoming: incoming?.[key] ?? null,
    }));
}

/** Photos are combined, so a photo that only one side has is no difference. */
function listCaptionDifferences(
  localVersion: RecordVersion,
  incomingVersion: RecordVersion,
): ValueDifference[] {
  const captionsById = new Map(incomingVersion.photos.map(photo => [photo.id, photo.caption]));
  return localVersion.photos
    .map(({id, caption}) => ({
      kind: 'caption' as const,
      key: id,
      local: caption,
      incoming: captionsById.get(id) ?? caption,
    }))
    .filter(({local, incoming}) => local !== incoming)
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}

/** Equal values are left out, which does not affect the order of the two texts. */
function toCanonicalText(
  record: PortableRecord,
  differences: ValueDifference[],
  side: MergeSide,
): string {
  const values = differences.map(difference => {
    if (difference.kind !== 'attribute') {
      return [difference[side]];
    }
    const value = difference[side];
    return [value?.code, value?.num1, value?.num2];
  });
  const {sequenceNumber, createdAt, locationSource, deviceAccuracyM, exposure} = record;
  return JSON.stringify([
    values,
    sequenceNumber,
    createdAt,
    locationSource,
    deviceAccuracyM,
    exposure.isPlanAreaTyped,
  ]);
}

/** Orders two versions by `updatedAt`, then by canonical content, so every device agrees. */
export function compareVersions(local: RecordVersion, incoming: RecordVersion): VersionComparison {
  const differences = [
    ...listIdentityDifferences(local.record, incoming.record),
    ...listAttributeDifferences(local.record, incoming.record),
    ...listDetailDifferences(local.record, incoming.record),
    ...listGemValueDifferences(local.record, incoming.record),
    ...listCaptionDifferences(local, incoming),
  ];
  const isIncomingLater =
    local.record.updatedAt === incoming.record.updatedAt
      ? toCanonicalText(incoming.record, differences, 'incoming') >
        toCanonicalText(local.record, differences, 'local')
      : incoming.record.updatedAt > local.record.updatedAt;
  return {differences, laterSide: isIncomingLater ? 'incoming' : 'local'};
}
