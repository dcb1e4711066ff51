import {screen, within} from '@testing-library/react-native';
import {getTerm} from '@/domain/taxonomy/terms';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';
import {chooseRadio, goBack, openTab, pressButton, toggleSwitch} from './controls';

const {t} = i18n;

function getText(element): string {
  return within(element).getByText(/./).props.children;
}

/** Searches first where the list has a search field, since a long list renders only its start. */
async function pickOption(optionLabel: string) {
  const searchField = screen.queryByRole('searchbox');
  if (searchField) {
    await user.replaceText(searchField, optionLabel);
  }
  await pressButton(optionLabel);
}

/** Takes labels in the app's current language. */
export const editorPage = {
  pressButton,
  isOpen: () => screen.queryByLabelText(t('editor.taxonomyString')) !== null,
  getTitle: (): string =>
    screen.getByRole('heading', {name: new RegExp(`^${t('editor.title')} \\d`)}).props.children,
  listTabs: () => screen.getAllByRole('tab').map(getText),
  getActiveTab: () => getText(screen.getByRole('tab', {selected: true})),
  getStatus: (): string =>
    screen.getAllByText(
      new RegExp(`^(${t('fields.statuses.draft')}|${t('fields.statuses.complete')})$`),
    )[0].props.children,
  getInput: (label: string) =>
    screen.getAllByLabelText(label).find(element => element.type === 'TextInput'),
  queryDropdown: (name: string) => screen.queryByRole('combobox', {name}),

  getTaxonomyString(): string {
    const text = getText(screen.getByLabelText(t('editor.taxonomyString')));
    return text === t('editor.emptyTaxonomyString') ? '' : text;
  },

  listEssentialChoices: (fieldLabel: string): string[] =>
    within(screen.getByLabelText(fieldLabel)).getAllByRole('radio').map(getText),
  openTab,
  chooseEssential: chooseRadio,

  /** Gives CR/LFINF/H:3/RES in four taps. */
  async fillEssentials() {
    await editorPage.chooseEssential(t('editor.shortLabels.CR'));
    await editorPage.chooseEssential(t('editor.shortLabels.LFINF'));
    await editorPage.chooseEssential('3');
    await editorPage.chooseEssential(getTerm('RES').label[i18n.language]);
  },

  openMore: (field: string) => pressButton(t('editor.moreFor', {field})),

  async chooseThroughMore(fieldLabel: string, optionLabel: string) {
    await editorPage.openMore(fieldLabel);
    await pickOption(optionLabel);
  },

  async openDropdown(name: string) {
    await user.press(await screen.findByRole('combobox', {name}));
  },

  async chooseOption(fieldLabel: string, optionLabel: string) {
    await editorPage.openDropdown(fieldLabel);
    await pickOption(optionLabel);
  },

  chooseQualifier: (field: string, qualifierLabel: string) =>
    editorPage.chooseOption(t('editor.qualifierFor', {field}), qualifierLabel),

  async typeInto(label: string, text: string) {
    await screen.findAllByLabelText(label);
    await user.replaceText(editorPage.getInput(label), text);
  },

  toggleDirections: () => toggleSwitch(t('editor.directions.same')),
  openGlossaryEntry: (name: string) => pressButton(t('editor.about', {name})),
  save: () => pressButton(t('common.save')),
  goBack,

  async chooseMenuAction(label: string) {
    await pressButton(t('common.moreOptions'));
    await pressButton(label);
  },

  deleteRecord: () => editorPage.chooseMenuAction(t('common.delete')),

  async saveFavourite(name: string) {
    await editorPage.chooseMenuAction(t('editor.favourites.save'));
    await editorPage.typeInto(t('editor.favourites.name'), name);
    await pressButton(t('common.save'));
  },

  async applyFavourite(name: string) {
    await pressButton(t('editor.favourites.button'));
    await pressButton(name);
  },

  async takePhotos(photoCount: number) {
    await pressButton(t('photos.openCamera'));
    for (let index = 0; index < photoCount; index += 1) {
      await pressButton(t('photos.shutter'));
    }
    await pressButton(t('common.done'));
  },
};
