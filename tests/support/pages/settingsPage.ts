import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';

export const settingsPage = {
  getOption: (label: string) => screen.getByRole('radio', {name: label}),
  choose: (label: string) => user.press(settingsPage.getOption(label)),
  goBack: () => user.press(screen.getByRole('button', {name: i18n.t('common.back')})),
};
