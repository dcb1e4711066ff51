import {listPhotos} from '@/database/photoRepository';
import {getProject} from '@/database/projectRepository';
import {findRecord, getNextSequenceNumber, listLatestAttributes} from '@/database/recordRepository';
import {findUnsavedEdit} from '@/database/unsavedEditRepository';
import {AppError} from '@/domain/errors/AppError';
import {setFootprintArea} from '@/domain/recordForm/detailEdits';
import {rankEssentialChoices, type EssentialChoices} from '@/domain/recordForm/essentialChoices';
import {
  areFormsEqual,
  areLocationsEqual,
  createForm,
  recoverForm,
} from '@/domain/recordForm/formVersions';
import type {SqlExecutor} from '@/platform/sqlite';
import type {EditorTarget, RecordLocation, SurveyRecord} from '@/types/record';
import type {RecordForm, RecordKey, UnsavedEdit} from '@/types/recordForm';
import {buildRecord} from '../records/buildRecord';
import type {ServiceContext} from '../ServiceContext';
import {findFootprintArea} from './findFootprintArea';

/** Bounds the time to open the editor, and lets the choices follow the current neighbourhood. */
const RANKED_RECORD_COUNT = 300;

export interface RecoveredEdit {
  form: RecordForm;
  /** What has happened to the saved record since the edit began. */
  recordState: 'unchanged' | 'changed' | 'deleted';
}

interface EditedRecord {
  /** If `isNew`, this record is not in the database and its sequence number is provisional. */
  record: SurveyRecord;
  isNew: boolean;
  baseForm: RecordForm;
  recoveredEdit: RecoveredEdit | null;
}

export interface EditSession extends EditedRecord {
  essentialChoices: EssentialChoices;
}

/** Reads everything that the editor needs. Writes nothing. */
export async function loadEditSession(
  {database}: ServiceContext,
  projectId: string,
  target: EditorTarget,
): Promise<EditSession> {
  const editedRecord =
    target.kind === 'new'
      ? await loadNewRecord(database, projectId, target.location)
      : await loadExistingRecord(database, {projectId, recordId: target.recordId});
  const latestAttributes = await listLatestAttributes(database, projectId, RANKED_RECORD_COUNT);
  return {...editedRecord, essentialChoices: rankEssentialChoices(latestAttributes)};
}

async function loadNewRecord(
  executor: SqlExecutor,
  projectId: string,
  location: RecordLocation,
): Promise<EditedRecord> {
  const record = buildRecord(
    await getProject(executor, projectId),
    await getNextSequenceNumber(executor, projectId),
    location,
  );
  const baseForm = await refreshFootprintArea(executor, projectId, createForm(record, []));
  return {record, isNew: true, baseForm, recoveredEdit: null};
}

async function loadExistingRecord(executor: SqlExecutor, key: RecordKey): Promise<EditedRecord> {
  const {projectId, recordId} = key;
  const record = await findRecord(executor, projectId, recordId);
  const edit = await findUnsavedEdit(executor, key);
  if (!record && edit) {
    return recoverNewRecord(executor, edit);
  }
  if (!record || (record.deletedAt !== null && !edit)) {
    throw new AppError('recordNotFound', `recordId ${recordId} does not exist or is deleted`);
  }
  const photos = await listPhotos(executor, projectId, [recordId]);
  const baseForm = await refreshFootprintArea(executor, projectId, createForm(record, photos));
  const recoveredEdit = edit && {
    form: await refreshFootprintArea(executor, projectId, recoverForm(edit, baseForm), baseForm),
    recordState: getRecordState(record, baseForm, edit),
  };
  return {record, isNew: false, baseForm, recoveredEdit};
}

async function recoverNewRecord(executor: SqlExecutor, edit: UnsavedEdit): Promise<EditedRecord> {
  const {projectId, recordId} = edit;
  const {record, baseForm} = await loadNewRecord(executor, projectId, edit.baseForm.location);
  const form = await refreshFootprintArea(
    executor,
    projectId,
    recoverForm(edit, baseForm),
    baseForm,
  );
  return {
    record: {...record, id: recordId},
    isNew: true,
    baseForm,
    recoveredEdit: {form, recordState: 'unchanged'},
  };
}

function getRecordState(
  record: SurveyRecord,
  savedForm: RecordForm,
  edit: UnsavedEdit,
): RecoveredEdit['recordState'] {
  if (record.deletedAt !== null) {
    return 'deleted';
  }
  return areFormsEqual(edit.baseForm, savedForm) ? 'unchanged' : 'changed';
}

/** As at Save, an unmoved record keeps the area of a footprint whose layer was removed. */
async function refreshFootprintArea(
  executor: SqlExecutor,
  projectId: string,
  form: RecordForm,
  savedForm = form,
): Promise<RecordForm> {
  const retainedAreaM2 = areLocationsEqual(form, savedForm) ? savedForm.footprintAreaM2 : null;
  const areaM2 = await findFootprintArea(executor, projectId, form.location);
  return setFootprintArea(form, areaM2 ?? retainedAreaM2);
}
