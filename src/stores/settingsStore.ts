import {create} from 'zustand';
import {DEFAULT_SETTINGS} from '@/domain/settings';
import {i18n} from '@/i18n/i18n';
import type {HeadlessPlatform} from '@/platform/Platform';
import {readSettings, writeSettings} from '@/services/settings';
import type {Settings} from '@/types/settings';

interface SettingsState {
  settings: Settings;
  loadSettings: (platform: HeadlessPlatform) => Promise<void>;
  /** Applies `changes` immediately. If they cannot be stored, reverts them and rejects. */
  updateSettings: (platform: HeadlessPlatform, changes: Partial<Settings>) => Promise<void>;
}

export const useSettingsStore = create<SettingsState>((set, get) => ({
  settings: DEFAULT_SETTINGS,
  loadSettings: async platform => set({settings: await readSettings(platform)}),
  updateSettings: async (platform, changes) => {
    const previousSettings = get().settings;
    const settings = {...previousSettings, ...changes};
    set({settings});
    try {
      await writeSettings(platform, settings);
    } catch (error) {
      set({settings: previousSettings});
      throw error;
    }
  },
}));

useSettingsStore.subscribe(({settings}) => {
  if (settings.language !== i18n.language) {
    void i18n.changeLanguage(settings.language);
  }
});
