import type {projectImport as english} from '../en/projectImport';

export const projectImport: typeof english = {
  start: 'Restaure un respaldo o combine el trabajo de su equipo.',
  startMerge: 'Agregue el trabajo de su equipo a “{{name}}”.',
  startDescription:
    'Elija un zip exportado por Lintel, o un .db3 o zip de la aplicación Android o la herramienta de escritorio de GEM. Verá los cambios antes de guardar nada.',
  chooseFile: 'Elegir archivo',
  stages: {open: 'Leyendo el archivo…', plan: 'Comparando…', apply: 'Importando…'},
  exportedBy: 'Exportado por {{surveyor}} el {{time}}',
  gemDatabase: 'Base de datos de las herramientas de GEM',
  photoCount_one: '{{count, number}} foto',
  photoCount_other: '{{count, number}} fotos',
  layerCount_one: '{{count, number}} capa',
  layerCount_other: '{{count, number}} capas',
  favouriteCount_one: '{{count, number}} favorito',
  favouriteCount_other: '{{count, number}} favoritos',
  target: 'Importar en',
  targetLabel: 'Importar en: {{name}}',
  newProjectDescription: 'Sus otros proyectos no cambian',
  sameSurvey: 'Misma inspección',
  otherSurvey:
    'Este archivo viene de otro proyecto. Confirme que sus edificios pertenecen a “{{name}}”: la combinación no se puede deshacer.',
  outcomes: {new: 'Nuevos', updated: 'Actualizados', unchanged: 'Iguales', older: 'Antiguos'},
  newPhotos_one: 'Se agregará {{count, number}} foto.',
  newPhotos_other: 'Se agregarán {{count, number}} fotos.',
  deletionsBelow_one: 'Revise {{count, number}} eliminación más abajo.',
  deletionsBelow_other: 'Revise {{count, number}} eliminaciones más abajo.',
  includeSetup: 'Agregar capas y favoritos',
  tabs: {
    differences: 'Diferencias ({{count, number}})',
    deletions: 'Eliminaciones ({{count, number}})',
    notices: 'Sin equivalente ({{count, number}})',
  },
  tabHints: {
    differences:
      'Está seleccionada la edición más reciente. Las fotos se combinan en cualquier caso.',
    deletions:
      'Lo eliminado en cualquiera de los lados sigue eliminado, salvo que alguien decida conservarlo.',
    notices: 'Estos valores del archivo no tienen equivalente en Lintel.',
  },
  setAll: 'Elegir todos',
  setAllChoices: {
    suggested: 'Usar las opciones sugeridas',
    local: 'Conservar todas las versiones del dispositivo',
    incoming: 'Usar todas las versiones del archivo',
    keep: 'Conservar todo',
    delete: 'Eliminar todo',
  },
  sides: {local: 'Este dispositivo', incoming: 'Archivo'},
  choices: {
    local: 'Conservar la del dispositivo',
    incoming: 'Usar la del archivo',
    keep: 'Conservar',
    delete: 'Eliminar',
  },
  restoreChoices: {keep: 'Restaurar', delete: 'No restaurar'},
  laterEdit: 'Más reciente',
  differenceLabel: '{{label}}. Este dispositivo: {{local}}. Archivo: {{incoming}}.',
  notSet: 'Sin valor',
  location: 'Ubicación (a {{distance}} de distancia)',
  caption: 'Descripción de la foto',
  gemColumn: 'Columna {{column}} de GEM',
  photoOf: 'Foto de {{title}}',
  deletedOn: {
    local: 'Se eliminó en este proyecto el {{time}}',
    incoming: 'Se eliminó en el archivo el {{time}}',
  },
  keptInFile: 'Después, alguien decidió anular la eliminación.',
  editedAfterDeletion: 'Se editó después, el {{time}}',
  laterEditTitle_one: '{{count, number}} edificio se editó después de eliminarse',
  laterEditTitle_other: '{{count, number}} edificios se editaron después de eliminarse',
  laterEditMessage_one:
    'Al eliminarlo se descarta también ese trabajo. Es el primero en Eliminaciones.',
  laterEditMessage_other:
    'Al eliminarlos se descarta también ese trabajo. Son los primeros en Eliminaciones.',
  keepAndContinue: 'Conservar y continuar',
  deleteAndContinue: 'Eliminar y continuar',
  noticeReasons: {
    layerMissing: 'Esta capa no está en el archivo. Importe el zip original para obtenerla.',
    recordSkipped:
      'Se omite este edificio: su ubicación no es válida, o su identificador falta o está repetido.',
    extraDataInvalid:
      'Los datos de Lintel sobre este edificio están dañados; solo se importan las columnas de GEM.',
    dropped:
      'Se omite: Lintel no tiene un campo para este valor, o no es válido junto con los demás.',
    adjusted: 'Se importa como {{importedValue}}',
    mediaUnreadable: 'Se omite: no es una foto que Lintel pueda leer.',
    mediaMissing:
      'Esta foto no está en el archivo. Comprima la base de datos junto con su carpeta gemmedia para obtenerla.',
    unusedRow: 'Se omite: repite otra fila, o su edificio falta o está vacío.',
    projectCombined:
      'Los edificios de este proyecto se importan con los demás. Se omite su nombre.',
    copiedFromInjured:
      'Se omite: la aplicación Android de GEM guarda aquí por error el número de heridos.',
    retained: 'Se conserva para las exportaciones a GEM, pero no aparece en el formulario.',
  },
  merge: 'Combinar',
  leaveTitle: '¿Salir sin importar?',
  leaveMessage: 'Se perderán sus elecciones.',
  leave: 'Salir',
  keepReviewing: 'Seguir revisando',
  finished: 'Se importó en “{{name}}”',
  finishedDescription_one: 'El proyecto tiene ahora {{count, number}} edificio.',
  finishedDescription_other: 'El proyecto tiene ahora {{count, number}} edificios.',
  importedFiles: 'Archivos importados',
  importAnother: 'Importar otro',
  openProject: 'Abrir proyecto',
};
