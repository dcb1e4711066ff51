import {TERMS} from '../taxonomy/terms';
import {getTermEntryId} from './entryIds';
import {loadGlossary} from './glossary';
import {buildSearchIndex, searchEntries} from './search';

const searchIndexes = {};

beforeAll(async () => {
  searchIndexes.en = buildSearchIndex(await loadGlossary('en'));
  searchIndexes.es = buildSearchIndex(await loadGlossary('es'));
});

function searchIds(searchText, language = 'en') {
  return searchEntries(searchIndexes[language], searchText).map(entry => entry.id);
}

describe.each(['en', 'es'])('in %s', language => {
  test('ranks the entry of every term first for its code in lower case', () => {
    const firstIds = TERMS.map(term => searchIds(term.code.toLowerCase(), language)[0]);
    expect(firstIds).toEqual(TERMS.map(term => getTermEntryId(term.code)));
  });

  test('ranks every entry first for its title', () => {
    const entries = searchIndexes[language].map(({entry}) => entry);
    const firstIds = entries.map(entry => searchIds(entry.title, language)[0]);
    expect(firstIds).toEqual(entries.map(entry => entry.id));
  });

  test('finds the entry of every term by the label that the form shows', () => {
    for (const {code, label} of TERMS) {
      expect(searchIds(label[language], language)).toContain(getTermEntryId(code));
    }
  });
});

test.each(['MAMPOSTERÍA CONFINADA', 'mamposteria confinada', '  confinada,  mamposteri\u0301a '])(
  'ignores case, accents, punctuation and word order in %j',
  searchText => {
    expect(searchIds(searchText, 'es')[0]).toBe('MCF');
  },
);

test.each([
  ['quincha', 'WWD'],
  ['hormigón armado', 'CR'],
  ['tapial', 'ETR'],
  ['castillos', 'MCF'],
])('finds the regional name %s', (searchText, expectedId) => {
  expect(searchIds(searchText, 'es')[0]).toBe(expectedId);
});

test('searches definitions and recognition hints', () => {
  expect(searchIds('pontoon')).toEqual(['FOSO']);
  expect(searchIds('sandpaper')).toEqual(['SPSA']);
});

test('ranks a match in a title above one in a definition', () => {
  const ids = searchIds('cripple');
  expect(ids[0]).toBe('CRW');
  expect(ids).toContain('SOS');
});

test('ranks a reordered title above a longer title that starts with the search text', () => {
  expect(searchIds('reinforced concrete').slice(0, 2)).toEqual(['CR', 'RCB']);
});

test('matches the start of a word but not its middle', () => {
  expect(searchIds('sawt')).toEqual(['RSH6']);
  expect(searchIds('awtooth')).toEqual([]);
});

test('requires every word to match', () => {
  expect(searchIds('adobe airport')).toEqual([]);
});

test.each(['', '(.*', '🏠'])('finds nothing for %j, which has no words', searchText => {
  expect(searchIds(searchText)).toEqual([]);
});
