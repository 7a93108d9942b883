import type { SourceInfo } from '@noshwheel/contract';

import { useRetryOnReconnect } from './useRetryOnReconnect';
import { useGetSourceInfoQuery } from '../api/restaurantApi';
import { useAppSelector } from '../store/hooks';
import { selectSourceInfo } from '../store/slices/searchCacheSlice';

/** Returns the stored `/source` response, and refreshes it when online. */
export function useSourceInfo(): SourceInfo | null {
  const { isError, refetch } = useGetSourceInfoQuery();
  useRetryOnReconnect(isError, refetch);
  return useAppSelector(selectSourceInfo);
}
