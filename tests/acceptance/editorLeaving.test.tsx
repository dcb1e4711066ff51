import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../support/advanceTime';
import {renderEditor} from '../support/editor/renderEditor';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {performGesture, user} from '../support/user';

test('an untouched new record is left without a prompt, and is not stored', async () => {
  const app = await renderEditor();

  await editorPage.goBack();

  expect(mapPage.isVisible()).toBe(true);
  expect(await app.readStoredState()).toMatchObject({records: [], edits: []});
});

test.each([
  ['the header button', editorPage.goBack],
  ['the Android back button', user.pressBack],
])('%s asks about unsaved changes', async (_name, goBack) => {
  await renderEditor();
  await editorPage.chooseEssential('Wood');

  await goBack();
  await editorPage.pressButton('Keep editing');

  expect(editorPage.getTaxonomyString()).toBe('W');
});

test('the iOS swipe is cancelled and asks about unsaved changes', async () => {
  await renderEditor();
  await editorPage.chooseEssential('Wood');
  const nativeScreen = screen.UNSAFE_getByProps({preventNativeDismiss: true});

  await performGesture(() =>
    nativeScreen.props.onNativeDismissCancelled({nativeEvent: {dismissCount: 1}}),
  );

  expect(screen.getByText('Building 1 has unsaved changes.')).toBeOnTheScreen();
});

test('Save in the prompt saves and leaves', async () => {
  const app = await renderEditor();
  await editorPage.chooseEssential('Wood');
  await editorPage.goBack();

  await editorPage.save();

  expect(mapPage.isVisible()).toBe(true);
  expect(await app.readStoredState()).toMatchObject({records: [{taxonomyString: 'W'}], edits: []});
});

test('discarding a new record leaves no record and no file', async () => {
  const app = await renderEditor();
  await editorPage.takePhotos(1);
  await editorPage.goBack();

  await editorPage.pressButton('Discard');

  expect(mapPage.isVisible()).toBe(true);
  expect(await app.readStoredState()).toMatchObject({
    records: [],
    edits: [],
    photoPaths: [],
    leftoverPaths: [],
  });
});

test('a double tap on Save saves once and goes back once', async () => {
  const app = await renderEditor();
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await performGesture(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  const {records} = await app.readStoredState();
  expect(records).toMatchObject([{updatedAt: records[0].createdAt}]);
  expect(mapPage.isVisible()).toBe(true);
});

test('a failed save is shown, keeps the form and can be repeated', async () => {
  const app = await renderEditor();
  await editorPage.fillEssentials();
  app.simulator.setStorageFull(true);

  await editorPage.save();
  expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
  await editorPage.pressButton('OK');
  app.simulator.setStorageFull(false);
  await editorPage.save();

  expect((await app.readFirstRecord()).taxonomyString).toBe('CR/LFINF/H:3/RES');
});

test('a full disk does not stop the user from leaving a new record', async () => {
  const app = await renderEditor();
  await editorPage.chooseEssential('Wood');
  app.simulator.setStorageFull(true);

  await editorPage.deleteRecord();
  await editorPage.pressButton('Delete');
  await editorPage.pressButton('OK');

  expect(mapPage.isVisible()).toBe(true);
});

describe('deletion', () => {
  test('acceptance check 12: Undo within 10 seconds restores a record with its photos', async () => {
    const app = await renderEditor({records: [{photoCaptions: ['Front', 'Side']}]});
    await editorPage.deleteRecord();
    expect(mapPage.getFigure('Buildings')).toBe('0');

    await advanceTime(9000);
    await editorPage.pressButton('Undo');

    await mapPage.openRecord(1);
    await editorPage.openTab('Photos');
    expect(screen.getAllByRole('button', {name: /^View photo/})).toHaveLength(2);
    expect((await app.readStoredState()).photoPaths).toHaveLength(2);
  });

  test('Undo survives navigation', async () => {
    const app = await renderEditor({records: [{}]});
    await editorPage.deleteRecord();
    await user.pressBack();

    await editorPage.pressButton('Undo');

    expect((await app.readFirstRecord()).deletedAt).toBeNull();
  });

  test('Undo ends after 10 seconds', async () => {
    const app = await renderEditor({records: [{}]});
    await editorPage.deleteRecord();

    await advanceTime(10_000);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
    expect((await app.readFirstRecord()).deletedAt).not.toBeNull();
  });

  test('deleting an edited record asks first, and removes its unsaved photos', async () => {
    const app = await renderEditor({records: [{}]});
    await editorPage.takePhotos(1);

    await editorPage.deleteRecord();
    expect(screen.getByText('Your unsaved changes will be lost.')).toBeOnTheScreen();
    await editorPage.pressButton('Delete');

    expect(await app.readStoredState()).toMatchObject({
      records: [{deletedAt: expect.any(Number)}],
      edits: [],
      photoPaths: [],
    });
  });
});
