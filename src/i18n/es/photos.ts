import type {photos as english} from '../en/photos';

export const photos: typeof english = {
  openCamera: 'Abrir la cámara',
  camera: 'Cámara',
  gallery: 'Galería',
  shutter: 'Tomar foto',
  count_one: '{{count, number}} foto',
  count_other: '{{count, number}} fotos',
  empty: 'Aún no hay fotos',
  emptyDescription: 'Fotografíe la fachada, la estructura y los daños.',
  adding: 'Agregando fotos…',
  view: 'Ver la foto {{number}}',
  delete: 'Eliminar la foto {{number}}',
  deleteTitle: '¿Eliminar esta foto?',
  caption: 'Descripción',
  captionFor: 'Descripción de la foto {{number}}',
  position: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  permissionDenied:
    'Lintel no tiene permiso para usar la cámara. Concédalo en los ajustes o elija fotos de la galería.',
  cameraFailed: 'No se pudo iniciar la cámara. Aún puede elegir fotos de la galería.',
};
