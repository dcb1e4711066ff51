import {screen} from '@testing-library/react-native';
import {deletePhotoRows} from '@/database/photoRepository';
import {removeOrphanFiles} from '@/services/files/removeOrphanFiles';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import {renderEditor} from '../support/editor/renderEditor';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {user} from '../support/user';

/** Chooses wood and takes a photo, then kills the app. */
async function killDuringEdit(records = []) {
  const app = await renderEditor({records});
  await editorPage.chooseEssential('Wood');
  await editorPage.takePhotos(1);
  await app.restartApp();
  return app;
}

test('a new record is resumed with its photo after a kill', async () => {
  const app = await killDuringEdit();
  expect(screen.getByRole('heading', {name: 'New building'})).toBeOnTheScreen();

  await editorPage.pressButton('Resume');
  await editorPage.save();

  const state = await app.readStoredState();
  expect(state).toMatchObject({records: [{taxonomyString: 'W'}], photos: [{}], edits: []});
  expect(state.photoPaths).toEqual(state.referencedPaths);
  expect(mapPage.isVisible()).toBe(true);
  await user.pressBack();
  expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
});

test('a resumed edit that is then discarded is no longer offered', async () => {
  await killDuringEdit();
  await editorPage.pressButton('Resume');

  await editorPage.goBack();
  await editorPage.pressButton('Discard');
  await user.pressBack();

  expect(screen.getByRole('button', {name: 'New project'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
});

test('discarding after a kill leaves no record and no file', async () => {
  const app = await killDuringEdit();

  await editorPage.pressButton('Discard');
  expect(screen.getByText('Discard these changes?')).toBeOnTheScreen();
  await editorPage.pressButton('Discard');

  expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
  expect(await app.readStoredState()).toMatchObject({records: [], edits: [], photoPaths: []});
});

test.each([
  ['Resume', 'W', 1],
  ['Discard', '', 0],
])(
  'opening a record with an unsaved edit asks, and "%s" shows "%s"',
  async (answer, expectedString, expectedFileCount) => {
    const app = await killDuringEdit([{}]);
    await mapPage.openProject('Ward 4');
    await mapPage.openRecord(1);

    await editorPage.pressButton(answer);

    expect(editorPage.getTaxonomyString()).toBe(expectedString);
    expect((await app.readStoredState()).photoPaths).toHaveLength(expectedFileCount);
  },
);

test('resuming over a changed record asks first, and restores no deleted photo', async () => {
  const app = await killDuringEdit([{photoCaptions: ['Front']}]);
  // A merge deletes a photo in this way.
  const [photo] = (await app.readStoredState()).photos;
  await deletePhotoRows(app.context.database, app.projectId, [photo.id]);
  await removeOrphanFiles(app.context, [photo.filePath]);

  await editorPage.pressButton('Resume');
  expect(await screen.findByText('This building has changed')).toBeOnTheScreen();
  await editorPage.pressButton('Resume');
  await editorPage.save();

  const state = await app.readStoredState();
  expect(state.photos).toMatchObject([{caption: ''}]);
  expect(state.photoPaths).toEqual(state.referencedPaths);
});

describe('resuming over a deleted record', () => {
  async function resumeOverDeletedRecord() {
    const app = await killDuringEdit([{}]);
    const {id} = await app.readFirstRecord();
    await setRecordsDeleted(app.context, {
      projectId: app.projectId,
      recordIds: [id],
      isDeleted: true,
    });
    await editorPage.pressButton('Resume');
    await screen.findByText('This building was deleted');
    return app;
  }

  test('restores it at Save', async () => {
    const app = await resumeOverDeletedRecord();

    await editorPage.pressButton('Resume');
    await editorPage.save();

    expect(await app.readFirstRecord()).toMatchObject({deletedAt: null, taxonomyString: 'W'});
  });

  test('leaves it deleted on Discard', async () => {
    const app = await resumeOverDeletedRecord();

    await editorPage.pressButton('Discard');

    expect(mapPage.isVisible()).toBe(true);
    expect(await app.readStoredState()).toMatchObject({
      records: [{deletedAt: expect.any(Number)}],
      edits: [],
    });
  });
});

test('a failure to write the unsaved edit is shown until a write succeeds', async () => {
  const app = await renderEditor();
  app.simulator.setStorageFull(true);

  await editorPage.chooseEssential('Wood');
  expect(screen.getByRole('alert')).toHaveTextContent(/would be lost.*Not enough storage space/);
  app.simulator.setStorageFull(false);
  await editorPage.chooseEssential('2');

  expect(screen.queryByRole('alert')).toBeNull();
});
