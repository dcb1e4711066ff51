/** A house of 10 m is about 35 dp wide, enough for a tap. */
export const STREET_ZOOM = 19;
/** Below this zoom, the points of neighbouring houses overlap and are clustered. */
export const MIN_UNCLUSTERED_ZOOM = 17;
/** Below this zoom, 1 dp covers about 5 m or more and the crosshair cannot single out a house. */
export const MIN_PLACEMENT_ZOOM = 15;

/** Each point, line and polygon of a layer is a native view. */
export const MAX_FEATURE_PART_COUNT = 600;
/** Markers cost more than shapes, because the map rasterizes each one. */
export const MAX_FEATURE_MARKER_COUNT = 150;
export const MAX_RECORD_MARKER_COUNT = 300;
/** Characters of GeoJSON that one viewport reads from one layer. */
export const MAX_LAYER_GEOMETRY_LENGTH = 2_000_000;

/** Markers closer than this overlap even at the highest zoom. */
export const COINCIDENT_DISTANCE_M = 1;

/** The longest time between the two releases of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
