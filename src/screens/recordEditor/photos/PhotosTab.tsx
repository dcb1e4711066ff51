import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '@/components/common/Banner';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {EmptyState} from '@/components/common/EmptyState';
import {spacing} from '@/theme/tokens';
import {useEditState} from '../editorContext';
import {CameraPermissionBanner} from './CameraPermissionBanner';
import {PhotoCard} from './PhotoCard';
import {PhotoViewer} from './PhotoViewer';
import {usePhotoSources} from './usePhotoSources';

export function PhotosTab(): ReactElement {
  const {t} = useTranslation();
  const photos = useEditState(state => state.form.photos);
  const isAdding = useEditState(state => state.pendingPhotoCount > 0);
  const {openCamera, openGallery} = usePhotoSources();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <>
      <CameraPermissionBanner />
      <Card style={styles.sources}>
        <Button
          label={t('photos.camera')}
          icon="camera-outline"
          variant="secondary"
          onPress={openCamera}
          style={styles.source}
        />
        <Button
          label={t('photos.gallery')}
          icon="image-multiple-outline"
          variant="secondary"
          onPress={openGallery}
          style={styles.source}
        />
      </Card>
      {photos.map((photo, index) => (
        <PhotoCard key={photo.id} photo={photo} index={index} onView={setViewedIndex} />
      ))}
      {isAdding && <Banner icon="progress-clock" message={t('photos.adding')} />}
      {photos.length === 0 && !isAdding && (
        <EmptyState
          icon="camera-outline"
          message={t('photos.empty')}
          description={t('photos.emptyDescription')}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: {flexDirection: 'row', gap: spacing.sm, padding: spacing.md},
  source: {flex: 1},
});
