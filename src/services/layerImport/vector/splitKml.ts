import {reportProgress} from '@/services/progress';
import type {LongOperation} from '@/types/progress';
import {createDamagedFileError} from '../importErrors';

const CHARACTERS_PER_YIELD = 2_000_000;
/** The end of each kind of section whose text is not markup, by its start. */
const SECTION_ENDS: Record<string, string> = {'<!--': '-->', '<![CDATA[': ']]>'};
const TOKEN =
  /<(?:!--|!\[CDATA\[|(\/?)([\w.-]+:)?(kml|Document|Folder|Placemark|Schema|NetworkLink|GroundOverlay)(?=[\s/>])[^<>]*>)/;

export interface KmlElement {
  name: string;
  /** The namespace prefix with its colon, or ''. */
  prefix: string;
  /** The whole file. Hermes would copy a substring, which doubles the memory. */
  documentText: string;
  start: number;
  end: number;
}

/**
 * Locates the features, schemas and containers of a KML file without building a DOM, which for
 * 50,000 placemarks takes over 1 GB. Throws if their tags are unbalanced, as in a truncated file.
 */
export async function splitKml(
  documentText: string,
  operation: LongOperation,
): Promise<KmlElement[]> {
  const elements: KmlElement[] = [];
  const openTags: {name: string; start: number}[] = [];
  const pattern = new RegExp(TOKEN, 'g');
  let nextYieldIndex = CHARACTERS_PER_YIELD;

  for (let match = pattern.exec(documentText); match; match = pattern.exec(documentText)) {
    const [token, endTagSlash, prefix = '', name] = match;
    if (name === undefined) {
      pattern.lastIndex = findSectionEnd(documentText, token, pattern.lastIndex);
      continue;
    }
    if (!endTagSlash) {
      openTags.push({name, start: match.index});
    }
    if (endTagSlash || token.endsWith('/>')) {
      const openTag = openTags.pop();
      if (openTag?.name !== name) {
        throw createDamagedFileError('KML', `${token} at index ${match.index} has no start tag`);
      }
      elements.push({name, prefix, documentText, start: openTag.start, end: pattern.lastIndex});
    }
    if (match.index >= nextYieldIndex) {
      nextYieldIndex = match.index + CHARACTERS_PER_YIELD;
      await reportProgress(operation, match.index / documentText.length);
    }
  }
  const unclosedTag = openTags.at(-1);
  if (unclosedTag || elements.length === 0) {
    throw createDamagedFileError('KML', `element ${unclosedTag?.name ?? 'kml'} is incomplete`);
  }
  return elements;
}

function findSectionEnd(text: string, startToken: string, fromIndex: number): number {
  const index = text.indexOf(SECTION_ENDS[startToken] as string, fromIndex);
  if (index === -1) {
    throw createDamagedFileError('KML', `${startToken} before index ${fromIndex} has no end`);
  }
  return index;
}
