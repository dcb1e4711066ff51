import {typeDetailText} from '@/domain/recordForm/detailEdits';
import {removePhoto} from '@/domain/recordForm/photoEdits';
import {FAULT_KINDS} from '../../dev/standIns/core/NativeBridge';
import {
  flushWrites,
  openEditStore,
  readStoredState,
  seedRecords,
} from '../support/editor/editSessionFixtures';
import {injectFaultAtEveryCall} from '../support/injectFaultAtEveryCall';

/** Each version is a comment with the captions of its photos. A new photo has an empty caption. */
const SAVED_VERSION = ['old', ['Front']];
const EDITED_VERSION = ['new', ['']];
const INITIAL_STATE = {saved: [SAVED_VERSION], unsaved: [EDITED_VERSION]};

/** Leaves an unsaved edit that changes the comment, deletes the saved photo and adds another. */
async function arrangeEdit(testContext) {
  const {projectId, records} = await seedRecords(testContext, [
    {comment: 'old', photoCaptions: ['Front']},
  ]);
  const editor = (await openEditStore(testContext.context, projectId, records[0].id)).getState();
  editor.updateForm(form => removePhoto(typeDetailText(form, 'comment', 'new'), form.photos[0].id));
  await editor.addPhoto(testContext.simulator.writeTemporaryPhoto());
  await flushWrites();
  return {projectId, editor, sourcePath: testContext.simulator.writeTemporaryPhoto()};
}

async function arrangeNewRecord(testContext) {
  const {projectId} = await seedRecords(testContext);
  const editor = (await openEditStore(testContext.context, projectId)).getState();
  editor.updateForm(form => typeDetailText(form, 'comment', 'new'));
  await editor.addPhoto(testContext.simulator.writeTemporaryPhoto());
  await flushWrites();
  return {projectId, editor};
}

async function readVersions(testContext, projectId) {
  const {records, photos, edits} = await readStoredState(testContext, projectId);
  return {
    saved: records.map(record => [record.comment, photos.map(photo => photo.caption)]),
    unsaved: edits.map(({form}) => [form.content.comment, form.photos.map(photo => photo.caption)]),
  };
}

const EXISTING_RECORD = {arrange: arrangeEdit, oldState: INITIAL_STATE};
const NEW_RECORD = {arrange: arrangeNewRecord, oldState: {saved: [], unsaved: [EDITED_VERSION]}};
const saveChanges = ({editor}) => editor.saveChanges();
const discardChanges = ({editor}) => editor.discardChanges();

describe.each(FAULT_KINDS)('%s at each storage call', faultKind => {
  test.each([
    {
      name: 'saving a new record',
      ...NEW_RECORD,
      act: saveChanges,
      newState: {saved: [EDITED_VERSION], unsaved: []},
    },
    {
      name: 'saving an edit',
      ...EXISTING_RECORD,
      act: saveChanges,
      newState: {saved: [EDITED_VERSION], unsaved: []},
    },
    {
      name: 'discarding a new record',
      ...NEW_RECORD,
      act: discardChanges,
      newState: {saved: [], unsaved: []},
    },
    {
      name: 'discarding an edit',
      ...EXISTING_RECORD,
      act: discardChanges,
      newState: {saved: [SAVED_VERSION], unsaved: []},
    },
    {
      name: 'adding a photo',
      ...EXISTING_RECORD,
      act: ({editor, sourcePath}) => editor.addPhoto(sourcePath).then(flushWrites),
      newState: {saved: [SAVED_VERSION], unsaved: [['new', ['', '']]]},
    },
  ])(
    'of $name leaves the old state on failure and the new one on success',
    ({arrange, act, oldState, newState}) =>
      injectFaultAtEveryCall(faultKind, {
        arrange,
        act: (_testContext, fixture) => act(fixture),
        async assert(testContext, {projectId}, error) {
          expect(await readVersions(testContext, projectId)).toEqual(error ? oldState : newState);
        },
      }),
  );
});
