import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isError' | 'refetch'>;
  errorTitle?: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data if it has any, and otherwise its loading or retry state. */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return <ErrorState error={query.error} title={errorTitle} onRetry={() => void query.refetch()} />;
}
