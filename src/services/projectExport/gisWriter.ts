import type {Feature} from 'geojson';
import {listFootprintPropertyNames} from '@/database/exportRepository';
import type {Coordinate} from '@/types/geometry';
import type {ExportJob, RecordWriter} from './ExportJob';
import {formatCsvRows, type CellValue} from './formatCsvRows';
import {createGeoJsonFile} from './geoJsonFile';
import {listGisColumns} from './gisColumns';

/** Without it, Excel reads the CSV in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

async function collectPropertyNames({
  context,
  project,
  recordIdBatches,
}: ExportJob): Promise<string[]> {
  const names: string[][] = [];
  for (const recordIds of recordIdBatches) {
    names.push(await listFootprintPropertyNames(context.database, project.id, recordIds));
  }
  return [...new Set(names.flat())].sort();
}

function buildFeature({lat, lon}: Coordinate, names: string[], values: CellValue[]): Feature {
  const properties: Record<string, CellValue> = {};
  names.forEach((name, index) => {
    const value = values[index];
    if (value !== null && value !== undefined) {
      properties[name] = value;
    }
  });
  return {type: 'Feature', geometry: {type: 'Point', coordinates: [lon, lat]}, properties};
}

/** Writes the records as a GeoJSON file and a CSV file with the same columns. */
export async function createGisWriter(job: ExportJob): Promise<RecordWriter> {
  const {fileSystem} = job.context.platform;
  const basePath = `${job.outputDirectory}/${job.packageName}`;
  const columns = listGisColumns(job, await collectPropertyNames(job));
  const names = columns.map(([name]) => name);
  const getters = columns.map(([, getValue]) => getValue);

  await fileSystem.writeText(`${basePath}.csv`, BYTE_ORDER_MARK + formatCsvRows([names]));
  const geoJsonFile = await createGeoJsonFile(fileSystem, `${basePath}.geojson`);
  let isFirstBatch = true;

  return {
    async appendRecords(batch) {
      const rows = batch.map(exported => ({
        record: exported.record,
        values: getters.map(getValue => getValue(exported)),
      }));
      await fileSystem.appendText(`${basePath}.csv`, formatCsvRows(rows.map(row => row.values)));

      const features = rows.map(({record, values}) => buildFeature(record, names, values));
      // Only the first feature lists its empty properties. That gives a GIS every column, in order.
      if (isFirstBatch && features[0]) {
        const emptyProperties = Object.fromEntries(names.map(name => [name, null]));
        features[0].properties = {...emptyProperties, ...features[0].properties};
      }
      isFirstBatch = false;
      await geoJsonFile.appendFeatures(features);
    },
    finishOutput: geoJsonFile.finishFile,
  };
}
