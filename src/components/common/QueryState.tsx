import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

interface QueryStateProps<Data> {
  query: {data: Data | undefined; error: unknown; isError: boolean; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({query, children}: QueryStateProps<Data>): ReactNode {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
