import {screen} from '@testing-library/react-native';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {DOUBLE_TAP_INTERVAL_MS} from '@/constants/map';
import {i18n} from '@/i18n/i18n';
import {colors} from '@/theme/tokens';
import type {Coordinate} from '@/types/geometry';
import {advanceTime, flushPendingWork} from '../advanceTime';
import {testMap} from '../map/testMap';
import {getAccessibleName, goBack, pressButton} from './controls';

type Figure = 'Buildings' | 'Today' | 'Drafts' | 'Surveyed';

const MENU_KEYS = {
  Summary: 'map.menu.summary',
  Export: 'common.export',
  Settings: 'map.menu.settings',
};

const FOOTPRINT_STATES = {
  [colors.complete]: 'complete',
  [colors.draft]: 'draft',
  [colors.accent]: 'selected',
};

/** Presses a button that saves at once, and waits for its toast. */
async function pressQuickSave(name: string) {
  await pressButton(name);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

const getFigurePattern = (figure: Figure) =>
  new RegExp(`^${i18n.t(`map.figures.${figure.toLowerCase()}`)}: `);

const getRecordPattern = (sequenceNumber: number) =>
  new RegExp(`^${i18n.t('fields.recordTitle', {sequenceNumber})}( · .+)?, \\w+$`);

function getRecordMarker(sequenceNumber: number) {
  const pattern = getRecordPattern(sequenceNumber);
  return testMap.getMarkers().find(marker => pattern.test(marker.accessibilityLabel));
}

export const mapPage = {
  isVisible: () => screen.queryByRole('button', {name: getFigurePattern('Today')}) !== null,
  getFigure: (figure: Figure) => {
    const pattern = getFigurePattern(figure);
    return getAccessibleName(screen.getByRole('button', {name: pattern})).replace(pattern, '');
  },
  pressFigure: (figure: Figure) => pressButton(getFigurePattern(figure)),
  openTool: (tool: 'Layers' | 'Records' | 'Favourites' | 'Glossary') =>
    pressButton(i18n.t(`map.tools.${tool.toLowerCase()}`)),
  goBack,
  recenterMap: () => pressButton(i18n.t('map.gps.recenter')),
  pressButton,

  /** Undefined if the record has no marker of its own in the viewport. */
  getRecordMarker,
  isRecordHollow: (sequenceNumber: number) =>
    getRecordMarker(sequenceNumber).fillColor === colors.surface,
  openRecord: (sequenceNumber: number) => pressButton(getRecordPattern(sequenceNumber)),

  selectMore: () => pressButton(i18n.t('map.card.selectMore')),
  applyFavourite: (name: string) => pressQuickSave(i18n.t('map.card.applyFavourite', {name})),

  /** Reads the state from the outline of the topmost polygon at the coordinate. */
  getFootprintState({lat, lon}: Coordinate) {
    const shape = testMap
      .getShapes()
      .findLast(
        ({rings}) =>
          rings && booleanPointInPolygon([lon, lat], {type: 'Polygon', coordinates: rings}),
      );
    return shape && (FOOTPRINT_STATES[shape.strokeColor] ?? 'unsurveyed');
  },

  async openProject(projectName: string) {
    await pressButton(projectName);
    await screen.findByLabelText(i18n.t('map.tools.layers'));
    await flushPendingWork();
  },

  async openMenuItem(item: keyof typeof MENU_KEYS) {
    await pressButton(i18n.t('common.moreOptions'));
    await pressButton(i18n.t(MENU_KEYS[item]));
  },

  async addBuilding(coordinate?: Coordinate) {
    if (coordinate) {
      await testMap.panTo(coordinate);
    }
    await pressButton(i18n.t('map.addBuilding'));
  },

  /** Presses "Same as last" on the open card or, without one, at the crosshair. */
  async repeatLastBuilding(coordinate?: Coordinate) {
    if (coordinate) {
      await testMap.panTo(coordinate);
    }
    await pressQuickSave(i18n.t('map.sameAsLast'));
  },

  async surveyFootprint(coordinate: Coordinate) {
    await testMap.pressCoordinate(coordinate);
    await pressButton(i18n.t('map.card.survey'));
  },

  async selectFootprints([first, ...others]: Coordinate[]) {
    await testMap.pressCoordinate(first);
    await mapPage.selectMore();
    for (const coordinate of others) {
      await testMap.pressCoordinate(coordinate);
    }
  },
};
