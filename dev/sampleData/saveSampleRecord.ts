import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {createId} from '@/services/createId';
import {importPhoto} from '@/services/photos/importPhoto';
import {saveRecord, type RecordInput} from '@/services/records/saveRecord';
import type {ServiceContext} from '@/services/ServiceContext';
import type {Coordinate} from '@/types/geometry';
import type {Damage, Exposure, Photo, SurveyRecord} from '@/types/record';
import type {Attributes} from '@/types/taxonomy';
import type {Simulator} from '../standIns/createHeadlessPlatform';
import {DISTRICT_CENTER} from './generateFootprints';

export interface SampleRecord {
  coordinate?: Coordinate;
  attributes?: Attributes;
  exposure?: Partial<Exposure>;
  damage?: Partial<Damage>;
  comment?: string;
  /** One generated photo is stored for each caption. */
  photoCaptions?: string[];
}

/** Saves a record through the services that the editor uses. */
export async function saveSampleRecord(
  {context, simulator}: {context: ServiceContext; simulator: Simulator},
  projectId: string,
  sample: SampleRecord = {},
): Promise<SurveyRecord & {photos: Photo[]}> {
  const {coordinate = DISTRICT_CENTER, attributes = {}, comment = '', photoCaptions = []} = sample;
  const photos: Photo[] = [];
  const input: RecordInput = {
    projectId,
    recordId: createId(),
    location: {...coordinate, locationSource: 'crosshair', deviceAccuracyM: null},
    content: {
      attributes,
      exposure: {...EMPTY_CONTENT.exposure, ...sample.exposure},
      damage: {...EMPTY_CONTENT.damage, ...sample.damage},
      comment,
    },
    photos,
  };
  let record = await saveRecord(context, input);
  for (const caption of photoCaptions) {
    await importPhoto(context, {
      projectId,
      recordId: input.recordId,
      sourcePath: simulator.writeTemporaryPhoto(),
      commitPhoto: async photo => {
        photos.push({...photo, caption});
        record = await saveRecord(context, input);
      },
    });
  }
  return {...record, photos};
}
