/*
 * Extra tables in the exported database, for everything that GEM's schema cannot hold. GEM's
 * desktop tool ignores them, so its edits leave them stale and its merge keeps only one input's.
 * Times are milliseconds since the Unix epoch.
 */

/** Increase it for a change that an older release would misread. */
export const LINTEL_FORMAT_VERSION = 1;

export const LINTEL_SCHEMA = [
  // One row. CONTENT is an ExportManifest as JSON.
  'CREATE TABLE LINTEL_EXPORT (FORMAT_VERSION INTEGER NOT NULL, CONTENT TEXT NOT NULL)',

  // CONTENT is a PortableRecord as JSON. GEM_DATE is the text written to DATE_MADE and DATE_CHNG:
  // a different text there reveals a desktop edit, whatever the reader's time zone.
  `CREATE TABLE LINTEL_RECORD (
    OBJ_UID TEXT NOT NULL PRIMARY KEY,
    TAXONOMY TEXT,
    TAXONOMY_FULL TEXT NOT NULL,
    STATUS TEXT NOT NULL,
    GEM_DATE TEXT NOT NULL,
    CONTENT TEXT NOT NULL
  )`,

  // Also lists the photos of an export without photo files, so that edited captions are merged.
  `CREATE TABLE LINTEL_PHOTO (
    MEDIA_UID TEXT NOT NULL PRIMARY KEY,
    OBJ_UID TEXT NOT NULL,
    CAPTION TEXT,
    TAKEN_AT INTEGER NOT NULL,
    UPDATED_AT INTEGER NOT NULL,
    WIDTH INTEGER NOT NULL,
    HEIGHT INTEGER NOT NULL
  )`,

  // KIND is 'record' or 'photo'.
  `CREATE TABLE LINTEL_DELETION (
    KIND TEXT NOT NULL,
    UID TEXT NOT NULL,
    DELETED_AT INTEGER NOT NULL,
    PRIMARY KEY (KIND, UID)
  )`,

  // Deletions that a user overrode in a merge. A row voids each deletion up to DELETED_AT.
  `CREATE TABLE LINTEL_REVOKED_DELETION (
    KIND TEXT NOT NULL,
    UID TEXT NOT NULL,
    DELETED_AT INTEGER NOT NULL,
    PRIMARY KEY (KIND, UID)
  )`,
];
