import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand';
import {AppError} from '@/domain/errors/AppError';
import {areFormsEqual} from '@/domain/recordForm/formVersions';
import {appendPhoto} from '@/domain/recordForm/photoEdits';
import {validateForm, type FormErrors} from '@/domain/recordForm/validateForm';
import {importPhoto} from '@/services/photos/importPhoto';
import {saveRecord} from '@/services/records/saveRecord';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import type {ServiceContext} from '@/services/ServiceContext';
import type {EditSession} from '@/services/unsavedEdits/loadEditSession';
import {discardEdit, persistEdit} from '@/services/unsavedEdits/persistEdit';
import type {Photo, SurveyRecord} from '@/types/record';
import type {RecordForm} from '@/types/recordForm';

export interface RecordEditState {
  session: EditSession;
  form: RecordForm;
  errors: FormErrors;
  isDirty: boolean;
  /** `closing` lasts while a save, discard or deletion runs. Nothing is written once `closed`. */
  phase: 'editing' | 'closing' | 'closed';
  pendingPhotoCount: number;
  /** The error of the last write of the unsaved edit, or null if that write succeeded. */
  writeError: unknown;
  updateForm: (update: (form: RecordForm) => RecordForm) => void;
  addPhoto: (sourcePath: string) => Promise<void>;
  /** Resolves to null, without writing the record, if it is unchanged. */
  saveChanges: () => Promise<SurveyRecord | null>;
  /** Closes even if it rejects, so that a full disk cannot keep the user in the editor. */
  discardChanges: () => Promise<void>;
  deleteRecord: () => Promise<void>;
}

export type RecordEditStore = StoreApi<RecordEditState>;

/**
 * Holds one record's form and mirrors it to the database as an unsaved edit. Storage operations
 * run one at a time, in the order of the calls, so Save includes every photo added before it.
 */
export function createRecordEditStore(
  context: ServiceContext,
  session: EditSession,
): RecordEditStore {
  const {record, isNew, baseForm, recoveredEdit} = session;
  const key = {projectId: record.projectId, recordId: record.id};
  const initialForm = recoveredEdit?.form ?? baseForm;
  const baseErrorCount = validateForm(baseForm, baseForm).size;
  const mutex = new Mutex();
  let isWriteQueued = false;

  const store = createStore<RecordEditState>(() => ({
    session,
    form: initialForm,
    errors: validateForm(initialForm, baseForm),
    isDirty: recoveredEdit !== null,
    phase: 'editing',
    pendingPhotoCount: 0,
    writeError: null,
    updateForm,
    addPhoto,
    saveChanges: () => closeWith(saveChanges),
    discardChanges: () =>
      closeWith(() => discardEdit(context, key)).finally(() => store.setState({phase: 'closed'})),
    deleteRecord: () => closeWith(deleteRecord),
  }));

  function updateForm(update: (form: RecordForm) => RecordForm): void {
    const form = update(store.getState().form);
    const errors = validateForm(form, baseForm);
    // Text that is not a number changes no value, but it is an edit.
    const isDirty = errors.size > baseErrorCount || !areFormsEqual(form, baseForm);
    store.setState({form, errors, isDirty});
    // The queued write reads the form when it starts, so it covers every edit until then.
    if (!isWriteQueued) {
      isWriteQueued = true;
      mutex.runExclusive(writeLatestForm).then(
        () => store.setState({writeError: null}),
        (writeError: unknown) => store.setState({writeError}),
      );
    }
  }

  async function writeLatestForm(): Promise<void> {
    isWriteQueued = false;
    const {form, isDirty, phase} = store.getState();
    if (phase !== 'closed') {
      await (isDirty ? persistForm(form) : discardEdit(context, key));
    }
  }

  function persistForm(form: RecordForm): Promise<void> {
    return persistEdit(context, {...key, baseForm, form});
  }

  async function addPhoto(sourcePath: string): Promise<void> {
    store.setState(state => ({pendingPhotoCount: state.pendingPhotoCount + 1}));
    try {
      await mutex.runExclusive(async () => {
        const photo = await importPhoto(context, {...key, sourcePath, commitPhoto});
        updateForm(form => appendPhoto(form, photo));
      });
    } finally {
      store.setState(state => ({pendingPhotoCount: state.pendingPhotoCount - 1}));
    }
  }

  async function commitPhoto(photo: Photo): Promise<void> {
    const {form, phase} = store.getState();
    if (phase === 'closed') {
      throw new AppError('cancelled', `the edit of recordId ${record.id} is closed`);
    }
    await persistForm(appendPhoto(form, photo));
  }

  async function saveChanges(): Promise<SurveyRecord | null> {
    const {form} = store.getState();
    if (!isNew && record.deletedAt === null && areFormsEqual(form, baseForm)) {
      await discardEdit(context, key);
      return null;
    }
    return saveRecord(context, {...key, ...form});
  }

  /** The edit is discarded last, so that a failed deletion keeps it. */
  async function deleteRecord(): Promise<void> {
    await setRecordsDeleted(context, {
      projectId: key.projectId,
      recordIds: [key.recordId],
      isDeleted: true,
    });
    // The record is deleted even if this fails. The Projects screen then offers the edit.
    await Promise.allSettled([discardEdit(context, key)]);
  }

  /** The phase changes inside the mutex, so that no queued write recreates the unsaved edit. */
  function closeWith<Result>(action: () => Promise<Result>): Promise<Result> {
    store.setState({phase: 'closing'});
    return mutex.runExclusive(async () => {
      try {
        const result = await action();
        store.setState({phase: 'closed'});
        return result;
      } catch (error) {
        store.setState({phase: 'editing'});
        throw error;
      }
    });
  }

  return store;
}
