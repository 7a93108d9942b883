import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { keepActiveList } from '../../store/slices/removalsSlice';

/** A spin and the screens above the wheel refer to the active list, so Undo must not replace it. */
export function useActiveListGuard(isSpinning: boolean): void {
  const dispatch = useAppDispatch();
  const isListInUse = !useIsFocused() || isSpinning;

  useEffect(() => {
    if (isListInUse) {
      dispatch(keepActiveList());
    }
  }, [dispatch, isListInUse]);
}
