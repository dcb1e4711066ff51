import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import initSqlJs from 'sql.js';

/** Reads an exported zip independently of the app's own importer. */
export async function openExport(bytes: Uint8Array) {
  const entries = unzipSync(bytes);
  const entryPaths = Object.keys(entries);
  const readBytes = (suffix: string) => entries[entryPaths.find(path => path.endsWith(suffix))];
  const readText = (suffix: string) => Buffer.from(readBytes(suffix)).toString();
  const database = new (await initSqlJs()).Database(readBytes('.db3'));
  const packageName = entryPaths.find(path => path.endsWith('.db3')).replace('.db3', '');

  function selectRows(sql: string) {
    const [{columns, values} = {columns: [], values: []}] = database.exec(sql);
    return values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
  }

  function readCsv(suffix = `${packageName}.csv`) {
    return Papa.parse(readText(suffix), {header: true, skipEmptyLines: true}).data;
  }

  return {
    entryPaths,
    packageName,
    photoPaths: entryPaths.filter(path => path.endsWith('.jpg')),
    readText,
    readCsv,
    selectRows,
  };
}
