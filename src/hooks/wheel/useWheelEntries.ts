import type { WheelKind } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectEntries } from '../../store/slices/listsSlice';
import { selectQuickSpinEntries } from '../../store/slices/quickSpinSlice';
import { getOpenStatus } from '../../utils/hours/openStatus';
import { getIncludedEntries } from '../../utils/lists/skip';
import type { WheelEntry } from '../../utils/lists/wheelEntry';

/** Returns the entries that have a segment on each kind of wheel. */
export function useWheelEntries(now: number): Record<WheelKind, WheelEntry[]> {
  return {
    saved: getIncludedEntries(useAppSelector(selectEntries), now),
    temporary: useAppSelector(selectQuickSpinEntries).filter(
      entry => getOpenStatus(entry, now).kind !== 'closed',
    ),
  };
}
