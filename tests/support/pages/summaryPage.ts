import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';
import {mapPage} from './mapPage';

const {t} = i18n;
const {pressButton} = mapPage;

/** Takes labels in the app's current language. */
export const summaryPage = {
  /** Returns texts such as "Wood, 2 buildings, 50%". */
  listBars: (chartTitle: string): string[] =>
    screen
      .getAllByRole('button', {name: new RegExp(`^${chartTitle}: `)})
      .map(({props}) => props.accessibilityLabel.replace(`${chartTitle}: `, '')),
  openBar: (chartTitle: string, label: string) =>
    pressButton(new RegExp(`^${chartTitle}: ${label}, `)),
  toggleChart: (chartTitle: string) => pressButton(new RegExp(`: ${chartTitle}$`)),
  openFigure: pressButton,
  openGroup: pressButton,
  showGroupOnMap: (title: string) => pressButton(t('records.showOnMap', {title})),
  openDuplicates: () => user.press(screen.getByRole('tab', {name: t('records.duplicates')})),
};
