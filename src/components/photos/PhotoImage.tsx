import type {ReactElement} from 'react';
import {Image, type ImageProps} from 'react-native';
import {usePhotoUri} from '@/hooks/usePhotoUri';
import type {Photo} from '@/types/record';

interface PhotoImageProps extends Pick<
  ImageProps,
  'style' | 'resizeMode' | 'resizeMethod' | 'alt'
> {
  photo: Photo;
}

export function PhotoImage({photo, ...imageProps}: PhotoImageProps): ReactElement {
  const uri = usePhotoUri(photo);
  // Without `resize`, Android may decode all 2,560 pixels of each thumbnail.
  return <Image source={{uri}} resizeMethod="resize" {...imageProps} />;
}
