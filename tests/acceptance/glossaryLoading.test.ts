import {glossaryPage} from '../support/pages/glossaryPage';
import {projectsPage} from '../support/pages/projectsPage';
import {renderApp} from '../support/renderApp';

const TEXT_PATHS = {
  en: require.resolve('../../src/assets/glossary/en/material.json'),
  es: require.resolve('../../src/assets/glossary/es/material.json'),
};

function listLoadedLanguages() {
  return Object.keys(TEXT_PATHS).filter(language => TEXT_PATHS[language] in require.cache);
}

// The only test in this file, because the tests of one file share a module registry.
test('loads the glossary text on first use, in the current language only', async () => {
  await renderApp({language: 'es'});
  expect(listLoadedLanguages()).toEqual([]);
  await projectsPage.openGlossary();
  await glossaryPage.findSearchField();
  expect(listLoadedLanguages()).toEqual(['es']);
});
