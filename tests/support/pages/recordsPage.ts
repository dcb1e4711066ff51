import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {i18n} from '@/i18n/i18n';
import {advanceTime, flushPendingWork} from '../advanceTime';
import {performGesture, user} from '../user';
import {chooseRadio, getAccessibleName, pressButton} from './controls';

const {t} = i18n;
const SEARCH_DELAY_MS = 200;

const getTitle = (sequenceNumber: number | string) => t('fields.recordTitle', {sequenceNumber});
/** A marker of the map pane has the same label, without the time at its end. */
const getRowPattern = (sequenceNumber: number | string) =>
  new RegExp(`^${getTitle(sequenceNumber)}( · .+)?, \\w+, `);
const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

/** Takes labels in the app's current language. */
export const recordsPage = {
  getRow: (sequenceNumber: number) =>
    screen.getByRole('button', {name: getRowPattern(sequenceNumber)}),
  /** Returns the numbers of the rendered rows, which are the first ten. */
  listNumbers(): number[] {
    const pattern = getRowPattern('(\\d+)');
    return screen
      .queryAllByRole('button', {name: pattern})
      .map(row => Number(pattern.exec(getAccessibleName(row))[1]));
  },
  getLoadedCount: (): number => getList().props.data.length,
  scrollToEnd: () => performGesture(() => fireEvent(getList(), 'endReached')),
  openRecord: (sequenceNumber: number) => pressButton(getRowPattern(sequenceNumber)),
  showOnMap: (sequenceNumber: number) =>
    pressButton(t('records.showOnMap', {title: getTitle(sequenceNumber)})),
  toggleFilter: (name: string) => user.press(screen.getByRole('checkbox', {name})),
  removeFilter: (label: string) => pressButton(t('records.removeFilter', {label})),

  async search(text: string) {
    await user.replaceText(screen.getByRole('searchbox'), text);
    await waitForSearch();
  },

  async showAll() {
    await pressButton(t('records.showAll'));
    await waitForSearch();
  },

  async sortBy(name: string) {
    await pressButton(t('records.sort'));
    await chooseRadio(name);
  },
};

async function waitForSearch() {
  await advanceTime(SEARCH_DELAY_MS);
  await flushPendingWork();
}
