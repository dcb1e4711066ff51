import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';
import {pressButton} from './controls';

/** The glossary screen. The entry methods also drive the sheet that an "i" icon opens. */
export const glossaryPage = {
  findSearchField: () => screen.findByLabelText(i18n.t('glossary.search')),
  search: async (text: string) => user.replaceText(await glossaryPage.findSearchField(), text),
  showAllTerms: () => pressButton(i18n.t('glossary.showAll')),
  toggleGroup: (attributeName: string) => pressButton(new RegExp(`^${attributeName}, \\d+ `)),
  queryRow: (title: string) => screen.queryByRole('button', {name: title}),
  /** Presses a row of the list or a related term. */
  openEntry: pressButton,
  findEntry: (title: string) => screen.findByRole('heading', {name: title}),
  queryEntry: (title: string) => screen.queryByRole('heading', {name: title}),
  getCode: () => screen.getByLabelText(i18n.t('glossary.code')),
  returnToEntry: (title: string) => pressButton(i18n.t('glossary.backTo', {title})),
  closeEntry: () => pressButton(i18n.t('common.close')),
};
