import {useSyncExternalStore, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/common/Banner';
import {useOverlay} from '@/hooks/useOverlay';
import {usePlatform} from '@/hooks/usePlatform';
import {useViewState} from '../editorContext';

export function CameraPermissionBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {cameraPermission, device} = usePlatform();
  const {showError} = useOverlay();
  const wasCameraRefused = useViewState(state => state.wasCameraRefused);
  // The user can change the permission only while the app is in the background.
  const status = useSyncExternalStore(device.watchForeground, cameraPermission.getStatus);
  const isDenied = status === 'denied' || (status === 'undetermined' && wasCameraRefused);
  if (!isDenied) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      message={t('photos.permissionDenied')}
      action={{
        label: t('common.openSettings'),
        onPress: () => device.openAppSettings().catch(showError),
      }}
    />
  );
}
