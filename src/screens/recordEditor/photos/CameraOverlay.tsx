import {useMutation} from '@tanstack/react-query';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '@/components/common/Button';
import {Touchable} from '@/components/common/Touchable';
import {PhotoImage} from '@/components/photos/PhotoImage';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useOverlay} from '@/hooks/useOverlay';
import {usePlatform} from '@/hooks/usePlatform';
import type {CameraHandle} from '@/platform/camera';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {useEditState, useViewState} from '../editorContext';
import {DarkFrame} from './DarkFrame';

const SHUTTER_SIZE = 64;

interface CameraOverlayProps {
  onClose: () => void;
}

export function CameraOverlay({onClose}: CameraOverlayProps): ReactElement {
  const {t} = useTranslation();
  const {CameraView} = usePlatform();
  const {showError, showToast} = useOverlay();
  const isForeground = useIsForeground();
  const camera = useRef<CameraHandle>(null);
  const lastPhoto = useEditState(state => state.form.photos.at(-1));
  const photoCount = useEditState(state => state.form.photos.length);
  const isAdding = useEditState(state => state.pendingPhotoCount > 0);
  const addPhoto = useEditState(state => state.addPhoto);
  const openTab = useViewState(state => state.openTab);

  const capture = useMutation({
    mutationFn: async () => {
      const sourcePath = await camera.current?.capturePhoto();
      // Not awaited, so that the shutter is ready again while the image is converted.
      if (sourcePath) {
        addPhoto(sourcePath).catch(showError);
      }
    },
  });

  function handleCameraError(): void {
    onClose();
    openTab('photos');
    showToast({message: t('photos.cameraFailed')});
  }

  return (
    <DarkFrame
      title={t('photos.count', {count: photoCount})}
      onClose={onClose}
      footer={
        <>
          <View style={styles.start}>
            {lastPhoto && <PhotoImage photo={lastPhoto} style={styles.thumbnail} />}
          </View>
          <Touchable
            aria-label={t('photos.shutter')}
            isDark
            disabled={capture.isPending}
            onPress={() => capture.mutate()}
            style={styles.shutter}
          >
            {(capture.isPending || isAdding) && <ActivityIndicator color={colors.textInverse} />}
          </Touchable>
          <View style={styles.end}>
            <Button
              label={t('common.done')}
              variant="secondary"
              isPill
              isDisabled={capture.isPending}
              onPress={onClose}
              style={styles.doneButton}
            />
          </View>
        </>
      }
    >
      <CameraView ref={camera} isActive={isForeground} onError={handleCameraError} />
    </DarkFrame>
  );
}

const styles = StyleSheet.create({
  start: {flex: 1, alignItems: 'flex-start'},
  end: {flex: 1, alignItems: 'flex-end'},
  thumbnail: {width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.input},
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.textInverse,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  doneButton: {paddingHorizontal: spacing.xl},
});
