import type {AttributeCode} from './taxonomy';

/** The text of one entry in one language, as stored in `src/assets/glossary/`. */
export interface EntryText {
  /** Omitted where the taxonomy label is clear without its field name. */
  title?: string;
  definition: string;
  /** Omitted for entries that describe nothing visible. */
  recognition?: string;
  /** Regional names and close variants. */
  synonyms?: string[];
}

/** Keyed by entry id. */
export type EntryTexts = Record<string, EntryText>;

export interface GlossaryEntry extends EntryText {
  /** The taxonomy code, or a lower-case name for a concept that has no code. */
  id: string;
  code: string | null;
  attribute: AttributeCode;
  title: string;
  /** The taxonomy terms that open this entry, labelled as in the form. */
  terms: {code: string; label: string}[];
  relatedIds: string[];
}

export interface GlossaryGroup {
  attribute: AttributeCode;
  entries: GlossaryEntry[];
}

export interface Glossary {
  groups: GlossaryGroup[];
  entriesById: ReadonlyMap<string, GlossaryEntry>;
}
