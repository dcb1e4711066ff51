import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '@/components/common/Tag';
import {useFormatters} from '@/hooks/useFormatters';
import {selectAccuracyM, useLocationStore} from '@/stores/locationStore';
import {useSettingsStore} from '@/stores/settingsStore';

export function GpsTag(): ReactElement {
  const {t} = useTranslation();
  const {formatLength} = useFormatters();
  const status = useLocationStore(state => state.status);
  const accuracyM = useLocationStore(selectAccuracyM);
  const accuracyWarnM = useSettingsStore(state => state.settings.accuracyWarnM);

  if (accuracyM === null) {
    return <Tag label={t(status === 'searching' ? 'map.gps.searching' : 'map.gps.missing')} />;
  }
  const label = t('map.gps.available', {accuracy: formatLength(accuracyM)});
  return accuracyM > accuracyWarnM ? (
    <Tag label={label} tone="draft" icon="alert-outline" />
  ) : (
    <Tag label={label} tone="complete" />
  );
}
