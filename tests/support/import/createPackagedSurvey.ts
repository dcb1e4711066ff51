import {createFavourite} from '@/services/favourites';
import {editLayer} from '@/services/layers/editLayer';
import {importLayerFile} from '../layers/importLayerFile';
import {buildTileArchive} from '../layers/rasterFiles';
import {buildGeoJson} from '../layers/vectorFiles';
import {
  buildFeature,
  buildHouses,
  buildSquare,
  COMPLETE_ATTRIBUTES,
  ORIGIN,
} from '../map/mapFixtures';
import {createSurvey} from './testSurvey';

function addLayer({context, simulator, projectId}, name: string, content) {
  return importLayerFile(context, simulator, projectId, name, content);
}

export function addFootprints(survey) {
  return addLayer(survey, 'Houses.geojson', buildGeoJson(buildHouses(3)));
}

/** Creates a project with footprints, hidden zones, a raster base map and a favourite. */
export async function createPackagedSurvey() {
  const survey = await createSurvey();
  await addFootprints(survey);
  const zones = await addLayer(
    survey,
    'Zones.geojson',
    buildGeoJson([buildFeature(buildSquare(ORIGIN, 500))]),
  );
  await editLayer(survey.context, zones.id, {role: 'zones', color: '#EAB308', isVisible: false});
  await addLayer(survey, 'Imagery.zip', buildTileArchive([{z: 15, x: 10022, y: 14672}]));
  await createFavourite(survey.context, 'RC frame', COMPLETE_ATTRIBUTES);
  return survey;
}
