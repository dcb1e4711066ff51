import {buildForm} from '../../../tests/support/editor/buildForm';
import {chooseCode, setDirectionsSeparate} from './attributeEdits';
import {movePoint, setFootprintArea, typeDetailNumber, typeDetailText} from './detailEdits';
import {areFormsEqual, recoverForm} from './formVersions';
import {removePhoto, setPhotoCaption} from './photoEdits';

const buildPhotoForm = (...ids) =>
  buildForm(
    {},
    ids.map(id => ({id, caption: ''})),
  );

test.each([
  ['a choice', form => chooseCode(form, 'roof_shape', 'RSH1')],
  ['a comment', form => typeDetailText(form, 'comment', 'a')],
  ['a typed plan area', form => typeDetailNumber(form, 'planAreaM2', {text: '1', units: 'm'})],
  ['a move', form => movePoint(form, {lat: 1, lon: 2}, null)],
  ['a caption', form => setPhotoCaption(form, 'a', 'Front')],
  ['a photo deletion', form => removePhoto(form, 'a')],
])('%s changes the form', (_name, edit) => {
  expect(areFormsEqual(edit(buildPhotoForm('a')), buildPhotoForm('a'))).toBe(false);
});

test.each([
  ['separating the directions', form => setDirectionsSeparate(form, true)],
  ['a new derived plan area', form => setFootprintArea(form, 80)],
  [
    'a reverted choice',
    form => chooseCode(chooseCode(form, 'roof_shape', 'RSH1'), 'roof_shape', null),
  ],
])('%s does not change the form', (_name, edit) => {
  expect(areFormsEqual(edit(buildForm()), buildForm())).toBe(true);
});

test('recovery combines the photo changes of the edit and of the saved record', () => {
  const edit = {
    baseForm: buildPhotoForm('deletedInEdit', 'deletedByMerge'),
    form: buildPhotoForm('deletedByMerge', 'addedInEdit'),
  };
  const {photos} = recoverForm(edit, buildPhotoForm('deletedInEdit', 'addedByMerge'));

  expect(photos.map(photo => photo.id)).toEqual(['addedInEdit', 'addedByMerge']);
});

test('recovery keeps only the typed text that has no metric value', () => {
  const form = {...buildForm(), typedTexts: {planAreaM2: '100', replacementCost: '1,500'}};

  expect(recoverForm({baseForm: buildForm(), form}, buildForm()).typedTexts).toEqual({
    replacementCost: '1,500',
  });
});

test('recovery uses the current file of a saved photo', () => {
  const form = buildPhotoForm('a');
  const savedForm = {...form, photos: [{...form.photos[0], filePath: 'restored.jpg'}]};

  expect(recoverForm({baseForm: form, form}, savedForm).photos).toEqual(savedForm.photos);
});
