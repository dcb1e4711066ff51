import initSqlJs, {type Database, type SqlJsConfig} from 'sql.js';
import type {SqlValue} from '@/platform/sqlite';
import type {EngineRow, SqliteEngine} from './SqliteEngine';

const CONNECTION_PRAGMAS = ['foreign_keys', 'recursive_triggers', 'synchronous', 'cache_size'];

function runStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[],
): EngineRow[] {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: EngineRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** `export` closes and reopens the connection, which resets its PRAGMAs and drops TEMP tables. */
function serializeDatabase(database: Database): Uint8Array {
  const assignments = CONNECTION_PRAGMAS.map(
    name => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
  );
  const bytes = database.export();
  assignments.forEach(sql => database.run(sql));
  return bytes;
}

export function createSqlJsEngine(config?: SqlJsConfig): SqliteEngine {
  return {
    async openDatabase(bytes) {
      const sqlJs = await initSqlJs(config);
      const database = new sqlJs.Database(new Uint8Array(bytes));
      return {
        runStatement: (sql, parameters) => runStatement(database, sql, parameters),
        serialize: () => serializeDatabase(database),
        close: () => database.close(),
      };
    },
  };
}
