import entryIdsByAttribute from '@/assets/glossary/groups.json';
import relatedSets from '@/assets/glossary/relatedSets.json';
import type {EntryTexts, Glossary, GlossaryEntry} from '@/types/glossary';
import type {Language} from '@/types/settings';
import type {AttributeCode} from '@/types/taxonomy';
import {getKeys} from '../collections/getKeys';
import {groupByKey} from '../collections/groupByKey';
import {TERMS} from '../taxonomy/terms';
import {getTermEntryId} from './entryIds';

/** Dynamic imports keep the text out of start-up, and the unused language out of memory. */
const TEXT_IMPORTERS: Record<Language, () => Promise<{ENTRY_TEXTS: EntryTexts}>> = {
  en: () => import('./englishTexts'),
  es: () => import('./spanishTexts'),
};

/** Each member of a set links to all the others, so every link is mutual. */
function indexRelatedIds(): Map<string, string[]> {
  const relatedIdsByEntryId = new Map<string, string[]>();
  for (const relatedSet of relatedSets) {
    for (const entryId of relatedSet) {
      const relatedIds = new Set([...(relatedIdsByEntryId.get(entryId) ?? []), ...relatedSet]);
      relatedIds.delete(entryId);
      relatedIdsByEntryId.set(entryId, [...relatedIds]);
    }
  }
  return relatedIdsByEntryId;
}

export async function loadGlossary(language: Language): Promise<Glossary> {
  const {ENTRY_TEXTS} = await TEXT_IMPORTERS[language]();
  const termsByEntryId = groupByKey(TERMS, term => getTermEntryId(term.code));
  const relatedIdsByEntryId = indexRelatedIds();

  function buildEntry(id: string, attribute: AttributeCode): GlossaryEntry {
    const text = ENTRY_TEXTS[id];
    const terms = (termsByEntryId.get(id) ?? []).map(term => ({
      code: term.code,
      label: term.label[language],
    }));
    const title = text?.title ?? terms[0]?.label;
    if (!text || !title) {
      throw new Error(`glossary entry ${id} has no text or title for language ${language}`);
    }
    const code = id === id.toUpperCase() ? id : null;
    const relatedIds = relatedIdsByEntryId.get(id) ?? [];
    return {...text, id, code, attribute, title, terms, relatedIds};
  }

  const groups = getKeys(entryIdsByAttribute).map(attribute => ({
    attribute,
    entries: entryIdsByAttribute[attribute].map(id => buildEntry(id, attribute)),
  }));
  const entries = groups.flatMap(group => group.entries);
  return {groups, entriesById: new Map(entries.map(entry => [entry.id, entry]))};
}

export function getEntry(glossary: Glossary, entryId: string): GlossaryEntry {
  const entry = glossary.entriesById.get(entryId);
  if (!entry) {
    throw new Error(`entryId ${entryId} is not in the glossary`);
  }
  return entry;
}
