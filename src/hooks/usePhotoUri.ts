import {resolveStoredPath} from '@/services/files/paths';
import type {Photo} from '@/types/record';
import {usePlatform} from './usePlatform';

export function usePhotoUri({filePath}: Photo): string {
  const {fileSystem} = usePlatform();
  return fileSystem.getFileUri(resolveStoredPath(fileSystem, filePath));
}
