import type { Locality } from '@noshwheel/contract';
import { skipToken } from '@reduxjs/toolkit/query';

import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { useGetLocalitiesQuery } from '../../api/restaurantApi';
import { useDebouncedValue } from '../useDebouncedValue';
import { useRetryOnReconnect } from '../useRetryOnReconnect';

const DEBOUNCE_MS = 200;

interface LocalitySearch {
  /** Those of the previous name remain until the response arrives. */
  localities: Locality[];
  isLoading: boolean;
  failure: ApiFailure | null;
  retrySearch: () => void;
}

/** Finds cities and neighborhoods while `name` is typed. A null `name` finds none. */
export function useLocalities(name: string | null): LocalitySearch {
  const [debouncedName] = useDebouncedValue(name, DEBOUNCE_MS);
  const query = useGetLocalitiesQuery(name && debouncedName ? { name: debouncedName } : skipToken);
  useRetryOnReconnect(query.isError, query.refetch);

  return {
    localities: name === null || query.isError ? [] : (query.data?.localities ?? []),
    isLoading: name !== null && (name !== debouncedName || query.isFetching),
    failure: query.isError ? getApiFailure(query.error) : null,
    retrySearch: query.refetch,
  };
}
