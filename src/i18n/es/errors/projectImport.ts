import type {ProjectImportErrorCode} from '@/domain/errors/projectImportErrorCode';

export const projectImportErrors: Record<ProjectImportErrorCode, string> = {
  projectFileUnknown:
    'Este archivo no es una inspección. Elija un zip exportado por Lintel, o un .db3 o zip de las herramientas de GEM. Para agregar huellas o un mapa base, abra un proyecto y vaya a Capas.',
  projectFileDamaged:
    'Este archivo está dañado o incompleto, por lo que no se importó nada. Cópielo de nuevo o pida otra exportación.',
  projectFormatTooNew:
    'Este archivo se exportó con una versión más reciente de Lintel. Actualice la aplicación e impórtelo de nuevo.',
  projectSchemaObsolete:
    'Esta base de datos tiene el formato de GEM de 2012, cuyos códigos difieren de la taxonomía actual. Solo se pueden importar las de la versión 1.2 de las herramientas de GEM.',
  projectArchiveUnsafe:
    'Este zip escribiría un archivo fuera de su propia carpeta, por lo que no se abrió. Pida otra exportación.',
  projectArchiveAmbiguous:
    'Este zip contiene {{actual, number}} bases de datos. Ponga cada una en su propio zip con su carpeta de fotos e impórtelas una por una.',
  projectTooManyEntries:
    'Este zip contiene {{actual, number}} archivos y carpetas. El límite es {{limit, number}}: exporte el proyecto en varios intervalos de fechas.',
};
