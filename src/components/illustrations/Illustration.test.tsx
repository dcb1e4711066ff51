import {isHiddenFromAccessibility, render, screen} from '@testing-library/react-native';

import entryIdsByAttribute from '@/assets/glossary/groups.json';
import {getTermEntryId} from '@/domain/glossary/entryIds';
import {TERMS_BY_FIELD} from '@/domain/taxonomy/terms';

import {Illustration} from './Illustration';

const ENTRY_IDS = Object.values(entryIdsByAttribute).flat();

/** Each path is a native view, and a list shows a dozen drawings at once. */
const MAX_PATH_COUNT = 16;

const ARGUMENT_COUNTS = {m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0};

function listHostElements(element) {
  return [element, ...(element.children ?? []).flatMap(listHostElements)];
}

function renderHostElements(entryId) {
  const {toJSON, unmount} = render(<Illustration entryId={entryId} size={48} />);
  const elements = listHostElements(toJSON());
  unmount();
  return elements;
}

/** A browser skips the rest of a malformed path, but Android's parser throws. */
function listMalformedCommands(pathData) {
  return pathData.split(/(?=[a-z])/i).filter(command => {
    const numbers = command.match(/\d*\.?\d+/g) ?? [];
    return numbers.length !== ARGUMENT_COUNTS[command[0].toLowerCase()];
  });
}

describe('the drawings', () => {
  const elementsByEntryId = new Map();

  function getPaths(entryId) {
    return elementsByEntryId
      .get(entryId)
      .filter(element => element.type === 'RNSVGPath')
      .map(element => element.props);
  }

  function listDuplicateIds(entryIds) {
    const signatures = entryIds.map(entryId => JSON.stringify(getPaths(entryId)));
    return entryIds.filter((_, index) => signatures.indexOf(signatures[index]) !== index);
  }

  beforeAll(() => {
    for (const entryId of ENTRY_IDS) {
      elementsByEntryId.set(entryId, renderHostElements(entryId));
    }
  });

  it('cover every glossary entry', () => {
    expect(ENTRY_IDS.filter(entryId => getPaths(entryId).length === 0)).toEqual([]);
  });

  it('consist of paths and hold no text', () => {
    const types = new Set([...elementsByEntryId.values()].flat().map(element => element.type));

    expect(types).toEqual(new Set(['View', 'RNSVGSvgView', 'RNSVGGroup', 'RNSVGPath']));
  });

  it('have well-formed path data', () => {
    const errors = ENTRY_IDS.flatMap(entryId =>
      getPaths(entryId)
        .flatMap(path => listMalformedCommands(path.d))
        .map(command => `${entryId}: ${command}`),
    );

    expect(errors).toEqual([]);
  });

  it(`have at most ${MAX_PATH_COUNT} paths each`, () => {
    expect(ENTRY_IDS.filter(entryId => getPaths(entryId).length > MAX_PATH_COUNT)).toEqual([]);
  });

  it.each(Object.entries(TERMS_BY_FIELD))('differ between the terms of %s', (_, terms) => {
    expect(listDuplicateIds(terms.map(term => getTermEntryId(term.code)))).toEqual([]);
  });

  it('differ across fields and concepts', () => {
    expect(listDuplicateIds(ENTRY_IDS)).toEqual([]);
  });
});

describe('Illustration', () => {
  it('is hidden from screen readers', () => {
    render(<Illustration entryId="LFM" size={48} />);

    expect(isHiddenFromAccessibility(screen.root)).toBe(true);
  });

  it('renders an empty square for an entry id with no drawing', () => {
    const [, svg, group] = renderHostElements('missing_entry');

    expect(svg.props).toMatchObject({width: 48, height: 48});
    expect(group.children).toBeNull();
  });
});
