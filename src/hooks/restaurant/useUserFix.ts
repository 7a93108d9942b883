import { useCallback, useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLatestFix, selectUserPosition } from '../../store/slices/deviceSlice';
import { locateDevice } from '../../store/thunks/locateDevice';
import type { UserFix } from '../../utils/restaurant/distanceText';
import { useAppForeground } from '../useAppForeground';

/** Returns the latest fix while it is current, and asks for a newer one without a prompt. */
export function useUserFix(now: number): UserFix | null {
  const dispatch = useAppDispatch();
  const requestFix = useCallback(() => {
    dispatch(locateDevice({ canPrompt: false }));
  }, [dispatch]);

  useEffect(requestFix, [requestFix]);
  useAppForeground(requestFix);

  return useAppSelector(state => selectUserPosition(state, now) && selectLatestFix(state));
}
