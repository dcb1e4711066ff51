import entryIdsByAttribute from '@/assets/glossary/groups.json';
import relatedSets from '@/assets/glossary/relatedSets.json';
import {findDrawing} from '@/components/illustrations/findDrawing';
import {FIELDS} from '../taxonomy/fields';
import {TERMS, TERMS_BY_FIELD} from '../taxonomy/terms';
import {ENTRY_TEXTS as englishTexts} from './englishTexts';
import {getFieldEntryId, getTermEntryId} from './entryIds';
import {getEntry, loadGlossary} from './glossary';
import {ENTRY_TEXTS as spanishTexts} from './spanishTexts';

const entryIds = Object.values(entryIdsByAttribute).flat();

const findDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);
const findUnlistedIds = ids => ids.filter(id => !entryIds.includes(id));

describe('structure', () => {
  test('lists the 375 entries of the published glossary and BP99, each once', () => {
    expect(entryIds).toHaveLength(376);
    expect(entryIds).toContain('BP99');
    expect(findDuplicates(entryIds)).toEqual([]);
  });

  test('has an entry for every taxonomy term', () => {
    expect(findUnlistedIds(TERMS.map(term => getTermEntryId(term.code)))).toEqual([]);
  });

  test('groups the entries of each field and its terms under the attribute of the field', async () => {
    const glossary = await loadGlossary('en');
    for (const {name, attribute} of FIELDS) {
      const termEntryIds = TERMS_BY_FIELD[name].map(term => getTermEntryId(term.code));
      for (const id of [getFieldEntryId(name), ...termEntryIds]) {
        expect(getEntry(glossary, id)).toMatchObject({id, attribute});
      }
    }
  });

  test('has an illustration for every entry', () => {
    expect(entryIds.filter(id => !findDrawing(id))).toEqual([]);
  });

  test('gives a code to every entry except the 42 concepts', async () => {
    const glossary = await loadGlossary('en');
    expect(entryIds.filter(id => getEntry(glossary, id).code === null)).toHaveLength(42);
    expect(getEntry(glossary, getTermEntryId('IRVS:SOS')).code).toBe('SOS');
  });

  test('rejects an unknown entry id', async () => {
    const glossary = await loadGlossary('en');
    expect(() => getEntry(glossary, 'XYZ')).toThrow('entryId XYZ is not in the glossary');
  });
});

describe('links', () => {
  test('resolve to entries', () => {
    expect(findUnlistedIds(relatedSets.flat())).toEqual([]);
  });

  test('lead from every entry to distinct other entries, and back', async () => {
    const glossary = await loadGlossary('en');
    for (const {id, relatedIds} of glossary.entriesById.values()) {
      expect(relatedIds).not.toEqual([]);
      expect(findDuplicates([id, ...relatedIds])).toEqual([]);
      for (const relatedId of relatedIds) {
        expect(getEntry(glossary, relatedId).relatedIds).toContain(id);
      }
    }
  });

  test.each([
    ['MCF', 'confined masonry', 'LFINF', 'infilled frame'],
    ['LFM', 'moment frame', 'LPB', 'post and beam'],
    ['ADO', 'adobe', 'ETR', 'rammed earth'],
    ['ADO', 'adobe', 'ETC', 'cob'],
    ['ETR', 'rammed earth', 'ETC', 'cob'],
    ['SOS', 'soft storey', 'CRW', 'cripple wall'],
    ['LDUAL', 'dual system', 'LH', 'hybrid system'],
  ])('join %s (%s) and %s (%s), which name each other', async (id, name, otherId, otherName) => {
    const glossary = await loadGlossary('en');
    expect(getEntry(glossary, id).relatedIds).toContain(otherId);
    expect(getEntry(glossary, id).definition).toContain(otherName);
    expect(getEntry(glossary, otherId).definition).toContain(name);
  });
});

describe.each([
  ['en', englishTexts],
  ['es', spanishTexts],
])('text in %s', (language, texts) => {
  test('defines exactly the listed entries', () => {
    expect(Object.keys(texts).sort()).toEqual([...entryIds].sort());
  });

  test('has a definition of at least five words for every entry', () => {
    expect(entryIds.filter(id => texts[id].definition.split(' ').length < 5)).toEqual([]);
  });

  test('gives every entry a distinct title', async () => {
    const glossary = await loadGlossary(language);
    expect(findDuplicates(entryIds.map(id => getEntry(glossary, id).title))).toEqual([]);
  });
});

test('no two definitions or recognition hints are equal', () => {
  const passages = [...Object.values(englishTexts), ...Object.values(spanishTexts)]
    .flatMap(text => [text.definition, text.recognition])
    .filter(passage => passage !== undefined);
  expect(findDuplicates(passages)).toEqual([]);
});

test('the same entries have a recognition hint in both languages', () => {
  const listIdsWithHint = texts => entryIds.filter(id => texts[id].recognition);
  expect(listIdsWithHint(spanishTexts)).toEqual(listIdsWithHint(englishTexts));
});

test('an entry without a title takes the taxonomy label of the language', async () => {
  expect(getEntry(await loadGlossary('en'), 'S').title).toBe('Steel');
  expect(getEntry(await loadGlossary('es'), 'S').title).toBe('Acero');
});
