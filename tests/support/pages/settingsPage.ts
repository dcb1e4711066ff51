import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {chooseRadio, goBack} from './controls';

export const settingsPage = {
  getOption: (label: string) => screen.getByRole('radio', {name: label}),
  choose: chooseRadio,
  goBack,
};
