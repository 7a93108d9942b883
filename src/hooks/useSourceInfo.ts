import type { SourceInfo } from '@noshwheel/contract';

import { useGetSourceInfoQuery } from '../api/restaurantApi';
import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/slices/deviceSlice';
import { selectSourceInfo } from '../store/slices/searchCacheSlice';

/** Returns the stored `/source` response, and refreshes it when online. */
export function useSourceInfo(): SourceInfo | null {
  useGetSourceInfoQuery(undefined, { skip: useAppSelector(selectIsOffline) });
  return useAppSelector(selectSourceInfo);
}
