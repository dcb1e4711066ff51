import {setProjectCamera} from '@/database/projectRepository';
import {writeRecords} from '@/database/recordRepository';
import {importLayer} from '@/services/layerImport/importLayer';
import {createProject} from '@/services/projects';
import type {ServiceContext} from '@/services/ServiceContext';
import type {Project} from '@/types/project';
import {DISTRICT_CENTER, generateFootprints} from './generateFootprints';
import {generateRecords} from './generateRecords';

const STREET_ZOOM = 19;

interface SampleProjectOptions {
  footprintCount?: number;
  recordCount?: number;
}

/** Creates a partly surveyed project with a footprint layer. */
export async function createSampleProject(
  context: ServiceContext,
  {footprintCount = 1232, recordCount = 616}: SampleProjectOptions = {},
): Promise<Project> {
  const project = await createProject(context, {name: 'Sample district', surveyorLabel: 'Team A'});
  const camera = {center: DISTRICT_CENTER, zoom: STREET_ZOOM};
  const footprints = generateFootprints(Math.max(footprintCount, recordCount));
  await context.database.runTransaction(async transaction => {
    await setProjectCamera(transaction, project.id, camera);
    await writeRecords(transaction, generateRecords(project, footprints.slice(0, recordCount)));
  });
  if (footprintCount > 0) {
    const features = footprints.slice(0, footprintCount);
    const geoJson = JSON.stringify({type: 'FeatureCollection', features});
    await importLayer(context, project.id, {
      name: 'Footprints.geojson',
      byteLength: geoJson.length,
      copyTo: targetPath => context.platform.fileSystem.writeText(targetPath, geoJson),
    });
  }
  return {...project, camera};
}
