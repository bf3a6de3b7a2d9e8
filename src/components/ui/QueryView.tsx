import type { ReactNode } from 'react';
import { LoadingBlocks } from './LoadingBlocks';
import { Problem } from './Problem';
import { ScrollBody } from './ScrollBody';

/** The part of a TanStack Query result that decides which state shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  /** Set when the content is the screen's whole body, so that the other states get its gutter. */
  wholePage?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the data once it is there, and the loading, error or offline state until then. */
export function QueryView<Data>({ query, wholePage, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  const state = query.error ? (
    <Problem error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingBlocks />
  );
  return wholePage ? <ScrollBody>{state}</ScrollBody> : state;
}
