import {screen} from '@testing-library/react-native';
import {listProjects} from '@/database/projectRepository';
import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {createId} from '@/services/createId';
import {getPhotoDirectory, resolveStoredPath} from '@/services/files/paths';
import {createProject} from '@/services/projects';
import {saveRecord} from '@/services/records/saveRecord';
import type {ServiceContext} from '@/services/ServiceContext';
import {createSampleProject} from '../../dev/sampleData/createSampleProject';
import {advanceTime} from '../support/advanceTime';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {projectsPage} from '../support/pages/projectsPage';
import {renderApp} from '../support/renderApp';
import {user} from '../support/user';

async function seedProject(context: ServiceContext, recordCount = 0) {
  const project = await createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'});
  for (let index = 0; index < recordCount; index++) {
    await saveRecord(context, {
      projectId: project.id,
      recordId: createId(),
      location: {
        lat: 18.47 + index / 1000,
        lon: -69.88,
        locationSource: 'crosshair',
        deviceAccuracyM: null,
      },
      content: EMPTY_CONTENT,
      photos: [],
    });
  }
  return project;
}

function renderWithProject(recordCount = 0) {
  return renderApp({seed: context => seedProject(context, recordCount)});
}

test('acceptance check 1: a fresh install shows the empty prompt, and creating a project opens the map', async () => {
  await renderApp();
  expect(await screen.findByText('Create your first project.')).toBeOnTheScreen();

  await projectsPage.createProject('Ward 4');

  expect(await screen.findByRole('heading', {name: 'Ward 4'})).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Add building here'})).toBeOnTheScreen();
});

describe('creating a project', () => {
  test('persists the project across a restart', async () => {
    const app = await renderApp();
    await projectsPage.createProject('  Ward 4 ', 'Ana');

    await app.restartApp();

    expect(await projectsPage.findCard('Ward 4')).toHaveTextContent(/Ana · edited just now/);
  });

  test('shows names with markup and placeholders verbatim', async () => {
    const name = `=O'Neil "B" <i>/50% {{time}} $t(common.ok) 🏠`;
    await renderApp();

    await projectsPage.createProject(name, name);
    await user.pressBack();

    expect(await screen.findByText(`${name} · edited just now`)).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', '   ', 'Team A', 'Enter a name.'],
    ['a blank surveyor label', 'Ward 4', '', 'Enter a name.'],
    ['an overlong name', 'n'.repeat(81), 'Team A', 'Use at most 80 characters. This has 81.'],
    [
      'an overlong surveyor label',
      'Ward 4',
      's'.repeat(51),
      'Use at most 50 characters. This has 51.',
    ],
  ])('refuses %s', async (_description, name, surveyorLabel, expectedMessage) => {
    const app = await renderApp();

    await projectsPage.createProject(name, surveyorLabel);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await listProjects(app.context.database)).toEqual([]);
  });

  test('prefills the surveyor label of the most recently edited project', async () => {
    await renderWithProject();

    await projectsPage.openCreateSheet();

    expect(projectsPage.getSurveyorField()).toHaveDisplayValue('Team A');
  });

  test('reports full storage and keeps the typed name', async () => {
    const app = await renderApp();
    app.simulator.setStorageFull(true);

    await projectsPage.createProject('Ward 4');
    expect(await screen.findByText('Not enough storage space')).toBeOnTheScreen();
    await projectsPage.answerDialog('OK');

    expect(projectsPage.getNameField()).toHaveDisplayValue('Ward 4');
  });
});

describe('a project card', () => {
  test('counts the buildings and those not exported', async () => {
    await renderWithProject(2);

    expect(await projectsPage.findCard('Ward 4')).toHaveTextContent(/2 buildings.*2 not exported/);
  });

  test('has no export tag while the project is empty', async () => {
    await renderWithProject();

    expect(await projectsPage.findCard('Ward 4')).not.toHaveTextContent(/exported/i);
  });

  test('shows the share of footprints surveyed', async () => {
    await renderApp({
      seed: context => createSampleProject(context, {footprintCount: 20, recordCount: 5}),
    });

    expect(
      await screen.findByRole('progressbar', {name: '25% of footprints surveyed'}),
    ).toBeOnTheScreen();
  });

  test('is refreshed on return from the map, and not by each save', async () => {
    await renderWithProject();
    await mapPage.openProject('Ward 4');

    await mapPage.addBuilding();
    await editorPage.save();
    expect(screen.getByText('0 buildings', {includeHiddenElements: true})).toBeOnTheScreen();
    await mapPage.goBack();

    expect(await projectsPage.findCard('Ward 4')).toHaveTextContent(/1 building.*1 not exported/);
  });

  test('updates the time since the last edit', async () => {
    await renderWithProject();

    await advanceTime(150_000);

    expect(await projectsPage.findCard('Ward 4')).toHaveTextContent(/edited 2 min ago/);
  });

  test('shows the new name and surveyor label after a rename', async () => {
    await renderWithProject();

    await projectsPage.renameProject('Ward 4', 'Old town', 'Team B');

    expect(await projectsPage.findCard('Old town')).toHaveTextContent(/Team B/);
  });
});

describe('deleting a project', () => {
  test('removes the project and its files after confirmation', async () => {
    const {
      platform: {fileSystem},
      seedResult: project,
    } = await renderWithProject();
    const photoDirectory = resolveStoredPath(fileSystem, getPhotoDirectory(project.id));
    await fileSystem.makeDirectory(photoDirectory);

    await projectsPage.chooseMenuAction('Ward 4', 'Delete');
    await projectsPage.answerDialog('Delete');

    expect(await screen.findByText('Project deleted')).toBeOnTheScreen();
    expect(screen.getByText('Create your first project.')).toBeOnTheScreen();
    expect(await fileSystem.pathExists(photoDirectory)).toBe(false);
  });

  test('warns about buildings that have not been exported', async () => {
    await renderWithProject(2);

    await projectsPage.chooseMenuAction('Ward 4', 'Delete');

    expect(screen.getByText(/2 buildings have not been exported/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export first'})).toBeOnTheScreen();
  });

  test('keeps the project when the back button dismisses the confirmation', async () => {
    await renderWithProject();
    await projectsPage.chooseMenuAction('Ward 4', 'Delete');

    await user.pressBack();

    expect(await projectsPage.findCard('Ward 4')).toBeOnTheScreen();
  });
});
