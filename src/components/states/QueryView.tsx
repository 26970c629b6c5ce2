import type { ReactNode } from 'react';
import { isTransientError, toApiError } from '../../services/apiError';
import { ErrorState } from './ErrorState';
import { LoadingPlaceholder } from './LoadingPlaceholder';

/** The result of an RTK Query hook. */
export interface QueryState<Data> {
  /** Unlike `data`, it never holds the result of a previous argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  placeholder?: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states. Cached data stays through a failure, but not a refusal. */
export function QueryView<Data>({
  query,
  placeholder,
  isCompact = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  const hasFailed = error !== undefined && !isFetching;

  if (hasFailed && (currentData === undefined || !isTransientError(toApiError(error)))) {
    return <ErrorState error={error} onRetry={refetch} isCompact={isCompact} />;
  }
  if (currentData === undefined) {
    return placeholder ?? <LoadingPlaceholder count={isCompact ? 2 : undefined} />;
  }
  return children(currentData);
}

/** Joins two queries into one whose data is the pair of their results. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    currentData:
      first.currentData === undefined || second.currentData === undefined
        ? undefined
        : [first.currentData, second.currentData],
    error: first.error ?? second.error,
    isFetching: first.isFetching || second.isFetching,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
