import {openPreview} from './openPreview';

test('the panel loads the sample district, and its back button leaves the map', async () => {
  const {app, panel, errors} = await openPreview();
  await app.getByText('Create your first project.').waitFor();
  await panel.getByRole('button', {name: 'Load sample district'}).click();
  await app.getByText('50% of footprints surveyed').click();
  await app.getByRole('button', {name: 'Add building here'}).waitFor();

  await panel.getByRole('button', {name: 'Android back'}).click();

  await app.getByRole('button', {name: 'New project'}).waitFor();
  expect(errors).toEqual([]);
});
