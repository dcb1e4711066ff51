import {Dimensions} from 'react-native';
import {screen} from '@testing-library/react-native';
import {editorPage} from '../support/pages/editorPage';
import {glossaryPage} from '../support/pages/glossaryPage';
import {mapPage} from '../support/pages/mapPage';
import {projectsPage} from '../support/pages/projectsPage';
import {settingsPage} from '../support/pages/settingsPage';
import {renderApp} from '../support/renderApp';
import {performGesture, user} from '../support/user';

async function openGlossary(options = {}) {
  await renderApp(options);
  await projectsPage.openGlossary();
}

async function openConfinedMasonry(options = {}) {
  await openGlossary(options);
  await glossaryPage.search('mcf');
  await glossaryPage.openEntry('Masonry, confined');
}

describe('list', () => {
  test('shows a card for each attribute, the term count and the credit', async () => {
    await openGlossary();
    expect(await screen.findByText('376 terms')).toBeVisible();
    expect(screen.getAllByRole('button', {expanded: false})).toHaveLength(14);
    expect(screen.getByText(/© GEM Foundation/)).toBeVisible();
  });

  test('expands and collapses a group', async () => {
    await openGlossary();
    await glossaryPage.toggleGroup('Lateral system');
    expect(glossaryPage.queryRow('Moment frame')).toBeVisible();
    await glossaryPage.toggleGroup('Lateral system');
    expect(glossaryPage.queryRow('Moment frame')).toBeNull();
  });

  test('shows and counts the results of a search', async () => {
    await openGlossary();
    await glossaryPage.search('SAWTOOTH');
    expect(glossaryPage.queryRow('Sawtooth roof')).toBeVisible();
    expect(screen.getByText('1 term')).toBeVisible();
  });

  test('returns from a search with no results to the groups as they were', async () => {
    await openGlossary();
    await glossaryPage.toggleGroup('Direction');
    await glossaryPage.search('zzz');
    expect(screen.getByText('No terms match your search.')).toBeVisible();
    await glossaryPage.showAllTerms();
    expect(glossaryPage.queryRow('Direction X')).toBeVisible();
  });
});

describe.each([
  ['phone', {isTablet: false}],
  ['tablet', {isTablet: true}],
])('entry on a %s', (_deviceName, options) => {
  test('shows the definition, the recognition hint and the code', async () => {
    await openConfinedMasonry(options);
    expect(await glossaryPage.findEntry('Masonry, confined')).toBeOnTheScreen();
    expect(screen.getByText(/^Load-bearing masonry built first/)).toBeOnTheScreen();
    expect(screen.getByText(/^Tie-columns are about as thin as the wall/)).toBeOnTheScreen();
    expect(glossaryPage.getCode()).toHaveTextContent('MCF');
  });

  test('opens a related term and returns', async () => {
    await openConfinedMasonry(options);
    await glossaryPage.openEntry('Infilled frame');
    expect(glossaryPage.getCode()).toHaveTextContent('LFINF');
    await glossaryPage.returnToEntry('Masonry, confined');
    expect(glossaryPage.getCode()).toHaveTextContent('MCF');
  });

  test('retraces related terms with the Android back button', async () => {
    await openConfinedMasonry(options);
    await glossaryPage.openEntry('Infilled frame');
    await glossaryPage.openEntry('Moment frame');
    await user.pressBack();
    expect(glossaryPage.getCode()).toHaveTextContent('LFINF');
    await user.pressBack();
    expect(glossaryPage.getCode()).toHaveTextContent('MCF');
  });
});

test('the Android back button closes the entry on a phone, then leaves the glossary', async () => {
  await openConfinedMasonry();
  await user.pressBack();
  expect(glossaryPage.queryEntry('Masonry, confined')).toBeNull();
  expect(await glossaryPage.findSearchField()).toHaveDisplayValue('mcf');
  await user.pressBack();
  expect(screen.getByText('Create your first project.')).toBeVisible();
});

test('a closed entry sheet keeps no history', async () => {
  await openConfinedMasonry();
  await glossaryPage.openEntry('Infilled frame');
  await glossaryPage.closeEntry();
  await glossaryPage.openEntry('Masonry, confined');
  expect(glossaryPage.getCode()).toHaveTextContent('MCF');
});

describe('wide layout', () => {
  test('prompts for a term until one is selected', async () => {
    await openGlossary({isTablet: true});
    expect(await screen.findByText('Choose a term')).toBeVisible();
  });

  test('keeps the list usable beside the entry', async () => {
    await openConfinedMasonry({isTablet: true});
    await glossaryPage.openEntry('Infilled frame');
    await user.press(screen.getByRole('button', {name: 'Masonry, confined', selected: true}));
    expect(glossaryPage.getCode()).toHaveTextContent('MCF');
  });

  test('keeps the search and the selection when the window narrows', async () => {
    await openConfinedMasonry({isTablet: true});
    const window = {...Dimensions.get('window'), width: 500};
    await performGesture(() => Dimensions.set({window, screen: window}));
    expect(glossaryPage.getCode()).toHaveTextContent('MCF');
    await glossaryPage.closeEntry();
    expect(await glossaryPage.findSearchField()).toHaveDisplayValue('mcf');
  });
});

test('a language change translates a glossary that is already loaded', async () => {
  await openGlossary();
  await glossaryPage.findSearchField();
  await user.pressBack();
  await projectsPage.openSettings();
  await settingsPage.chooseOption('Español');
  await settingsPage.goBack();
  await projectsPage.openGlossary();
  await glossaryPage.search('albanileria confinada');
  await glossaryPage.openEntry('Mampostería confinada');
  expect(screen.getByText(/^Muros portantes que se levantan primero/)).toBeOnTheScreen();
});

test('the Android back button returns from related terms to the drop-down under them', async () => {
  await renderApp();
  await projectsPage.createProject('Ward 4');
  await mapPage.addBuilding();
  await editorPage.chooseEssential('3');
  await editorPage.openTab('Material');
  await editorPage.openDropdown('Material type');
  await editorPage.openGlossaryEntry('Concrete, reinforced');
  await glossaryPage.openEntry('Masonry, confined');
  await user.pressBack();
  expect(glossaryPage.getCode()).toHaveTextContent('CR');
  await user.pressBack();
  await editorPage.pressButton('Steel');
  expect(editorPage.getTaxonomyString()).toBe('S/H:3');
});
