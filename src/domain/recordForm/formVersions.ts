import type {Photo, SurveyRecord} from '@/types/record';
import type {RecordForm, UnsavedEdit} from '@/types/recordForm';
import {getKeys} from '../collections/getKeys';
import {hasSeparateDirections, listChangedKeys} from '../taxonomy/attributes';
import {parseTypedNumber} from '../text/parseTypedNumber';
import {getDetails, setFootprintArea} from './detailEdits';

export function createForm(record: SurveyRecord, photos: Photo[]): RecordForm {
  const {lat, lon, locationSource, deviceAccuracyM, attributes, exposure, damage, comment} = record;
  return {
    location: {lat, lon, locationSource, deviceAccuracyM},
    content: {attributes, exposure, damage, comment},
    photos,
    areDirectionsSeparate: hasSeparateDirections(attributes),
    footprintAreaM2: exposure.isPlanAreaTyped ? null : exposure.planAreaM2,
    typedTexts: {},
  };
}

export function areLocationsEqual(first: RecordForm, second: RecordForm): boolean {
  return first.location.lat === second.location.lat && first.location.lon === second.location.lon;
}

/** A derived plan area is left out: it changes with the layers, without any edit. */
function areDetailsEqual(first: RecordForm, second: RecordForm): boolean {
  const firstDetails = getDetails(setFootprintArea(first, null));
  const secondDetails = getDetails(setFootprintArea(second, null));
  return getKeys(firstDetails).every(key => firstDetails[key] === secondDetails[key]);
}

function findPhoto({photos}: RecordForm, photoId: string): Photo | undefined {
  return photos.find(photo => photo.id === photoId);
}

function arePhotosEqual(first: RecordForm, second: RecordForm): boolean {
  return (
    first.photos.length === second.photos.length &&
    first.photos.every(photo => findPhoto(second, photo.id)?.caption === photo.caption)
  );
}

/** True if saving either form gives the same record. */
export function areFormsEqual(first: RecordForm, second: RecordForm): boolean {
  return (
    areLocationsEqual(first, second) &&
    listChangedKeys(first.content.attributes, second.content.attributes).length === 0 &&
    areDetailsEqual(first, second) &&
    arePhotosEqual(first, second)
  );
}

/** Returns the form of an unsaved edit, adapted to what may have changed since it was stored. */
export function recoverForm(
  {baseForm, form}: Pick<UnsavedEdit, 'baseForm' | 'form'>,
  savedForm: RecordForm,
): RecordForm {
  // Save must neither delete a photo that a merge added nor restore one whose file it removed.
  const keptPhotos = form.photos
    .filter(({id}) => findPhoto(savedForm, id) || !findPhoto(baseForm, id))
    // A photo that merges removed and then restored has a new file.
    .map(photo => ({...photo, ...findPhoto(savedForm, photo.id), caption: photo.caption}));
  const addedPhotos = savedForm.photos.filter(({id}) => !findPhoto(baseForm, id));
  // The units may have changed, so each parsed number is displayed from its metric value.
  const unparsedTexts = Object.entries(form.typedTexts).filter(
    ([, text]) => parseTypedNumber(text).kind !== 'number',
  );
  return {
    ...form,
    photos: [...keptPhotos, ...addedPhotos],
    typedTexts: Object.fromEntries(unparsedTexts),
  };
}
