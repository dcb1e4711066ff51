import type {projects as english} from '../en/projects';

export const projects: typeof english = {
  tagline: 'Inventario de edificios',
  glossary: 'Glosario',
  empty: 'Cree su primer proyecto.',
  emptyDescription:
    'Un proyecto reúne los edificios, las fotos y los mapas de una inspección. Se guarda en este dispositivo y funciona sin conexión.',
  newProject: 'Nuevo proyecto',
  create: 'Crear proyecto',
  renameTitle: 'Cambiar nombre del proyecto',
  name: 'Nombre del proyecto',
  nameExample: 'Por ejemplo, Centro histórico',
  surveyor: 'Inspector',
  surveyorExample: 'Su nombre o el de su equipo',
  surveyorHint: 'Se guarda con cada edificio que agregue desde ahora.',
  lastEdit: '{{surveyor}} · editado: {{time}}',
  buildingUnit_one: 'edificio',
  buildingUnit_other: 'edificios',
  exported: 'Exportado',
  notExported_one: '{{count, number}} sin exportar',
  notExported_other: '{{count, number}} sin exportar',
  footprintsSurveyed: '{{percent}} de las huellas inspeccionadas',
  menu: 'Opciones de {{name}}',
  summary: 'Resumen',
  merge: 'Combinar en este proyecto',
  deleteTitle: '¿Eliminar “{{name}}”?',
  deleteMessage:
    'Sus edificios, fotos y capas se borrarán de este dispositivo. Esto no se puede deshacer.',
  deleteWarning_one: '{{count, number}} edificio no se ha exportado y se perderá.',
  deleteWarning_other: '{{count, number}} edificios no se han exportado y se perderán.',
  exportFirst: 'Exportar primero',
  deleted: 'Proyecto eliminado',
};
