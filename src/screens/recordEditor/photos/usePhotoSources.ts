import {useMutation} from '@tanstack/react-query';
import {usePlatform} from '@/hooks/usePlatform';
import {useEditorStores} from '../editorContext';

interface PhotoSources {
  /** Opens the Photos tab instead if the permission is refused. */
  openCamera: () => void;
  openGallery: () => void;
}

export function usePhotoSources(): PhotoSources {
  const {cameraPermission, gallery} = usePlatform();
  const {editStore, viewStore} = useEditorStores();
  const {openOverlay, showCameraRefusal} = viewStore.getState();

  const {mutate: openCamera} = useMutation({
    mutationFn: () => cameraPermission.requestPermission(),
    onSuccess: isGranted => (isGranted ? openOverlay('camera') : showCameraRefusal()),
  });

  const {mutate: openGallery} = useMutation({
    mutationFn: async () => {
      const sourcePaths = await gallery.pickImages();
      // The store queues every image, so one that is unreadable does not stop the others.
      await Promise.all(sourcePaths.map(editStore.getState().addPhoto));
    },
  });

  return {openCamera, openGallery};
}
