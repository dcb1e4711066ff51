import {useCallback, useEffect, useState} from 'react';
import type {ServiceContext} from '@/services/ServiceContext';
import {startServices} from '@/services/startServices';
import {useSettingsStore} from '@/stores/settingsStore';
import {usePlatform} from './usePlatform';

type StartupState =
  | {status: 'pending'}
  | {status: 'failed'; error: unknown}
  | {status: 'ready'; context: ServiceContext};

export function useStartup(): {state: StartupState; retry: () => void} {
  const platform = usePlatform();
  const loadSettings = useSettingsStore(store => store.loadSettings);
  const [state, setState] = useState<StartupState>({status: 'pending'});

  const startApp = useCallback(async () => {
    setState({status: 'pending'});
    try {
      // Settings load first, so that a database failure is reported in the user's language.
      await loadSettings(platform);
      setState({status: 'ready', context: await startServices(platform)});
    } catch (error) {
      setState({status: 'failed', error});
    }
  }, [platform, loadSettings]);

  useEffect(() => {
    void startApp();
  }, [startApp]);

  return {state, retry: startApp};
}
