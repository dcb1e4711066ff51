import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {loadGlossary} from '@/domain/glossary/glossary';
import {useSettingsStore} from '@/stores/settingsStore';
import type {Glossary} from '@/types/glossary';

/** Loads the glossary in the current language. */
export function useGlossary(): UseQueryResult<Glossary> {
  const language = useSettingsStore(state => state.settings.language);
  return useQuery({queryKey: ['glossary', language], queryFn: () => loadGlossary(language)});
}
