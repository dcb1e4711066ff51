import {screen} from '@testing-library/react-native';
import {projectsPage} from '../support/pages/projectsPage';
import {settingsPage} from '../support/pages/settingsPage';
import {renderApp} from '../support/renderApp';

test('the first launch follows the device language', async () => {
  await renderApp({language: 'es'});

  expect(await screen.findByText('Cree su primer proyecto.')).toBeOnTheScreen();
});

test('a language change applies at once', async () => {
  await renderApp();
  await projectsPage.openSettings();

  await settingsPage.chooseOption('Español');
  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
  await settingsPage.goBack();

  expect(await screen.findByText('Cree su primer proyecto.')).toBeOnTheScreen();
});

test('feet convert the accuracy threshold for display', async () => {
  await renderApp();
  await projectsPage.openSettings();
  expect(settingsPage.getOption('30 m')).toBeChecked();

  await settingsPage.chooseOption('Feet');

  expect(settingsPage.getOption('98 ft')).toBeChecked();
});

test('every setting survives a restart', async () => {
  const app = await renderApp();
  await projectsPage.openSettings();
  for (const label of ['10 m', '1 GB', 'Feet', 'Español']) {
    await settingsPage.chooseOption(label);
  }

  await app.restartApp();
  await projectsPage.openSettings();

  for (const label of ['33 ft', '1 GB', 'Pies', 'Español']) {
    expect(settingsPage.getOption(label)).toBeChecked();
  }
});

test('a setting that cannot be stored is reported and reverted', async () => {
  const app = await renderApp();
  await projectsPage.openSettings();
  app.simulator.setStorageFull(true);

  await settingsPage.chooseOption('Feet');
  expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
  await projectsPage.answerDialog('OK');

  expect(settingsPage.getOption('Metres')).toBeChecked();
});

test('corrupt settings do not block the launch', async () => {
  await renderApp({seed: ({platform}) => platform.keyValueStorage.setItem('settings', '{"lang')});

  expect(await screen.findByText('Create your first project.')).toBeOnTheScreen();
});

test('the screen shows the version and the data credits', async () => {
  const app = await renderApp();

  await projectsPage.openSettings();

  expect(screen.getByText(app.platform.device.appVersion)).toBeOnTheScreen();
  expect(screen.getByText(/© GEM Foundation.*CC BY-SA 4\.0/)).toBeOnTheScreen();
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});
