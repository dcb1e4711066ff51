import type {MapCamera} from './geometry';

/** Here and in the other stored types, times are milliseconds since the Unix epoch. */
export interface Project {
  id: string;
  /** GEM's PROJ_UID. An imported project keeps that of its source. */
  gemProjectId: string;
  name: string;
  surveyorLabel: string;
  createdAt: number;
  updatedAt: number;
  /** An `OnlineBaseId`, the id of a raster layer, or null for no base map. */
  activeBaseLayerId: string | null;
  /** Null until the map has been moved for the first time. */
  camera: MapCamera | null;
}

export type ProjectNames = Pick<Project, 'name' | 'surveyorLabel'>;

export interface ProjectProgress {
  recordCount: number;
  footprintCount: number;
  surveyedFootprintCount: number;
}

export interface ProjectListItem extends Project, ProjectProgress {
  /** Records created, edited or deleted since their last export. */
  unexportedCount: number;
}

export interface ProjectFigures extends ProjectProgress {
  todayCount: number;
  draftCount: number;
}
