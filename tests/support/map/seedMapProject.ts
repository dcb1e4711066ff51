import {createFavourite} from '@/services/favourites';
import {editLayer} from '@/services/layers/editLayer';
import {createProject} from '@/services/projects';
import type {Coordinate} from '@/types/geometry';
import type {Attributes} from '@/types/taxonomy';
import {importLayerFile} from '../layers/importLayerFile';
import {buildHouses, saveBuilding} from './mapFixtures';

export interface MapScenario {
  houseCount?: number;
  /** Further layers, each with its GeoJSON features and any changes that `editLayer` accepts. */
  layers?: {features: object[]; name?: string; role?: 'zones'; isVisible?: boolean}[];
  drafts?: Coordinate[];
  /** Complete records, saved after the drafts. */
  buildings?: Coordinate[];
  favourites?: Record<string, Attributes>;
}

export async function seedMapProject(
  context,
  simulator,
  {houseCount = 0, layers = [], drafts = [], buildings = [], favourites = {}}: MapScenario,
) {
  const project = await createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'});
  const houseLayers = houseCount > 0 ? [{features: buildHouses(houseCount)}] : [];
  for (const {features, ...changes} of [...houseLayers, ...layers]) {
    const text = JSON.stringify({type: 'FeatureCollection', features});
    const layer = await importLayerFile(context, simulator, project.id, 'layer.geojson', text);
    await editLayer(context, layer.id, changes);
  }
  for (const coordinate of drafts) {
    await saveBuilding(context, project.id, coordinate, {attributes: {}});
  }
  for (const coordinate of buildings) {
    await saveBuilding(context, project.id, coordinate);
  }
  for (const [name, attributes] of Object.entries(favourites)) {
    await createFavourite(context, name, attributes);
  }
  return project;
}
