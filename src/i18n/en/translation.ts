import {common} from './common';
import {editor} from './editor';
import {commonErrors} from './errors/common';
import {layerErrors} from './errors/layer';
import {projectImportErrors} from './errors/projectImport';
import {projectExport} from './export';
import {favourites} from './favourites';
import {fields} from './fields';
import {glossary} from './glossary';
import {layers} from './layers';
import {map} from './map';
import {photos} from './photos';
import {projectImport} from './projectImport';
import {projects} from './projects';
import {records} from './records';
import {recovery} from './recovery';
import {settings} from './settings';
import {summary} from './summary';

export const translation = {
  common,
  editor,
  errors: {...commonErrors, ...layerErrors, ...projectImportErrors},
  export: projectExport,
  favourites,
  fields,
  glossary,
  layers,
  map,
  photos,
  projectImport,
  projects,
  records,
  recovery,
  settings,
  summary,
};
