import {screen, waitFor} from '@testing-library/react-native';
import {i18n} from '@/i18n/i18n';
import type {Simulator} from '../../../dev/standIns/createHeadlessPlatform';
import {flushPendingWork} from '../advanceTime';
import {chooseRadio, getAccessibleName, goBack, pressButton, toggleSwitch} from './controls';

async function waitUntilIdle() {
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  await flushPendingWork();
}

export const layersPage = {
  pressButton,
  goBack,
  getOption: (name: string) => screen.getByRole('radio', {name}),
  chooseOption: chooseRadio,
  toggleVisibility: () => toggleSwitch(i18n.t('layers.showOnMap')),

  listLayerNames() {
    const prefix = i18n.t('layers.options', {name: ''});
    return screen
      .queryAllByRole('button', {name: new RegExp(`^${prefix}`)})
      .map(button => getAccessibleName(button).slice(prefix.length));
  },

  /** `role` answers the question that a file with polygons raises. */
  async importFile(
    simulator: Simulator,
    name: string,
    content: Uint8Array | string,
    role?: 'footprints' | 'zones',
  ) {
    simulator.setNextDocument(name, content);
    await pressButton(i18n.t('common.import'));
    if (role) {
      await pressButton(i18n.t(`layers.roles.${role}`));
    }
    await waitUntilIdle();
  },

  async chooseMenuItem(layerName: string, item: string) {
    await pressButton(i18n.t('layers.options', {name: layerName}));
    await pressButton(item);
  },

  async removeLayer(layerName: string) {
    await layersPage.chooseMenuItem(layerName, i18n.t('layers.remove'));
    await pressButton(i18n.t('layers.remove'));
    await waitUntilIdle();
  },
};
