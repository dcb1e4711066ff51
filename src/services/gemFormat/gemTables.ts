/* The tables of GEM's survey database. Its desktop tool merges by column index, so order matters. */

export interface GemColumn {
  name: string;
  /** The SQL type with its NOT NULL and DEFAULT clauses. */
  type: string;
  /** The code table that the column references. */
  dictionary?: string;
  /** The data table that the column references. Deletions cascade from it. */
  owner?: string;
}

export interface GemTable {
  name: string;
  /** The first column is the primary key. */
  columns: GemColumn[];
}

const UID = 'VARCHAR(36) NOT NULL';

function defineColumns(type: string, ...names: string[]): GemColumn[] {
  return names.map(name => ({name, type}));
}

function defineCodeColumns(dictionary: string, ...names: string[]): GemColumn[] {
  return names.map(name => ({name, type: 'VARCHAR(10)', dictionary}));
}

function defineQuantityColumns(dictionary: string, prefix: string): GemColumn[] {
  return [
    ...defineCodeColumns(dictionary, `${prefix}_Q`),
    ...defineColumns('INTEGER', `${prefix}_1`, `${prefix}_2`),
  ];
}

function defineAuditedTable(name: string, columns: (GemColumn | GemColumn[])[]): GemTable {
  const auditColumns = [
    {name: 'DATE_MADE', type: 'DATETIME'},
    {name: 'USER_MADE', type: 'VARCHAR(50)'},
    {name: 'DATE_CHNG', type: 'DATETIME'},
    {name: 'USER_CHNG', type: 'VARCHAR(50)'},
  ];
  return {name, columns: [...columns.flat(), ...auditColumns]};
}

const BUILDING_REFERENCE = {name: 'GEMOBJ_UID', type: UID, owner: 'GEM_OBJECT'};

export const SETTINGS: GemTable = {
  name: 'SETTINGS',
  columns: [
    {name: 'KEY', type: 'VARCHAR(50) NOT NULL'},
    {name: 'VALUE', type: 'VARCHAR(255)'},
  ],
};

export const GEM_PROJECT = defineAuditedTable('GEM_PROJECT', [
  {name: 'PROJ_UID', type: UID},
  {name: 'PROJ_NAME', type: 'VARCHAR(255)'},
  {name: 'PROJ_DATE', type: 'DATETIME'},
  {name: 'HAZRD_TYPE', type: "VARCHAR(10) NOT NULL DEFAULT '!'", dictionary: 'DIC_HAZARD_TYPE'},
  defineColumns('VARCHAR(50)', 'PROJ_LOCLE', 'HAZRD_NAME'),
  defineColumns('TEXT', 'PROJ_SUMRY', 'COMMENT'),
  {name: 'EPSG_CODE', type: "VARCHAR(10) DEFAULT '4326'"},
]);

export const GEM_OBJECT = defineAuditedTable('GEM_OBJECT', [
  {name: 'OBJ_UID', type: UID},
  {name: 'PROJ_UID', type: UID, owner: 'GEM_PROJECT'},
  defineColumns('DOUBLE', 'X', 'Y'),
  {name: 'SOURCE', type: "VARCHAR(10) DEFAULT 'FIELD'", dictionary: 'DIC_SOURCE'},
  {name: 'COMMENTS', type: 'TEXT'},
  defineCodeColumns('DIC_PLAN_SHAPE', 'PLAN_SHAPE'),
  defineCodeColumns('DIC_POSITION', 'POSITION'),
  defineCodeColumns('DIC_NONSTRUCTURAL_EXTERIOR_WALLS', 'NONSTRCEXW'),
  defineCodeColumns('DIC_ROOF_CONNECTION', 'ROOF_CONN'),
  defineCodeColumns('DIC_ROOF_SYSTEM_MATERIAL', 'ROOFSYSMAT'),
  defineCodeColumns('DIC_ROOF_COVER_MATERIAL', 'ROOFCOVMAT'),
  defineCodeColumns('DIC_ROOF_SHAPE', 'ROOF_SHAPE'),
  defineCodeColumns('DIC_ROOF_SYSTEM_TYPE', 'ROOFSYSTYP'),
  // MASONARY is GEM's spelling.
  defineCodeColumns('DIC_MASONARY_MORTAR_TYPE', 'MAS_MORT_L', 'MAS_MORT_T'),
  defineCodeColumns('DIC_MASONRY_REINFORCEMENT', 'MAS_REIN_L', 'MAS_REIN_T'),
  defineCodeColumns('DIC_MATERIAL_TECHNOLOGY', 'MAT_TECH_L', 'MAT_TECH_T'),
  defineCodeColumns('DIC_MATERIAL_TYPE', 'MAT_TYPE_L', 'MAT_TYPE_T'),
  defineCodeColumns('DIC_STEEL_CONNECTION_TYPE', 'STEELCON_L', 'STEELCON_T'),
  defineCodeColumns('DIC_LLRS_QUAL', 'LLRS_QUAL'),
  defineCodeColumns('DIC_LLRS', 'LLRS_L', 'LLRS_T'),
  defineCodeColumns('DIC_LLRS_DUCTILITY', 'LLRS_DCT_L', 'LLRS_DCT_T'),
  defineCodeColumns('DIC_STRUCTURAL_HORIZ_IRREG', 'STR_HZIR_P', 'STR_HZIR_S'),
  defineCodeColumns('DIC_STRUCTURAL_VERT_IRREG', 'STR_VEIR_P', 'STR_VEIR_S'),
  defineCodeColumns('DIC_STRUCTURAL_IRREGULARITY', 'STR_IRREG'),
  defineCodeColumns('DIC_FLOOR_CONNECTION', 'FLOOR_CONN'),
  defineCodeColumns('DIC_FLOOR_MATERIAL', 'FLOOR_MAT'),
  defineCodeColumns('DIC_FLOOR_TYPE', 'FLOOR_TYPE'),
  defineCodeColumns('DIC_FOUNDATION_SYSTEM', 'FOUNDN_SYS'),
  defineQuantityColumns('DIC_HEIGHT_QUALIFIER', 'STORY_AG'),
  defineQuantityColumns('DIC_HEIGHT_QUALIFIER', 'STORY_BG'),
  defineQuantityColumns('DIC_HEIGHT_QUALIFIER', 'HT_GR_GF'),
  {name: 'SLOPE', type: 'INTEGER'},
  defineQuantityColumns('DIC_YEAR_BUILT_QUAL', 'YR_BUILT'),
  {name: 'YR_RETRO', type: 'INTEGER'},
  defineCodeColumns('DIC_OCCUPANCY', 'OCCUPCY'),
  defineCodeColumns('DIC_OCCUPANCY_DETAIL', 'OCCUPCY_DT'),
  defineCodeColumns('DIC_SAMPLING_GROUP', 'SAMPLE_GRP'),
  defineColumns('INTEGER', 'DIRECT_1', 'DIRECT_2'),
]);

