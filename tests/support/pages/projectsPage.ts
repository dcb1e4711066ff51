import {screen} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';
import {pressButton} from './controls';

export const projectsPage = {
  findCard: (projectName: string) => screen.findByRole('button', {name: projectName}),
  getNameField: () => screen.getByLabelText(i18n.t('projects.name')),
  getSurveyorField: () => screen.getByLabelText(i18n.t('projects.surveyor')),
  openCreateSheet: () => pressButton(i18n.t('projects.newProject')),
  submitCreateSheet: () => pressButton(i18n.t('projects.create')),
  openProject: pressButton,
  openGlossary: () => pressButton(i18n.t('projects.glossary')),
  openImport: () => pressButton(i18n.t('common.import')),
  openSettings: () => pressButton(i18n.t('settings.title')),
  answerDialog: pressButton,

  async enterNames(projectName: string, surveyorLabel: string) {
    await user.replaceText(projectsPage.getNameField(), projectName);
    await user.replaceText(projectsPage.getSurveyorField(), surveyorLabel);
  },

  async createProject(projectName: string, surveyorLabel = 'Team A') {
    await projectsPage.openCreateSheet();
    await projectsPage.enterNames(projectName, surveyorLabel);
    await projectsPage.submitCreateSheet();
  },

  async chooseMenuAction(projectName: string, actionLabel: string) {
    await pressButton(i18n.t('projects.menu', {name: projectName}));
    await pressButton(actionLabel);
  },

  async renameProject(projectName: string, newName: string, surveyorLabel: string) {
    await projectsPage.chooseMenuAction(projectName, i18n.t('common.rename'));
    await projectsPage.enterNames(newName, surveyorLabel);
    await pressButton(i18n.t('common.save'));
  },
};
