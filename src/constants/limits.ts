export const BYTES_PER_MB = 1_000_000;

export const MAX_PROJECT_NAME_LENGTH = 80;
/** The width of GEM's USER_MADE column. */
export const MAX_SURVEYOR_LABEL_LENGTH = 50;
export const MAX_FAVOURITE_NAME_LENGTH = 60;
export const MAX_LAYER_NAME_LENGTH = 80;
export const MAX_COMMENT_LENGTH = 2000;

export const MAX_PHOTO_EDGE_PX = 2560;

export const MAX_FEATURE_COUNT = 50_000;
export const MAX_VECTOR_FILE_BYTES = 100 * BYTES_PER_MB;
/** Android cannot read a database row over 2 MB. */
export const MAX_FEATURE_BYTES = BYTES_PER_MB;
export const MAX_GEOMETRY_DEPTH = 8;

export const MAX_ARCHIVE_ENTRY_COUNT = 500_000;
/** Imports leave this much storage free, so that surveying can continue. */
export const STORAGE_RESERVE_BYTES = 200 * BYTES_PER_MB;

/** Two records closer than this may describe the same building. */
export const DUPLICATE_DISTANCE_M = 3;
/** Each listed id takes one of SQLite's 999 variables, and a search takes up to 250. */
export const MAX_LISTED_DUPLICATE_COUNT = 700;
