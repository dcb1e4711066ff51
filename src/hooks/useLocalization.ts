import {useTranslation} from 'react-i18next';
import type {Localization} from '@/i18n/describeRecordFilter';
import {useSettingsStore} from '@/stores/settingsStore';
import {useFormatters} from './useFormatters';

export function useLocalization(): Localization {
  const {t} = useTranslation();
  const language = useSettingsStore(state => state.settings.language);
  const {formatDate} = useFormatters();
  return {t, language, formatDate};
}
