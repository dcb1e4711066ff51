import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useOverlay} from '@/hooks/useOverlay';

interface QueryProviderProps {
  children: ReactNode;
}

/** All data is local: queries run offline, and are stale only after a mutation invalidates them. */
function createQueryClient(showError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: Infinity},
      mutations: {networkMode: 'always', retry: false, onError: showError},
    },
  });
}

export function QueryProvider({children}: QueryProviderProps): ReactElement {
  const {showError} = useOverlay();
  const [queryClient] = useState(() => createQueryClient(showError));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
