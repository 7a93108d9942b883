import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { refreshDueEntries } from '../../store/thunks/refreshEntries';
import { useAppForeground } from '../useAppForeground';

/** Renews expiring hours at launch, on return, on reconnection, and when an argument changes. */
export function useAutomaticRefresh(activeListId: string, plannedTime: string | null): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  useAppForeground(() => dispatch(refreshDueEntries()));
  useEffect(() => {
    if (!isOffline) {
      dispatch(refreshDueEntries());
    }
  }, [dispatch, isOffline, activeListId, plannedTime]);
}
