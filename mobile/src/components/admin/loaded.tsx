import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '@/components/ui/states';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Such as 'the rooms'. */
  what: string;
  children: (data: Data) => ReactNode;
}

/** A query's data once there is some, and until then its loading or error state. */
export function Loaded<Data>({ query, what, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return (
      <ErrorState title={`Could not load ${what}`} error={query.error} onRetry={query.refetch} />
    );
  return <LoadingState label={`Loading ${what}`} />;
}
