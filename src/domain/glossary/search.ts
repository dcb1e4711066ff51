import type {Glossary, GlossaryEntry} from '@/types/glossary';
import {normalizeText} from '../text/normalizeText';

/** The searchable text of an entry. Every string is the result of `toSearchKey`. */
export interface IndexedEntry {
  entry: GlossaryEntry;
  codes: string[];
  title: string;
  /** Taxonomy labels and synonyms. */
  aliases: string[];
  /** The codes, title and aliases. */
  names: string;
  fullText: string;
}

interface Query {
  phrase: string;
  words: string[];
}

const WORD_PATTERN = /[a-z0-9]+/g;

/** Each word gets a leading space, so that `includes` matches only at the start of a word. */
function splitWords(text: string): string[] {
  return (normalizeText(text).match(WORD_PATTERN) ?? []).map(word => ` ${word}`);
}

function toSearchKey(text: string): string {
  return splitWords(text).join('');
}

function hasAllWords(searchKey: string, words: string[]): boolean {
  return words.every(word => searchKey.includes(word));
}

/** In descending order of relevance. */
const MATCHERS: ((indexedEntry: IndexedEntry, query: Query) => boolean)[] = [
  ({codes}, {phrase}) => codes.includes(phrase),
  ({title}, {phrase}) => title === phrase,
  // "reinforced concrete" is the title "Concrete, reinforced" in another order.
  ({title}, {phrase, words}) => title.length === phrase.length && hasAllWords(title, words),
  ({aliases}, {phrase}) => aliases.includes(phrase),
  ({title}, {phrase}) => title.startsWith(phrase),
  ({title}, {words}) => hasAllWords(title, words),
  ({names}, {words}) => hasAllWords(names, words),
  ({fullText}, {phrase}) => fullText.includes(phrase),
  ({fullText}, {words}) => hasAllWords(fullText, words),
];

function indexEntry(entry: GlossaryEntry): IndexedEntry {
  const {code, terms, synonyms = [], definition, recognition = ''} = entry;
  const codes = code === null ? [] : [code, ...terms.map(term => term.code)].map(toSearchKey);
  const title = toSearchKey(entry.title);
  const aliases = [...terms.map(term => term.label), ...synonyms].map(toSearchKey);
  const names = [...codes, title, ...aliases].join('');
  const fullText = names + toSearchKey(`${definition} ${recognition}`);
  return {entry, codes, title, aliases, names, fullText};
}

export function buildSearchIndex(glossary: Glossary): IndexedEntry[] {
  return Array.from(glossary.entriesById.values(), indexEntry);
}

/** Returns the entries that match every word of `searchText`, most relevant first. */
export function searchEntries(searchIndex: IndexedEntry[], searchText: string): GlossaryEntry[] {
  const words = splitWords(searchText);
  if (words.length === 0) {
    return [];
  }
  const query = {words, phrase: words.join('')};
  const entriesByRank = MATCHERS.map((): GlossaryEntry[] => []);
  for (const indexedEntry of searchIndex) {
    const rank = MATCHERS.findIndex(isMatch => isMatch(indexedEntry, query));
    if (rank !== -1) {
      entriesByRank[rank]?.push(indexedEntry.entry);
    }
  }
  return entriesByRank.flat();
}
