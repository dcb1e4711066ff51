import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';
import {pressButton} from './controls';

const {t} = i18n;

export const favouritesPage = {
  queryRow: (name: string) => screen.queryByRole('button', {name}),
  openValues: pressButton,
  answerDialog: pressButton,

  async renameFavourite(name: string, newName: string) {
    await pressButton(t('favourites.options', {name}));
    await pressButton(t('common.rename'));
    await user.replaceText(screen.getByLabelText(t('editor.favourites.name')), newName);
    await pressButton(t('common.save'));
  },

  async requestDeletion(name: string) {
    await pressButton(t('favourites.options', {name}));
    await pressButton(t('common.delete'));
  },
};
