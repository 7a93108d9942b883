import type { WheelKind } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectQuickSpinEntries } from '../store/slices/quickSpinSlice';
import { selectEntries } from '../store/slices/wheelSlice';
import { getIncludedEntries } from '../utils/exclusion';
import { getOpenStatus } from '../utils/openStatus';
import type { WheelEntry } from '../utils/wheelEntry';

/** Returns the entries that have a segment on each kind of wheel. */
export function useWheelEntries(now: number): Record<WheelKind, WheelEntry[]> {
  return {
    saved: getIncludedEntries(useAppSelector(selectEntries), now),
    temporary: useAppSelector(selectQuickSpinEntries).filter(
      entry => getOpenStatus(entry, now).kind !== 'closed',
    ),
  };
}
