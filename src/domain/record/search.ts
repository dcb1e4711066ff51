import type {SurveyRecord} from '@/types/record';
import {TERMS} from '../taxonomy/terms';
import {normalizeText} from '../text/normalizeText';
import {truncateText} from '../text/truncateText';

/** Keeps the statement within SQLite's limits if a long text is pasted. The rest is ignored. */
const MAX_SEARCH_LENGTH = 100;
/** A shorter word, such as "a" or "de", is the prefix of too many labels and codes. */
const MIN_PREFIX_LENGTH = 3;
/** Matches what precedes the number in "Building 12", "Edificio 12" and "#12". */
const NUMBER_PREFIX = /(^|\s)((building|edificio)\s+)?#?(?=\d)/g;
/** The middle dot is that of a record's title. A comma inside a word stays, as in "HBET:3,5". */
const WORD_SEPARATOR = /\b[,;.](?:\s|$)|[\s·]/;
const ALPHANUMERIC_TOKEN = /[a-z0-9]+/g;

export interface SearchWord {
  /** Normalized, with its symbols. */
  text: string;
  /** False if `text` must match a whole code, so that "S" skips SRC and "H:1" skips H:12. */
  isCodePrefix: boolean;
  /** False if `text` must match a whole word, so that "Team B" skips a comment on a balcony. */
  isWordPrefix: boolean;
  /** The value of a word that has only digits. */
  integerValue: number | null;
  /** The codes of the terms whose English or Spanish label matches the word. */
  labelCodes: string[];
}

export interface RecordSearch {
  /** A record must match every word. */
  words: SearchWord[];
  /** The records with this number are listed first. */
  sequenceNumber: number | null;
}

interface TermLabels {
  code: string;
  /** The normalized words of both labels, each with and without its punctuation. */
  words: string[];
}

/** iOS keyboards type curly quotes, and Android straight ones. */
function normalizeSearchText(text: string): string {
  return normalizeText(text)
    .replace(/[‘’]/g, "'")
    .replace(/[“”«»]/g, '"');
}

function splitWords(text: string): string[] {
  return text.split(WORD_SEPARATOR).filter(Boolean);
}

let termLabels: TermLabels[] | undefined;

/** Built at the first search, not at start-up. */
function getTermLabels(): TermLabels[] {
  termLabels ??= TERMS.map(({code, label}) => {
    const text = normalizeSearchText(`${label.en} ${label.es}`);
    return {code, words: [...splitWords(text), ...(text.match(ALPHANUMERIC_TOKEN) ?? [])]};
  });
  return termLabels;
}

function filterTerms(terms: TermLabels[], prefixes: string[]): TermLabels[] {
  return terms.filter(({words}) =>
    prefixes.some(prefix => words.some(word => word.startsWith(prefix))),
  );
}

/**
 * Returns the text that is stored for searching. Each word has a space on both sides. Only the codes
 * are in upper case, so the word "set" in a comment is never taken for the code SET.
 */
export function buildSearchText(record: SurveyRecord): string {
  const {attributes, sequenceNumber, surveyorLabel, comment, damage} = record;
  const codes = new Set(Object.values(attributes).map(value => value.code));
  const freeText = normalizeSearchText(
    `${sequenceNumber} ${surveyorLabel} ${comment} ${damage.notes}`,
  );
  return ` ${[...codes].join(' ')} ${freeText} `;
}

export function parseSearch(searchText: string): RecordSearch {
  const truncatedText = truncateText(searchText.trim(), MAX_SEARCH_LENGTH);
  const texts = splitWords(normalizeSearchText(truncatedText).replace(NUMBER_PREFIX, ' '));
  // A short word matches a label only together with a longer one, as in "muros de relleno".
  const longTexts = texts.filter(text => text.length >= MIN_PREFIX_LENGTH);
  const candidateTerms = longTexts.length > 0 ? filterTerms(getTermLabels(), longTexts) : [];
  const words = texts.map(text => ({
    text,
    isCodePrefix: text.length >= MIN_PREFIX_LENGTH && !/\d$/.test(text),
    isWordPrefix: !/^[a-z0-9]$/.test(text),
    integerValue: /^\d+$/.test(text) ? Number(text) : null,
    labelCodes: filterTerms(candidateTerms, [text]).map(term => term.code),
  }));
  return {
    words,
    sequenceNumber: words.find(word => word.integerValue !== null)?.integerValue ?? null,
  };
}
