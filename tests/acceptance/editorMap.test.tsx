import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {flushPendingWork} from '../support/advanceTime';
import {TEST_LOCATION} from '../support/editor/buildForm';
import {renderEditor} from '../support/editor/renderEditor';
import {importLayerFile} from '../support/layers/importLayerFile';
import {buildFeature, buildSquare, offsetCoordinate} from '../support/map/mapFixtures';
import {testMap} from '../support/map/testMap';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {user} from '../support/user';

const NEIGHBOUR = offsetCoordinate(TEST_LOCATION, {eastM: 20});

/** A footprint of 100 m² at the crosshair, and one of 25 m² at NEIGHBOUR. */
function importFootprints({context, simulator, projectId}) {
  const features = [
    buildFeature(buildSquare(TEST_LOCATION, 10)),
    buildFeature(buildSquare(NEIGHBOUR, 5)),
  ];
  return importLayerFile(
    context,
    simulator,
    projectId,
    'footprints.geojson',
    JSON.stringify({type: 'FeatureCollection', features}),
  );
}

describe('Move point', () => {
  test.each([
    ['a drag', () => testMap.dragMarker('Point of the building', NEIGHBOUR)],
    ['a tap', () => testMap.pressCoordinate(NEIGHBOUR)],
  ])('%s moves the record at Save', async (_name, moveMarker) => {
    const app = await renderEditor({records: [{}]});
    await editorPage.chooseMenuAction('Move point');

    await moveMarker();
    await editorPage.pressButton('Use this position');
    expect((await app.readFirstRecord()).locationSource).toBe('crosshair');
    await editorPage.save();

    expect(await app.readFirstRecord()).toMatchObject({...NEIGHBOUR, locationSource: 'moved'});
  });

  test("the mini map shows the project's base map and layers", async () => {
    await renderEditor({seed: importFootprints});

    await editorPage.chooseMenuAction('Move point');

    expect(testMap.getMarkers()).toMatchObject([{isDraggable: true}]);
    expect(testMap.getBaseMap()).toBe('road');
    expect(testMap.getShapes()).toHaveLength(2);
  });

  test('the plan area is that of the footprint under the point', async () => {
    await renderEditor({seed: importFootprints});
    await editorPage.openTab('Exposure');
    expect(editorPage.getInput('Plan area')).toHaveDisplayValue('100');

    await editorPage.chooseMenuAction('Move point');
    await testMap.pressCoordinate(NEIGHBOUR);
    await editorPage.pressButton('Use this position');

    expect(editorPage.getInput('Plan area')).toHaveDisplayValue('25');
  });
});

describe('on a tablet', () => {
  const renderTabletEditor = () => renderEditor({isTablet: true, records: [{}, {}]});

  test('a tap on another record opens it', async () => {
    await renderTabletEditor();

    await mapPage.openRecord(2);

    expect(editorPage.getTitle()).toBe('Building 2');
  });

  test.each([
    ['Keep editing', 'Building 1', ''],
    ['Discard', 'Building 2', ''],
    ['Save', 'Building 2', 'W'],
  ])(
    'with unsaved changes it asks, and "%s" shows %s',
    async (answer, expectedTitle, expectedSavedString) => {
      const app = await renderTabletEditor();
      await editorPage.chooseEssential('Wood');

      await mapPage.openRecord(2);
      await editorPage.pressButton(answer);

      expect(editorPage.getTitle()).toBe(expectedTitle);
      expect((await app.readFirstRecord()).taxonomyString).toBe(expectedSavedString);
    },
  );

  test('a record that was saved through the prompt can be opened and edited again', async () => {
    const app = await renderTabletEditor();
    await editorPage.chooseEssential('Wood');
    await mapPage.openRecord(2);
    await editorPage.save();

    await mapPage.openRecord(1);
    await editorPage.chooseEssential('2');
    await editorPage.save();

    expect((await app.readFirstRecord()).taxonomyString).toBe('W/H:2');
  });

  test("a tap on a resumed record's own footprint changes nothing", async () => {
    const app = await renderEditor({
      isTablet: true,
      records: [{coordinate: NEIGHBOUR}],
      seed: importFootprints,
    });
    await editorPage.chooseEssential('Wood');
    await app.restartApp();
    await editorPage.pressButton('Resume');
    await flushPendingWork();

    await testMap.pressCoordinate(NEIGHBOUR);

    expect(editorPage.getTaxonomyString()).toBe('W');
  });

  test('a rotation that removes the map pane keeps the edit and the tab', async () => {
    await renderTabletEditor();
    await editorPage.chooseEssential('Wood');
    await editorPage.openTab('Roof');
    const window = {width: 600, height: 960, scale: 2, fontScale: 1};

    act(() => Dimensions.set({window, screen: window}));
    await flushPendingWork();

    expect(screen.queryByLabelText('Point of the building')).toBeNull();
    expect([editorPage.getTaxonomyString(), editorPage.getActiveTab()]).toEqual(['W', 'Roof']);
  });
});

describe('rendering', () => {
  test.each([
    ['under the editor', false],
    ['beside the editor', true],
  ])('choices and keystrokes do not render the map %s', async (_name, isTablet) => {
    await renderEditor({isTablet, seed: importFootprints});
    await flushPendingWork();
    const initialRenderCount = testMap.getRenderCount();

    await editorPage.fillEssentials();
    await editorPage.openTab('Comments');
    await user.type(editorPage.getInput('Comments'), 'Cracks');

    expect(testMap.getRenderCount()).toBe(initialRenderCount);
  });

  test('a keystroke renders no other field, and no other tab is mounted', async () => {
    await renderEditor();
    await editorPage.openTab('Exposure');
    // Each render gives an element a new props object.
    const siblingProps = editorPage.getInput('Currency').props;
    const tabProps = screen.getByRole('tab', {name: 'Roof'}).props;

    await user.type(editorPage.getInput('Dwellings'), '12');

    expect(editorPage.getInput('Currency').props).toBe(siblingProps);
    expect(screen.getByRole('tab', {name: 'Roof'}).props).toBe(tabProps);
    expect(screen.queryByText('Material type', {includeHiddenElements: true})).toBeNull();
  });
});
