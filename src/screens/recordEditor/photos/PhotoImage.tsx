import type {ReactElement} from 'react';
import {Image, type ImageProps} from 'react-native';
import {usePlatform} from '@/hooks/usePlatform';
import {resolveStoredPath} from '@/services/files/paths';
import type {Photo} from '@/types/record';

interface PhotoImageProps extends Pick<ImageProps, 'style' | 'resizeMode' | 'alt'> {
  photo: Photo;
}

export function PhotoImage({photo, ...imageProps}: PhotoImageProps): ReactElement {
  const {fileSystem} = usePlatform();
  const uri = fileSystem.getFileUri(resolveStoredPath(fileSystem, photo.filePath));
  // Without `resize`, Android may decode all 2,560 pixels of each thumbnail.
  return <Image source={{uri}} resizeMethod="resize" {...imageProps} />;
}
