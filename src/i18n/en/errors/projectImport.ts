import type {ProjectImportErrorCode} from '@/domain/errors/projectImportErrorCode';

export const projectImportErrors: Record<ProjectImportErrorCode, string> = {
  projectFileUnknown:
    'This file is not a survey. Choose a zip exported by Lintel, or a .db3 or zip from GEM’s tools. To add footprints or a base map, open a project and go to Layers.',
  projectFileDamaged:
    'This file is damaged or incomplete, so nothing was imported. Copy it again or ask for a new export.',
  projectFormatTooNew:
    'This file was exported by a newer version of Lintel. Update the app, then import it again.',
  projectSchemaObsolete:
    'This database is in GEM’s 2012 format, whose codes differ from the current taxonomy. Only databases from version 1.2 of GEM’s tools can be imported.',
  projectArchiveUnsafe:
    'This zip would write a file outside its own folder, so it was not opened. Ask for a new export.',
  projectArchiveAmbiguous:
    'This zip holds {{actual, number}} survey databases. Put each one in its own zip with its photo folder, and import them one by one.',
  projectTooManyEntries:
    'This zip holds {{actual, number}} files and folders. The limit is {{limit, number}}: export the project in several date ranges.',
};