export const GED = defineAuditedTable('GED', [
  {name: 'GED_UID', type: UID},
  BUILDING_REFERENCE,
  defineColumns('INTEGER', 'DAY_OCC', 'NIGHT_OCC', 'TRANS_OCC', 'NUM_DWELL'),
  defineColumns('REAL', 'PLAN_AREA', 'REPLC_COST'),
  {name: 'CURRENCY', type: 'VARCHAR(3)', dictionary: 'DIC_CURRENCY'},
  {name: 'COST_DATE', type: 'DATETIME'},
  {name: 'COMMENTS', type: 'TEXT'},
]);

export const CONSEQUENCES = defineAuditedTable('CONSEQUENCES', [
  {name: 'CONSEQ_UID', type: UID},
  BUILDING_REFERENCE,
  defineCodeColumns('DIC_DAMAGE', 'DAMAGE'),
  defineColumns('INTEGER', 'FATALITIES', 'INJURED', 'MISSING'),
  {name: 'COMMENTS', type: 'TEXT'},
]);

export const MEDIA_DETAIL = defineAuditedTable('MEDIA_DETAIL', [
  {name: 'MEDIA_UID', type: UID},
  BUILDING_REFERENCE,
  {name: 'MEDIA_TYPE', type: "VARCHAR(10) NOT NULL DEFAULT 'PHOTO'", dictionary: 'DIC_MEDIA_TYPE'},
  {name: 'COMMENTS', type: 'TEXT'},
  {name: 'FILENAME', type: 'VARCHAR(255)'},
  {name: 'MEDIA_NUMB', type: 'INTEGER'},
  {name: 'ORIG_FILEN', type: 'VARCHAR(255)'},
]);

export const DIC_FIELDS = defineAuditedTable('DIC_FIELDS', [
  {name: 'ID', type: 'INTEGER NOT NULL'},
  {name: 'TABLE_NAME', type: 'VARCHAR(50) NOT NULL'},
  {name: 'SHORT_FIELD_NAME', type: 'VARCHAR(10) NOT NULL'},
  {name: 'LONG_FIELD_NAME', type: 'VARCHAR(30)'},
  {name: 'LABEL', type: 'VARCHAR(200)'},
  {name: 'LEVEL', type: 'VARCHAR(5)'},
  {name: 'DESCRIPTION', type: 'TEXT'},
  {name: 'SCOPE', type: 'VARCHAR(10)'},
  {name: 'STATUS', type: 'CHAR(1)'},
]);

export const GEM_RULES = defineAuditedTable('GEM_RULES', [
  {name: 'ID', type: 'INTEGER NOT NULL'},
  defineColumns('VARCHAR(50)', 'PARENT_TABLE', 'CHILD_TABLE'),
  defineColumns('VARCHAR(10)', 'PARENT_CODE', 'CHILD_CODE'),
  {name: 'STATUS', type: "CHAR(1) DEFAULT 'C'"},
  {name: 'RULE_DESCRIPTION', type: 'VARCHAR(255)'},
]);

export function defineDictionaryTable(name: string): GemTable {
  return defineAuditedTable(name, [
    {name: 'CODE', type: name === 'DIC_CURRENCY' ? 'VARCHAR(3) NOT NULL' : 'VARCHAR(10) NOT NULL'},
    defineColumns('VARCHAR(255)', 'DESCRIPTION', 'SHORT_DESCRIPTION'),
    {name: 'SCOPE', type: 'VARCHAR(10)'},
    {name: 'STATUS', type: 'CHAR(1)'},
  ]);
}
