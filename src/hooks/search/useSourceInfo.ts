import type { SourceInfo } from '@noshwheel/contract';

import { useGetSourceInfoQuery } from '../../api/restaurantApi';
import { useAppSelector } from '../../store/hooks';
import { selectSourceInfo } from '../../store/slices/searchCacheSlice';
import { useRetryOnReconnect } from '../useRetryOnReconnect';

/** Returns the stored `/source` response, and refreshes it when online. */
export function useSourceInfo(): SourceInfo | null {
  const { isError, refetch } = useGetSourceInfoQuery();
  useRetryOnReconnect(isError, refetch);
  return useAppSelector(selectSourceInfo);
}
