import {RECORD_COUNT_TRIGGERS} from './001RecordCounts';

/**
 * Times are milliseconds since the Unix epoch. Optional text is NULL when empty, because iOS may
 * bind '' as NULL. Paths are relative to the document directory.
 */
export const INITIAL_SCHEMA = [
  // An import stages the layers of a new project under an unpublished row, and publishes it last.
  `CREATE TABLE projects (
    id TEXT NOT NULL PRIMARY KEY,
    gem_project_id TEXT NOT NULL,
    name TEXT NOT NULL,
    surveyor_label TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    active_base_layer_id TEXT,
    camera TEXT,
    is_published INTEGER NOT NULL DEFAULT 1,
    record_count INTEGER NOT NULL DEFAULT 0,
    draft_count INTEGER NOT NULL DEFAULT 0,
    unexported_count INTEGER NOT NULL DEFAULT 0,
    surveyed_footprint_count INTEGER NOT NULL DEFAULT 0
  )`,

  // An import fills an unpublished layer in many transactions and publishes it last.
  // `details` is JSON: the properties of a vector or raster layer that no query filters on.
  // Features reference `number`, because an id would take half of their index.
  `CREATE TABLE layers (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    role TEXT,
    polygon_count INTEGER NOT NULL DEFAULT 0,
    details TEXT NOT NULL DEFAULT '{}',
    is_published INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX layers_by_project ON layers (project_id)',

  `CREATE TABLE features (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    layer_number INTEGER NOT NULL REFERENCES layers ON DELETE CASCADE,
    is_large INTEGER NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    geometry TEXT NOT NULL,
    properties TEXT NOT NULL
  )`,
  'CREATE INDEX features_by_position ON features (layer_number, is_large, south, north, west, east)',

  // The columns from `status` onwards are derived on each write, for sorting and filtering.
  `CREATE TABLE records (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    id TEXT NOT NULL,
    sequence_number INTEGER NOT NULL,
    surveyor_label TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    location_source TEXT NOT NULL,
    device_accuracy_m REAL,
    attributes TEXT NOT NULL,
    replacement_cost REAL,
    currency TEXT,
    day_occupants INTEGER,
    night_occupants INTEGER,
    transit_occupants INTEGER,
    dwelling_count INTEGER,
    plan_area_m2 REAL,
    is_plan_area_typed INTEGER NOT NULL,
    damage_level TEXT,
    fatalities INTEGER,
    injured INTEGER,
    missing INTEGER,
    damage_notes TEXT,
    comment TEXT,
    footprint_id INTEGER REFERENCES features ON DELETE SET NULL,
    footprint_properties TEXT,
    retained_gem_values TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    is_local INTEGER NOT NULL,
    export_state TEXT NOT NULL,
    status TEXT NOT NULL,
    taxonomy_string TEXT,
    material_code TEXT,
    occupancy_code TEXT,
    storey_count REAL,
    search_text TEXT,
    PRIMARY KEY (project_id, id)
  )`,
  'CREATE INDEX records_by_position ON records (project_id, deleted_at, lat, lon, status)',
  'CREATE INDEX records_by_creation ON records (project_id, deleted_at, created_at, sequence_number)',
  'CREATE INDEX records_by_update ON records (project_id, deleted_at, updated_at, sequence_number)',
  'CREATE INDEX records_by_status ON records (project_id, deleted_at, status, sequence_number)',
  'CREATE INDEX records_by_taxonomy ON records (project_id, deleted_at, taxonomy_string, sequence_number)',
  'CREATE INDEX records_by_surveyor ON records (project_id, deleted_at, surveyor_label)',
  'CREATE INDEX records_by_sequence ON records (project_id, is_local, sequence_number)',
  'CREATE INDEX records_by_footprint ON records (footprint_id, deleted_at, status)',
  ...RECORD_COUNT_TRIGGERS,

  // The key to records does not cascade, since INSERT OR REPLACE of a record would trigger it.
  `CREATE TABLE photos (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    id TEXT NOT NULL,
    record_id TEXT NOT NULL,
    file_path TEXT NOT NULL,
    caption TEXT,
    taken_at INTEGER NOT NULL,
    caption_updated_at INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    byte_length INTEGER NOT NULL,
    PRIMARY KEY (project_id, id),
    FOREIGN KEY (project_id, record_id) REFERENCES records (project_id, id)
  )`,
  'CREATE INDEX photos_by_record ON photos (project_id, record_id, taken_at)',

  `CREATE TABLE tombstones (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    deleted_at INTEGER NOT NULL,
    PRIMARY KEY (project_id, kind, id)
  )`,

  // A row voids every deletion of its record or photo up to `deleted_at`, on every device.
  `CREATE TABLE revoked_deletions (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    deleted_at INTEGER NOT NULL,
    PRIMARY KEY (project_id, kind, id)
  )`,

  // Captions from an export without photos. They apply when an earlier export brings the photo.
  `CREATE TABLE pending_captions (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    photo_id TEXT NOT NULL,
    caption TEXT,
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (project_id, photo_id)
  )`,

  `CREATE TABLE unsaved_edits (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    record_id TEXT NOT NULL,
    edit TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (project_id, record_id)
  )`,

  `CREATE TABLE favourites (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    attributes TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    used_at INTEGER NOT NULL
  )`,

  // `tile_key` is 'z/x/y'.
  `CREATE TABLE tile_cache (
    tile_key TEXT NOT NULL PRIMARY KEY,
    byte_length INTEGER NOT NULL,
    etag TEXT,
    expires_at INTEGER NOT NULL,
    viewed_at INTEGER NOT NULL
  )`,
  'CREATE INDEX tile_cache_by_view ON tile_cache (viewed_at, byte_length)',

  'CREATE TABLE orphan_files (path TEXT NOT NULL PRIMARY KEY)',
];
