import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {ZoomablePhoto} from '@/components/photos/ZoomablePhoto';
import type {Photo} from '@/types/record';
import {DarkFrame} from './DarkFrame';

interface PhotoViewerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  index,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactElement {
  const {t} = useTranslation();
  const photo = photos[index];
  const title = t('photos.position', {number: index + 1, total: photos.length});
  return (
    <DarkFrame
      title={title}
      onClose={onClose}
      footer={
        <>
          <IconButton
            icon="chevron-left"
            label={t('photos.previous')}
            color="textInverse"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <AppText color="textInverse" isCentered numberOfLines={4} style={styles.fill}>
            {photo?.caption}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('photos.next')}
            color="textInverse"
            isDisabled={index === photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </>
      }
    >
      {photo && (
        <ZoomablePhoto key={photo.id} photo={photo} accessibilityLabel={photo.caption || title} />
      )}
    </DarkFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
