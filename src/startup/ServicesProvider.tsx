import type {ReactElement, ReactNode} from 'react';
import {ServicesContext} from '@/hooks/useServices';
import {useStartup} from '@/hooks/useStartup';
import {StartupErrorScreen} from '@/screens/recovery/StartupErrorScreen';
import {StartupScreen} from './StartupScreen';

interface ServicesProviderProps {
  children: ReactNode;
}

/** Renders its children once the settings are loaded and the database is open. */
export function ServicesProvider({children}: ServicesProviderProps): ReactElement {
  const {state, retry} = useStartup();
  switch (state.status) {
    case 'pending':
      return <StartupScreen />;
    case 'failed':
      return <StartupErrorScreen error={state.error} onRetry={retry} />;
    case 'ready':
      return <ServicesContext value={state.context}>{children}</ServicesContext>;
  }
}
