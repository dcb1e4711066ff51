import {useMemo} from 'react';
import {createFormatters, type Formatters} from '@/i18n/createFormatters';
import {useSettingsStore} from '@/stores/settingsStore';

export function useFormatters(): Formatters {
  const language = useSettingsStore(state => state.settings.language);
  const units = useSettingsStore(state => state.settings.units);
  return useMemo(() => createFormatters(language, units), [language, units]);
}
