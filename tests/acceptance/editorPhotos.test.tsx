import {screen} from '@testing-library/react-native';
import {generateJpeg} from '../../dev/standIns/images/generateJpeg';
import {renderEditor} from '../support/editor/renderEditor';
import {editorPage} from '../support/pages/editorPage';
import {user} from '../support/user';

const listThumbnails = () => screen.queryAllByRole('button', {name: /^View photo/});
const querySettingsButton = () => screen.queryByRole('button', {name: 'Open settings'});

test('acceptance check 8: with the camera denied, the gallery works and the settings are offered', async () => {
  const app = await renderEditor();
  app.simulator.setCameraPermission('denied');
  app.simulator.setNextGalleryImages(1);

  await editorPage.openTab('Photos');
  await editorPage.pressButton('Open settings');
  await editorPage.pressButton('Gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/not allowed to use the camera/);
  expect(app.simulator.getSettingsOpenCount()).toBe(1);
  expect(listThumbnails()).toHaveLength(1);
  await editorPage.save();
  expect((await app.readStoredState()).photos).toHaveLength(1);
});

test('a refusal offers the settings until the app returns with the permission', async () => {
  const {simulator} = await renderEditor();
  simulator.setCameraPermission('undetermined', 'denied');
  await editorPage.pressButton('Open camera');
  expect(querySettingsButton()).toBeOnTheScreen();

  simulator.setForeground(false);
  simulator.setCameraPermission('granted');
  simulator.setForeground(true);

  expect(querySettingsButton()).toBeNull();
});

test('several shots in a row are saved with their captions', async () => {
  const app = await renderEditor();
  await editorPage.takePhotos(3);
  await editorPage.openTab('Photos');
  await editorPage.typeInto('Caption of photo 2', 'Short column');

  await editorPage.save();

  const state = await app.readStoredState();
  expect(state.photos.map(photo => photo.caption)).toEqual(['', 'Short column', '']);
  expect(state).toMatchObject({photoPaths: state.referencedPaths, leftoverPaths: []});
});

test('the camera is released in the background and when it is closed', async () => {
  const {camera, simulator} = await renderEditor();
  await editorPage.pressButton('Open camera');

  simulator.setForeground(false);
  expect(camera.isActive()).toBe(false);
  simulator.setForeground(true);
  expect(camera.isActive()).toBe(true);
  await user.pressBack();

  expect(camera.isActive()).toBe(false);
  expect(editorPage.isOpen()).toBe(true);
});

test('a camera failure leads to the gallery', async () => {
  const {camera} = await renderEditor();
  await editorPage.pressButton('Open camera');

  await camera.reportError(new Error('no camera device'));

  expect(screen.getByText(/camera could not be started/)).toBeOnTheScreen();
  expect(editorPage.getActiveTab()).toBe('Photos');
});

test('full storage refuses a photo and keeps the record', async () => {
  const app = await renderEditor();
  await editorPage.fillEssentials();
  await editorPage.pressButton('Open camera');
  app.simulator.setStorageFull(true);

  await editorPage.pressButton('Take photo');

  expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
  await editorPage.pressButton('OK');
  await editorPage.pressButton('Done');
  expect(editorPage.getTaxonomyString()).toBe('CR/LFINF/H:3/RES');
  expect(await app.readStoredState()).toMatchObject({edits: [{}], photoPaths: []});
});

test('an unreadable gallery image is reported, and the others are added', async () => {
  const app = await renderEditor();
  app.simulator.setNextGalleryImages([new Uint8Array(8), generateJpeg({width: 80, height: 60})]);
  await editorPage.openTab('Photos');

  await editorPage.pressButton('Gallery');

  expect(screen.getByText(/photo could not be read/)).toBeOnTheScreen();
  await editorPage.pressButton('OK');
  expect(listThumbnails()).toHaveLength(1);
  expect((await app.readStoredState()).leftoverPaths).toEqual([]);
});

test('the full-screen view steps through the photos', async () => {
  await renderEditor({records: [{photoCaptions: ['Front', 'Side']}]});
  await editorPage.openTab('Photos');

  await editorPage.pressButton('View photo 1');
  await editorPage.pressButton('Next photo');

  expect(screen.getByRole('heading', {name: 'Photo 2 of 2'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Next photo'})).toBeDisabled();
});

test.each([
  ['Save', 0],
  ['Discard', 1],
])(
  'deleting a saved photo, then "%s", leaves %d photos and files',
  async (answer, expectedCount) => {
    const app = await renderEditor({records: [{photoCaptions: ['Front']}]});
    await editorPage.openTab('Photos');
    await editorPage.pressButton('Delete photo 1');
    await editorPage.pressButton('Delete');
    expect(screen.getByText('No photos yet')).toBeOnTheScreen();

    await editorPage.goBack();
    await editorPage.pressButton(answer);

    const {photos, photoPaths} = await app.readStoredState();
    expect([photos.length, photoPaths.length]).toEqual([expectedCount, expectedCount]);
  },
);
