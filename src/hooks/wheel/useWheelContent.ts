import { useAppSelector } from '../../store/hooks';
import { selectEligibility, selectVisitTime } from '../../store/selectors/eligibility';
import { selectIsRefreshing } from '../../store/selectors/refreshStatus';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { selectActiveList } from '../../store/slices/listsSlice';
import type { VisitTime } from '../../utils/hours/visitTime';
import type { EntryList } from '../../utils/lists/entryList';
import type { Eligibility } from '../../utils/wheel/eligibility';
import { useCurrentTime } from '../useCurrentTime';

export interface WheelContent {
  list: EntryList;
  eligibility: Eligibility;
  visitTime: VisitTime;
  isRefreshing: boolean;
  isOffline: boolean;
}

/** While `isPaused`, the clock, the network and a refresh of the list cause no render. */
export function useWheelContent({ isPaused = false }: { isPaused?: boolean } = {}): WheelContent {
  const now = useCurrentTime({ isPaused });

  function isEqual(previous: unknown, next: unknown): boolean {
    return isPaused || previous === next;
  }

  return {
    list: useAppSelector(selectActiveList, isEqual),
    eligibility: useAppSelector(
      state => selectEligibility(state, { wheelKind: 'saved', now }),
      isEqual,
    ),
    visitTime: useAppSelector(state => selectVisitTime(state, now)),
    isRefreshing: useAppSelector(selectIsRefreshing, isEqual),
    isOffline: useAppSelector(selectIsOffline, isEqual),
  };
}
