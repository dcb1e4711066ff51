import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {getAccessibleName, openTab, pressButton} from './controls';

const {t} = i18n;

/** Takes labels in the app's current language. */
export const summaryPage = {
  /** Returns texts such as "Wood, 2 buildings, 50%". */
  listBars: (chartTitle: string): string[] =>
    screen
      .getAllByRole('button', {name: new RegExp(`^${chartTitle}: `)})
      .map(button => getAccessibleName(button).replace(`${chartTitle}: `, '')),
  openBar: (chartTitle: string, label: string) =>
    pressButton(new RegExp(`^${chartTitle}: ${label}, `)),
  toggleChart: (chartTitle: string) => pressButton(new RegExp(`: ${chartTitle}$`)),
  openFigure: pressButton,
  openGroup: pressButton,
  showGroupOnMap: (title: string) => pressButton(t('records.showOnMap', {title})),
  openDuplicates: () => openTab(t('records.duplicates')),
};
