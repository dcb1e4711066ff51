import type {CommonErrorCode} from '@/domain/errors/commonErrorCode';

export const commonErrors: Record<CommonErrorCode, string> = {
  cancelled: 'Se canceló.',
  storageFull: 'No hay suficiente espacio de almacenamiento',
  fileUnavailable:
    'No se pudo abrir este archivo. Si está en la nube, descárguelo primero a este dispositivo.',
  databaseUnreadable: 'No se pudo abrir el archivo que contiene sus proyectos.',
  databaseTooNew: 'Sus proyectos se guardaron con una versión más reciente de Lintel.',
  projectNotFound: 'Este proyecto ya no existe.',
  recordNotFound: 'Este registro ya no existe.',
  invalidRecord: 'Este registro tiene un valor no válido. Corríjalo y guarde de nuevo.',
  invalidName: 'Este nombre está vacío o es demasiado largo.',
  photoUnreadable: 'No se pudo leer esta foto. Pruebe con otra.',
  photoMissing:
    'Una foto del Edificio {{sequenceNumber}} ({{surveyorLabel}}) ya no está en este dispositivo. Elimínela en la pestaña Fotos de ese edificio y vuelva a exportar.',
  exportFailed: 'No se pudo completar la exportación y no se compartió nada. Inténtelo de nuevo.',
};
