import type {FileSystem} from '@/platform/fileSystem';

/** Holds all files of a project. Like every stored path, it is relative to the document directory. */
export function getProjectDirectory(projectId: string): string {
  return `projects/${projectId}`;
}

export function getPhotoDirectory(projectId: string): string {
  return `${getProjectDirectory(projectId)}/photos`;
}

export function getLayerDirectory(projectId: string, layerId: string): string {
  return `${getProjectDirectory(projectId)}/layers/${layerId}`;
}

export function resolveStoredPath(fileSystem: FileSystem, storedPath: string): string {
  return `${fileSystem.documentDirectory}/${storedPath}`;
}
