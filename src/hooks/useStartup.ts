import {useCallback, useEffect, useState} from 'react';
import type {Platform} from '@/platform/Platform';
import type {ServiceContext} from '@/services/ServiceContext';
import {startServices} from '@/services/startServices';
import {useSettingsStore} from '@/stores/settingsStore';
import {usePlatform} from './usePlatform';

type StartupState =
  | {status: 'pending'}
  | {status: 'failed'; error: unknown}
  | {status: 'ready'; context: ServiceContext};

const startupByPlatform = new WeakMap<Platform, Promise<ServiceContext>>();

/**
 * Android remounts the app in the same JS runtime after a change of font size or language. A second
 * start would delete the files of a running operation and write into its open transaction.
 */
async function startServicesOnce(platform: Platform): Promise<ServiceContext> {
  const startup = startupByPlatform.get(platform) ?? startServices(platform);
  startupByPlatform.set(platform, startup);
  try {
    return await startup;
  } catch (error) {
    startupByPlatform.delete(platform);
    throw error;
  }
}

export function useStartup(): {state: StartupState; retry: () => void} {
  const platform = usePlatform();
  const loadSettings = useSettingsStore(store => store.loadSettings);
  const [state, setState] = useState<StartupState>({status: 'pending'});

  const startApp = useCallback(async () => {
    setState({status: 'pending'});
    try {
      // Settings load first, so that a database failure is reported in the user's language.
      await loadSettings(platform);
      setState({status: 'ready', context: await startServicesOnce(platform)});
    } catch (error) {
      setState({status: 'failed', error});
    }
  }, [platform, loadSettings]);

  useEffect(() => {
    void startApp();
  }, [startApp]);

  return {state, retry: startApp};
}
