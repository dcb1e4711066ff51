import {parseSettings} from '@/domain/settings';
import type {HeadlessPlatform} from '@/platform/Platform';
import type {Settings} from '@/types/settings';

const STORAGE_KEY = 'settings';

/** Unreadable settings give the defaults, so that they never block access to the survey data. */
export async function readSettings({keyValueStorage, device}: HeadlessPlatform): Promise<Settings> {
  try {
    const json = await keyValueStorage.getItem(STORAGE_KEY);
    return parseSettings(JSON.parse(json ?? '{}'), device.languageCodes);
  } catch {
    return parseSettings({}, device.languageCodes);
  }
}

export async function writeSettings(
  {keyValueStorage}: HeadlessPlatform,
  settings: Settings,
): Promise<void> {
  await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
