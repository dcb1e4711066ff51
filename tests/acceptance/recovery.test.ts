import {screen} from '@testing-library/react-native';
import {strToU8, unzipSync} from 'fflate';
import type {Platform} from '@/platform/Platform';
import {createProject} from '@/services/projects';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {projectsPage} from '../support/pages/projectsPage';
import {renderApp} from '../support/renderApp';
import {setWindowWidth} from '../support/setWindowWidth';
import {user} from '../support/user';

const CORRUPT_BYTES = strToU8('not a database '.repeat(100));

function renderWithProject() {
  return renderApp({
    seed: context => createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'}),
  });
}

async function renderWithCorruptDatabase() {
  const app = await renderWithProject();
  const databasePath = app.platform.sqlite.appDatabasePath;
  app.simulator.restartApp();
  const validBytes = app.simulator.disk.readFile(databasePath);
  app.simulator.disk.writeFile(databasePath, CORRUPT_BYTES);
  await app.restartApp();
  return {simulator: app.simulator, databasePath, validBytes};
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a database that does not open', () => {
  test('is reported and left unchanged', async () => {
    const {simulator, databasePath} = await renderWithCorruptDatabase();

    expect(screen.getByText('Your projects could not be opened')).toBeOnTheScreen();
    expect(simulator.disk.readFile(databasePath)).toEqual(CORRUPT_BYTES);
  });

  test('can be shared with its write-ahead log', async () => {
    const {simulator, databasePath} = await renderWithCorruptDatabase();
    const logBytes = strToU8('log');
    simulator.disk.writeFile(`${databasePath}-wal`, logBytes);

    await user.press(screen.getByRole('button', {name: 'Share data file'}));

    expect(unzipSync(simulator.sharedFiles[0].bytes)).toEqual({
      'lintel.db': CORRUPT_BYTES,
      'lintel.db-wal': logBytes,
    });
  });

  test('opens on a retry once it is repaired', async () => {
    const {simulator, databasePath, validBytes} = await renderWithCorruptDatabase();
    simulator.disk.writeFile(databasePath, validBytes);

    await user.press(screen.getByRole('button', {name: 'Try again'}));

    expect(await projectsPage.findCard('Ward 4')).toBeOnTheScreen();
  });
});

test('a database from a newer version asks for an update and is left unchanged', async () => {
  const app = await renderWithProject();
  const databasePath = app.platform.sqlite.appDatabasePath;
  await app.context.database.execute('PRAGMA user_version = 999');
  app.simulator.restartApp();
  const expectedBytes = Buffer.from(app.simulator.disk.readFile(databasePath));

  await app.restartApp();

  expect(screen.getByText('Lintel needs an update')).toBeOnTheScreen();
  expect(expectedBytes.equals(app.simulator.disk.readFile(databasePath))).toBe(true);
});

describe('a rendering error', () => {
  /** Resizes the window, so that the mounted screens read a device property that throws. */
  function causeRenderError({device}: Platform) {
    const {isTablet} = device;
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    Object.defineProperty(device, 'isTablet', {
      get() {
        throw new Error('injected rendering error');
      },
    });
    setWindowWidth(400);
    Object.defineProperty(device, 'isTablet', {value: isTablet});
  }

  test('shows a recovery screen from which the app restarts', async () => {
    const app = await renderWithProject();
    await mapPage.openProject('Ward 4');
    await mapPage.openTool('Glossary');

    causeRenderError(app.platform);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await user.press(screen.getByRole('button', {name: 'Restart Lintel'}));

    expect(await projectsPage.findCard('Ward 4')).toBeOnTheScreen();
  });

  test('keeps unsaved edits', async () => {
    const app = await renderWithProject();
    await mapPage.openProject('Ward 4');
    await mapPage.addBuilding();
    await editorPage.fillEssentials();

    causeRenderError(app.platform);
    await user.press(screen.getByRole('button', {name: 'Restart Lintel'}));
    await user.press(await screen.findByRole('button', {name: /^Resume/}));

    expect(editorPage.getTaxonomyString()).toBe('CR/LFINF/H:3/RES');
  });
});
