import {GEM_FIELD_COLUMNS} from '@/services/gemFormat/gemFieldColumns';
import {CONSEQUENCES, GED, GEM_OBJECT, MEDIA_DETAIL} from '@/services/gemFormat/gemTables';
import {openExport} from '../export/openExport';

const DATE_GLOB = 'DDDD-DD-DD DD:DD:DD'.replaceAll('D', '[0-9]');

const findDictionary = (columnName?: string) =>
  GEM_OBJECT.columns.find(({name}) => name === columnName)?.dictionary;

function listRuleQueries() {
  return GEM_FIELD_COLUMNS.flatMap(({field, codeColumn: child}) => {
    const parent = GEM_FIELD_COLUMNS.find(other => other.field.key === field.parentKey)?.codeColumn;
    return parent && child && findDictionary(parent) !== findDictionary(child)
      ? `SELECT ${parent}, ${child} FROM GEM_OBJECT WHERE ${child} IS NOT NULL AND NOT EXISTS
          (SELECT 1 FROM GEM_RULES WHERE PARENT_CODE = ${parent} AND CHILD_CODE = ${child})`
      : [];
  });
}

function buildViolationCondition({name, type}) {
  const maxLength = /^VARCHAR\((\d+)/.exec(type)?.[1];
  if (maxLength) {
    return `LENGTH(${name}) NOT BETWEEN 1 AND ${maxLength}`;
  }
  const conditions = {
    INTEGER: `typeof(${name}) <> 'integer'`,
    DATETIME: `${name} NOT GLOB '${DATE_GLOB}'`,
    TEXT: `${name} = ''`,
  };
  return conditions[type] ?? `typeof(${name}) <> 'real'`;
}

function listTypeQueries() {
  return [GEM_OBJECT, GED, CONSEQUENCES, MEDIA_DETAIL].flatMap(table =>
    table.columns.map(
      column =>
        `SELECT ${column.name} FROM ${table.name} WHERE ${column.name} IS NOT NULL AND ${buildViolationCondition(column)}`,
    ),
  );
}

/** Returns the values of an export that break a foreign key, a parent rule or a column type. */
export async function listGemViolations(archive: Uint8Array) {
  const {selectRows} = await openExport(archive);
  return ['PRAGMA foreign_key_check', ...listRuleQueries(), ...listTypeQueries()].flatMap(sql =>
    selectRows(sql),
  );
}
