import {screen} from '@testing-library/react-native';
import {writeRecords} from '@/database/recordRepository';
import {seedProject} from '../support/export/createExportFixture';
import {openExport} from '../support/export/openExport';
import {exportPage} from '../support/pages/exportPage';
import {renderApp} from '../support/renderApp';
import {user} from '../support/user';

async function openExportScreen() {
  const app = await renderApp({
    seed: async (context, simulator) => {
      const {records} = await seedProject({context, simulator}, [
        {photoCaptions: ['Front']},
        {photoCaptions: ['Side'], exposure: {nightOccupants: 4}},
        {exposure: {nightOccupants: 2}},
      ]);
      await writeRecords(context.database, [
        {...records[0], updatedAt: Date.parse('2024-03-01T12:00')},
        {...records[1], updatedAt: Date.parse('2024-03-05T12:00')},
      ]);
    },
  });
  await exportPage.openForProject('Ward 4');
  return app;
}

test('acceptance check 9: the shared zip holds the database with 3 records and 2 images', async () => {
  const {simulator} = await openExportScreen();

  await exportPage.share();
  await exportPage.answerSentPrompt(true);

  expect(simulator.sharedFiles).toHaveLength(1);
  const exported = await openExport(simulator.sharedFiles[0].bytes);
  expect(exported.selectRows('SELECT OBJ_UID FROM GEM_OBJECT')).toHaveLength(3);
  expect(exported.photoPaths).toHaveLength(2);
});

test('the expected size is within a third of the real one', async () => {
  const {simulator} = await openExportScreen();
  await exportPage.toggleOption('Include photos');
  const sizeText = await screen.findByText(/^Expected size: about \d+ kB/);
  const expectedBytes = 1000 * Number(/\d+/.exec(sizeText.props.children));

  await exportPage.share();
  await exportPage.answerSentPrompt(true);

  expect(Math.abs(expectedBytes / simulator.sharedFiles[0].bytes.length - 1)).toBeLessThan(1 / 3);
});

test.each([
  [true, 'Exported'],
  [false, '3 not exported'],
])('answering %s to "Was the file sent?" tags the project "%s"', async (wasSent, expectedTag) => {
  await openExportScreen();

  await exportPage.share();
  await exportPage.answerSentPrompt(wasSent);
  await user.pressBack();

  expect(await screen.findByText(expectedTag)).toBeOnTheScreen();
});

test('saving to a picked location counts as exported without a question', async () => {
  const {simulator} = await openExportScreen();

  await exportPage.saveToLocation();

  expect(await screen.findByText('3 buildings exported')).toBeOnTheScreen();
  expect(simulator.savedFiles).toHaveLength(1);
});

test('a first day leaves out the records that were last edited before it', async () => {
  const {simulator} = await openExportScreen();

  await exportPage.chooseFirstDay(/5 Mar/);
  await exportPage.share();
  await exportPage.answerSentPrompt(true);

  const exported = await openExport(simulator.sharedFiles[0].bytes);
  expect(exported.readCsv().map(row => row.number)).toEqual(['2', '3']);
});

test('full storage shows an error and shares nothing', async () => {
  const {simulator} = await openExportScreen();
  simulator.setStorageFull(true);

  await exportPage.share();

  expect(await screen.findByText('Not enough storage space')).toBeOnTheScreen();
  expect(simulator.sharedFiles).toEqual([]);
});

test('a missing OpenQuake value opens the records that lack it', async () => {
  await openExportScreen();

  await exportPage.toggleOption('Include OpenQuake model');
  await exportPage.openGap('Night occupants are missing');

  expect(await screen.findByText('Building 1')).toBeOnTheScreen();
  expect(screen.queryByText('Building 2')).not.toBeOnTheScreen();
});
