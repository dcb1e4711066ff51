/** The native module of react-native-sqlite-storage, on sql.js. Import it before the adapter. */
import path from 'node:path/posix';
import {NativeModules, Platform} from 'react-native';
import {assertSupportedStatement} from '../../../dev/standIns/sqlite/assertSupportedStatement';
import {createSqlJsEngine} from '../../../dev/standIns/sqlite/sqlJsEngine';
import {convertParameters, convertRowInPlace} from '../../../dev/standIns/sqlite/valueConversion';
import {disk, DOCUMENT_DIRECTORY, LIBRARY_DIRECTORY} from './fakeFileSystemModule';

const connectionsByName = new Map();

function resolveDatabasePath({name, dblocation, readOnly, assetFilename}) {
  if (readOnly && assetFilename) {
    return path.join(DOCUMENT_DIRECTORY, assetFilename);
  }
  if (Platform.OS === 'android') {
    return path.resolve(DOCUMENT_DIRECTORY, '../databases', name);
  }
  return path.join(LIBRARY_DIRECTORY, dblocation === 'libs' ? '' : 'LocalDatabase', name);
}

function runStatement(database, {sql, params}) {
  try {
    assertSupportedStatement(sql, params.length);
    const rows = database.runStatement(sql, convertParameters(sql, params, Platform.OS));
    rows.forEach(convertRowInPlace);
    const omitsRows = Platform.OS === 'android' && rows.length === 0;
    return {type: 'success', result: omitsRows ? {} : {rows}};
  } catch (error) {
    return {type: 'error', result: {message: error.message}};
  }
}

NativeModules.SQLite = {
  async open(options, onSuccess, onError) {
    const filePath = resolveDatabasePath(options);
    const isReadOnly = Boolean(options.readOnly && options.assetFilename);
    if (isReadOnly && !disk.entries.get(filePath)?.includes('SQLite format 3')) {
      return onError("Can't open database.");
    }
    const database = await createSqlJsEngine().openDatabase(disk.entries.get(filePath) ?? []);
    database.runStatement(`PRAGMA query_only = ${Number(isReadOnly)}`, []);
    connectionsByName.set(options.name, {database, filePath});
    onSuccess('Database opened');
  },

  close({path: name}, onSuccess) {
    const {database, filePath} = connectionsByName.get(name);
    disk.entries.set(filePath, Buffer.from(database.serialize()));
    database.close();
    connectionsByName.delete(name);
    onSuccess('DB closed');
  },

  backgroundExecuteSqlBatch({dbargs, executes}, onSuccess) {
    const {database} = connectionsByName.get(dbargs.dbname);
    setImmediate(
      onSuccess,
      executes.map(statement => runStatement(database, statement)),
    );
  },
};
