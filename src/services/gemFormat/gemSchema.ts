import {
  CONSEQUENCES,
  GED,
  GEM_OBJECT,
  GEM_PROJECT,
  MEDIA_DETAIL,
  type GemColumn,
  type GemTable,
} from './gemTables';

function buildColumnSql({name, type, dictionary, owner}: GemColumn, index: number): string {
  return [
    `"${name}" ${type}`,
    index === 0 && 'PRIMARY KEY',
    dictionary && `REFERENCES ${dictionary} (CODE)`,
    owner && `REFERENCES ${owner} ON DELETE CASCADE`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function buildCreateTableSql({name, columns}: GemTable): string {
  return `CREATE TABLE ${name} (${columns.map(buildColumnSql).join(', ')})`;
}

/** The desktop tool's KMZ and shapefile exports read these views, which give labels for codes. */
function buildDecodeViewSql(viewName: string, table: GemTable): string {
  const columns = table.columns.map(({name, dictionary}) =>
    dictionary
      ? `(SELECT DESCRIPTION FROM ${dictionary} WHERE CODE = ${table.name}.${name}) AS ${name}`
      : `${table.name}.${name} AS ${name}`,
  );
  if (table === GEM_OBJECT) {
    return `CREATE VIEW ${viewName} AS SELECT ${columns.join(', ')} FROM GEM_OBJECT`;
  }
  const locatedColumns = [...columns.slice(0, 2), 'X', 'Y', ...columns.slice(2)];
  return `CREATE VIEW ${viewName} AS SELECT ${locatedColumns.join(', ')}
    FROM ${table.name} JOIN GEM_OBJECT ON OBJ_UID = GEMOBJ_UID`;
}

/** The desktop tool relies on these triggers to date and sign its edits. */
function buildAuditTriggerSql(triggerPrefix: string, {name}: GemTable): string[] {
  const now = "datetime('now', 'localtime')";
  const user = `(SELECT "VALUE" FROM SETTINGS WHERE "KEY" = 'CURRENT_USER')`;
  const changeStamp = `DATE_CHNG = ${now}, USER_CHNG = ${user}`;
  return [
    `CREATE TRIGGER ${triggerPrefix}_INSERT AFTER INSERT ON ${name} WHEN NEW.USER_MADE IS NULL BEGIN
       UPDATE ${name} SET DATE_MADE = ${now}, USER_MADE = ${user}, ${changeStamp}
       WHERE rowid = NEW.rowid;
     END`,
    `CREATE TRIGGER ${triggerPrefix}_UPDATE AFTER UPDATE ON ${name} BEGIN
       UPDATE ${name} SET ${changeStamp} WHERE rowid = NEW.rowid;
     END`,
  ];
}

/** Returns the indexes, views and triggers. Run them after the rows are inserted. */
export function listFinalSchemaStatements(): string[] {
  return [
    'CREATE INDEX OBJECT_PROJECT_UID ON GEM_OBJECT (PROJ_UID)',
    'CREATE INDEX MEDIA_DETAIL_OBJECT_ID ON MEDIA_DETAIL (GEMOBJ_UID)',
    buildDecodeViewSql('BUILDING_DECODE', GEM_OBJECT),
    ...[GED, CONSEQUENCES, MEDIA_DETAIL].map(table =>
      buildDecodeViewSql(`${table.name}_DECODE`, table),
    ),
    ...buildAuditTriggerSql('PROJECT', GEM_PROJECT),
    ...[GEM_OBJECT, GED, CONSEQUENCES, MEDIA_DETAIL].flatMap(table =>
      buildAuditTriggerSql(table.name, table),
    ),
  ];
}
