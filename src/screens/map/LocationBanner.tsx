import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/common/Banner';
import {useOverlay} from '@/hooks/useOverlay';
import {usePlatform} from '@/hooks/usePlatform';
import {selectAccuracyM, useLocationStore} from '@/stores/locationStore';
import {useSettingsStore} from '@/stores/settingsStore';

export function LocationBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {device} = usePlatform();
  const {showError} = useOverlay();
  const status = useLocationStore(state => state.status);
  const accuracyM = useLocationStore(selectAccuracyM);
  const accuracyWarnM = useSettingsStore(state => state.settings.accuracyWarnM);
  // The header's tag still warns after a dismissal.
  const [isAccuracyDismissed, setIsAccuracyDismissed] = useState(false);

  if (status === 'denied' || status === 'unavailable') {
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: () => device.openAppSettings().catch(showError),
    };
    return (
      <Banner
        tone="warning"
        icon="crosshairs-off"
        message={t(`map.gps.${status}`)}
        action={status === 'denied' ? settingsAction : undefined}
      />
    );
  }
  if (accuracyM !== null && accuracyM > accuracyWarnM && !isAccuracyDismissed) {
    return (
      <Banner
        tone="warning"
        message={t('map.gps.inaccurate')}
        onDismiss={() => setIsAccuracyDismissed(true)}
      />
    );
  }
  return null;
}
