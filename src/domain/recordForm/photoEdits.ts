import type {Photo} from '@/types/record';
import type {RecordForm} from '@/types/recordForm';

export function appendPhoto(form: RecordForm, photo: Photo): RecordForm {
  return {...form, photos: [...form.photos, photo]};
}

export function removePhoto(form: RecordForm, photoId: string): RecordForm {
  return {...form, photos: form.photos.filter(photo => photo.id !== photoId)};
}

export function setPhotoCaption(form: RecordForm, photoId: string, caption: string): RecordForm {
  return {
    ...form,
    photos: form.photos.map(photo => (photo.id === photoId ? {...photo, caption} : photo)),
  };
}
