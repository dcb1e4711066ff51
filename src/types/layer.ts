import type {Geometry} from 'geojson';
import type {BoundingBox} from './geometry';

export const ONLINE_BASE_IDS = ['road', 'aerial', 'street'] as const;

export type OnlineBaseId = (typeof ONLINE_BASE_IDS)[number];

/** Zones take no part in footprint links, plan areas or progress. */
export type LayerRole = 'footprints' | 'zones';

interface LayerBase {
  id: string;
  projectId: string;
  name: string;
  bbox: BoundingBox;
  createdAt: number;
  /** Features of the source file without a usable geometry, or tiles that are not images. */
  skippedCount: number;
  /** For a layer from a project package, its id on the device that first imported it. */
  originId?: string;
}

export interface VectorLayer extends LayerBase {
  kind: 'vector';
  role: LayerRole;
  color: string;
  isVisible: boolean;
  geometryTypes: Geometry['type'][];
  featureCount: number;
  /** Features that contain at least one polygon. */
  polygonCount: number;
}

/** XYZ tiles at `<sourcePath>/<z>/<x>/<y><fileSuffix>`. */
export interface RasterLayer extends LayerBase {
  kind: 'raster';
  /** Relative to the document directory. */
  sourcePath: string;
  fileSuffix: string;
  tileSize: number;
  tileCount: number;
  minZoom: number;
  maxZoom: number;
}

export type Layer = VectorLayer | RasterLayer;

export type FeatureProperties = Record<string, unknown>;

export interface VectorFeature {
  /** Local to this device and never reused. */
  id: number;
  layerId: string;
  geometry: Geometry;
  properties: FeatureProperties;
}
