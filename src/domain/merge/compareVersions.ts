import type {PortableRecord} from '@/types/projectExport';
import type {CaptionVersion, DetailKey, MergeSide, ValueDifference} from '@/types/projectImport';
import {getKeys} from '../collections/getKeys';
import {listChangedKeys} from '../taxonomy/attributes';

interface RecordVersion {
  record: PortableRecord;
  photos: readonly CaptionVersion[];
}

interface VersionComparison {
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

/**
 * A caption has its own time, because a record's latest version may come from a device that never
 * had the photo. Returns `local` if both are identical.
 */
export function findLaterCaptionSide(local: CaptionVersion, incoming: CaptionVersion): MergeSide {
  const isIncomingLater =
    local.updatedAt === incoming.updatedAt
      ? incoming.caption > local.caption
      : incoming.updatedAt > local.updatedAt;
  return isIncomingLater ? 'incoming' : 'local';
}

/** Photos are combined, so a photo that only one side has is no difference. */
function compareCaptions(
  localVersion: RecordVersion,
  incomingVersion: RecordVersion,
): {difference: ValueDifference; laterSide: MergeSide}[] {
  const incomingById = new Map(incomingVersion.photos.map(photo => [photo.id, photo]));
  return localVersion.photos.flatMap(local => {
    const incoming = incomingById.get(local.id);
    if (!incoming || incoming.caption === local.caption) {
      return [];
    }
    return {
      difference: {
        kind: 'caption',
        key: local.id,
        local: local.caption,
        incoming: incoming.caption,
      },
      laterSide: findLaterCaptionSide(local, incoming),
    };
  });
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

/** Returns null if the records are identical. */
function findLaterRecordSide(
  local: PortableRecord,
  incoming: PortableRecord,
  differences: ValueDifference[],
): MergeSide | null {
  if (local.updatedAt !== incoming.updatedAt) {
    return incoming.updatedAt > local.updatedAt ? 'incoming' : 'local';
  }
  const localText = toCanonicalText(local, differences, 'local');
  const incomingText = toCanonicalText(incoming, differences, 'incoming');
  if (localText === incomingText) {
    return null;
  }
  return incomingText > localText ? 'incoming' : 'local';
}

/** Orders two versions by `updatedAt`, then by canonical content, so every device agrees. */
export function compareVersions(local: RecordVersion, incoming: RecordVersion): VersionComparison {
  const differences = [
    ...listIdentityDifferences(local.record, incoming.record),
    ...listAttributeDifferences(local.record, incoming.record),
    ...listDetailDifferences(local.record, incoming.record),
    ...listGemValueDifferences(local.record, incoming.record),
  ];
  const captions = compareCaptions(local, incoming);
  const laterSide =
    findLaterRecordSide(local.record, incoming.record, differences) ??
    captions[0]?.laterSide ??
    'local';
  // A caption that is later on the other side was never part of the later version: no conflict.
  const conflicts = captions.filter(caption => caption.laterSide === laterSide);
  return {differences: [...differences, ...conflicts.map(({difference}) => difference)], laterSide};
}
