import {typeDetailNumber, typeDetailText} from '@/domain/recordForm/detailEdits';
import {removePhoto} from '@/domain/recordForm/photoEdits';
import {generateJpeg} from '../../dev/standIns/images/generateJpeg';
import {createTestContext} from '../../tests/support/createTestContext';
import {
  flushWrites,
  openEditStore,
  readStoredState,
  seedRecords,
} from '../../tests/support/editor/editSessionFixtures';

/** Opens the first of `samples`, or a new record. */
async function openRecord(samples = []) {
  const testContext = await createTestContext();
  const {projectId, records} = await seedRecords(testContext, samples);
  const store = await openEditStore(testContext.context, projectId, records[0]?.id);
  const {simulator} = testContext;
  const actions = store.getState();
  return {
    ...testContext,
    ...actions,
    store,
    typeComment: text => actions.updateForm(form => typeDetailText(form, 'comment', text)),
    takePhoto: () => actions.addPhoto(simulator.writeTemporaryPhoto()),
    removeFirstPhoto: () => actions.updateForm(form => removePhoto(form, form.photos[0].id)),
    async readState() {
      await flushWrites();
      return readStoredState(testContext, projectId);
    },
  };
}

test('a burst of edits costs the storage calls of one edit', async () => {
  const {typeComment, simulator, readState} = await openRecord();
  async function countCalls(texts) {
    const initialCount = simulator.bridge.callCount;
    texts.forEach(typeComment);
    await flushWrites();
    return simulator.bridge.callCount - initialCount;
  }

  const singleEditCallCount = await countCalls(['a']);

  expect(await countCalls(['ab', 'abc', 'abcd'])).toBe(singleEditCallCount);
  expect((await readState()).edits[0].form.content.comment).toBe('abcd');
});

test.each(['saveChanges', 'discardChanges', 'deleteRecord'])(
  'no late write recreates the unsaved edit after %s',
  async actionName => {
    const editor = await openRecord([{}]);
    editor.typeComment('before');

    const closing = editor[actionName]();
    editor.typeComment('during');
    await closing;
    editor.typeComment('after');

    expect((await editor.readState()).edits).toEqual([]);
  },
);

test('a photo that arrives after a discard leaves no file and no edit', async () => {
  const {discardChanges, takePhoto, readState} = await openRecord();
  await discardChanges();

  await expect(takePhoto()).rejects.toMatchObject({code: 'cancelled'});

  expect(await readState()).toMatchObject({edits: [], photoPaths: [], leftoverPaths: []});
});

test('a save waits for the photos that are being added', async () => {
  const {saveChanges, takePhoto, readState} = await openRecord();

  await Promise.all([takePhoto(), takePhoto(), saveChanges()]);

  expect((await readState()).photos).toHaveLength(2);
});

test('reverting every change removes the unsaved edit', async () => {
  const {typeComment, readState} = await openRecord([{comment: 'saved'}]);
  typeComment('changed');
  await flushWrites();

  typeComment('saved');

  expect((await readState()).edits).toEqual([]);
});

test('text that is not a number is an unsaved edit', async () => {
  const {updateForm, readState} = await openRecord([{}]);

  updateForm(form => typeDetailNumber(form, 'replacementCost', {text: '1,500', units: 'm'}));

  expect((await readState()).edits[0].form.typedTexts).toEqual({replacementCost: '1,500'});
});

test('saving an unchanged record succeeds on a full disk, because it writes nothing', async () => {
  const {saveChanges, simulator, readState} = await openRecord([{photoCaptions: ['Front']}]);
  const expectedState = await readState();
  simulator.setStorageFull(true);

  expect(await saveChanges()).toBeNull();

  expect(await readState()).toEqual(expectedState);
});

test('removing an unsaved photo removes its file at once', async () => {
  const {typeComment, takePhoto, removeFirstPhoto, readState} = await openRecord();
  typeComment('a');
  await takePhoto();

  removeFirstPhoto();

  expect(await readState()).toMatchObject({photoPaths: [], leftoverPaths: []});
});

test('a save removes the file of an unsaved photo whose removal failed to be written', async () => {
  const {typeComment, takePhoto, removeFirstPhoto, saveChanges, simulator, readState} =
    await openRecord();
  await takePhoto();
  simulator.setStorageFull(true);
  typeComment('a');
  removeFirstPhoto();
  expect((await readState()).photoPaths).toHaveLength(1);
  simulator.setStorageFull(false);

  await saveChanges();

  expect(await readState()).toMatchObject({photoPaths: [], leftoverPaths: []});
});

test('a large image is stored with a long edge of 2560 pixels', async () => {
  const {addPhoto, platform, simulator, store, session} = await openRecord();
  simulator.setNextGalleryImages([generateJpeg({width: 3000, height: 4000})]);

  await addPhoto((await platform.gallery.pickImages())[0]);

  const [photo] = store.getState().form.photos;
  expect(photo).toMatchObject({
    width: 1920,
    height: 2560,
    filePath: `projects/${session.record.projectId}/photos/${photo.id}.jpg`,
  });
});
