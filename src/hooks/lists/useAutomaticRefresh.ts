import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { refreshDueEntries } from '../../store/thunks/refreshEntries';
import { useAppForeground } from '../useAppForeground';
import type { WheelContent } from '../wheel/useWheelContent';

/** Renews expiring hours at launch, on return, on reconnection, and for another list or plan. */
export function useAutomaticRefresh({ list, visitTime, isOffline }: WheelContent): void {
  const dispatch = useAppDispatch();

  useAppForeground(() => dispatch(refreshDueEntries()));
  useEffect(() => {
    if (!isOffline) {
      dispatch(refreshDueEntries());
    }
  }, [dispatch, isOffline, list.id, visitTime.plannedTime]);
}
