import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';
import {projectsPage} from './projectsPage';

async function pressButton(name: string) {
  await user.press(await screen.findByRole('button', {name}));
}

export const exportPage = {
  openForProject: (name: string) => projectsPage.chooseMenuAction(name, i18n.t('common.export')),
  share: () => pressButton(i18n.t('common.share')),
  saveToLocation: () => pressButton(i18n.t('export.saveTo')),
  answerSentPrompt: (wasSent: boolean) =>
    pressButton(i18n.t(wasSent ? 'export.sentYes' : 'export.sentNo')),
  openGap: pressButton,

  async toggleOption(name: string) {
    await user.toggleSwitch(await screen.findByRole('switch', {name}));
  },

  async chooseFirstDay(name: string | RegExp) {
    await pressButton(i18n.t('export.firstDay.label'));
    await user.press(await screen.findByRole('radio', {name}));
  },
};
