import {screen} from '@testing-library/react-native';
import {chooseRadio, goBack} from './controls';

export const settingsPage = {
  getOption: (label: string) => screen.getByRole('radio', {name: label}),
  chooseOption: chooseRadio,
  goBack,
};
