import fc from 'fast-check';
import {DEFAULT_EXPORT_OPTIONS} from '@/domain/defaultExportOptions';
import {editLayer} from '@/services/layers/editLayer';
import {removeLayer} from '@/services/layers/removeLayer';
import {saveRecord} from '@/services/records/saveRecord';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {buildAttributes} from '../../../tests/support/buildAttributes';
import {createLayerFixture} from '../../../tests/support/layers/createLayerFixture';
import {
  buildFeature,
  buildGeoJson,
  buildSquare,
  SITE,
} from '../../../tests/support/layers/vectorFiles';
import {CONCRETE_FIELDS, seedRecords} from '../../../tests/support/records/seedRecords';
import {markRecordsExported} from '../exportRepository';
import {listLayers} from '../layerRepository';
import {getProjectFigures, listProjects} from '../projectRepository';
import {listStoredRecords} from '../../../tests/support/listStoredRecords';

const COORDINATES = [0, 1, 2].map(index => ({...SITE, lat: SITE.lat + index / 1000}));
/** The last coordinate has no footprint. */
const FOOTPRINTS = buildGeoJson(
  COORDINATES.slice(0, 2).map(center => buildFeature(buildSquare(center))),
);

const CHANGES = {
  save: ({context, project}, {recordId, coordinate, isEnabled}) =>
    saveRecord(context, {
      projectId: project.id,
      recordId,
      location: {...coordinate, locationSource: 'crosshair', deviceAccuracyM: null},
      content: {...EMPTY_CONTENT, attributes: buildAttributes(isEnabled ? CONCRETE_FIELDS : {})},
      photos: [],
    }),
  setDeleted: ({context, project}, {recordId, isEnabled}) =>
    setRecordsDeleted(context, {
      projectId: project.id,
      recordIds: [recordId],
      isDeleted: isEnabled,
    }),
  markExported: ({context, project}) =>
    markRecordsExported(context.database, project.id, DEFAULT_EXPORT_OPTIONS),
  importLayer: ({importFile}) => importFile(FOOTPRINTS),
  async unlinkLayers({context, project}, {isEnabled}) {
    for (const {id} of await listLayers(context.database, project.id)) {
      await (isEnabled ? removeLayer(context, id) : editLayer(context, id, {role: 'zones'}));
    }
  },
};

const changeArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', ...Object.keys(CHANGES)),
  recordId: fc.constantFrom('a', 'b', 'c', 'd'),
  coordinate: fc.constantFrom(...COORDINATES),
  isEnabled: fc.boolean(),
});

function computeExpectedCounts(records) {
  const undeletedRecords = records.filter(record => record.deletedAt === null);
  return {
    recordCount: undeletedRecords.length,
    draftCount: undeletedRecords.filter(record => record.status === 'draft').length,
    surveyedFootprintCount: new Set(undeletedRecords.flatMap(record => record.footprintId ?? []))
      .size,
    unexportedCount:
      undeletedRecords.filter(record => record.exportState === 'new').length +
      records.filter(record => record.exportState === 'changed').length,
  };
}

it('keeps the counts of each project equal to its records after any changes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, {minLength: 25}), async changes => {
      const fixture = await createLayerFixture();
      const {database} = fixture.context;
      await seedRecords(fixture.context, [{}, {fields: CONCRETE_FIELDS}]);
      for (const change of changes) {
        await CHANGES[change.kind](fixture, change);
        for (const project of await listProjects(database)) {
          const figures = await getProjectFigures(database, project.id, {start: 0, end: 0});
          const records = await listStoredRecords(database, project.id);
          expect({...project, ...figures}).toMatchObject(computeExpectedCounts(records));
        }
      }
    }),
    {seed: 1, numRuns: 25},
  );
});
