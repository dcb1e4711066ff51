import {i18n} from '@/i18n/i18n';
import {chooseRadio, pressButton, toggleSwitch} from './controls';
import {projectsPage} from './projectsPage';

export const exportPage = {
  openForProject: (name: string) => projectsPage.chooseMenuAction(name, i18n.t('common.export')),
  share: () => pressButton(i18n.t('common.share')),
  saveToLocation: () => pressButton(i18n.t('export.saveTo')),
  answerSentPrompt: (wasSent: boolean) =>
    pressButton(i18n.t(wasSent ? 'export.sentYes' : 'export.sentNo')),
  openGap: pressButton,
  toggleOption: toggleSwitch,

  async chooseFirstDay(name: string | RegExp) {
    await pressButton(i18n.t('export.firstDay.label'));
    await chooseRadio(name);
  },
};
