import {screen, within} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';
import {chooseRadio, goBack, openTab, pressButton} from './controls';
import {projectsPage} from './projectsPage';

export const importPage = {
  openForProject: (name: string) => projectsPage.chooseMenuAction(name, i18n.t('projects.merge')),
  merge: () => pressButton(i18n.t('projectImport.merge')),
  openNamingSheet: () => pressButton(i18n.t('common.import')),
  openProject: () => pressButton(i18n.t('projectImport.openProject')),
  goBack,
  answerDialog: pressButton,
  findResult: (name: string) => screen.findByText(i18n.t('projectImport.finished', {name})),
  findTarget: (name: string) =>
    screen.findByRole('button', {name: i18n.t('projectImport.targetLabel', {name})}),

  async chooseFile(simulator, bytes: Uint8Array | string) {
    simulator.setNextDocument('team.zip', bytes);
    await pressButton(i18n.t('projectImport.chooseFile'));
  },

  async chooseAnotherFile(simulator, bytes: Uint8Array) {
    simulator.setNextDocument('other-team.zip', bytes);
    await pressButton(i18n.t('projectImport.importAnother'));
  },

  async restoreAs(projectName: string, surveyorLabel: string) {
    await importPage.openNamingSheet();
    await projectsPage.enterNames(projectName, surveyorLabel);
    await projectsPage.submitCreateSheet();
  },

  async changeTarget(currentName: string, newName: string) {
    await user.press(await importPage.findTarget(currentName));
    await chooseRadio(new RegExp(`^${newName}`));
  },
  openTab,

  async chooseForItem(itemTitle: string, choiceLabel: string) {
    const card = await screen.findByLabelText(itemTitle);
    await user.press(within(card).getByRole('radio', {name: choiceLabel}));
  },

  async setAll(actionLabel: string) {
    await pressButton(i18n.t('projectImport.setAll'));
    await pressButton(actionLabel);
  },
};
