import { useAppNavigation } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { selectEligibility } from '../../store/selectors/eligibility';
import { recordPick } from '../../store/slices/listsSlice';
import { dismissQuickSpin, reportExhaustedPool } from '../../store/slices/quickSpinSlice';
import { requestSpin } from '../../store/slices/spinsSlice';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { WheelKind } from '../../utils/wheel/eligibility';
import type { PickKind } from '../../utils/wheel/pick';

interface SpinNavigation {
  /** Opens Result for `entry`, which becomes the last pick of a saved wheel. */
  showPick: (wheelKind: WheelKind, entry: WheelEntry, pickKind: PickKind) => void;
  /** Spins from any screen. The only eligible entry is picked without a spin, as `soleEntryKind`. */
  spinWheel: (wheelKind: WheelKind, soleEntryKind?: PickKind) => void;
}

export function useSpinNavigation(): SpinNavigation {
  const navigation = useAppNavigation();
  const { dispatch, getState } = useAppStore();

  function showPick(wheelKind: WheelKind, { id: entryId }: WheelEntry, pickKind: PickKind): void {
    if (wheelKind === 'saved') {
      dispatch(recordPick({ entryId, pickedAt: new Date().toISOString() }));
    }
    navigation.navigate('SpinResult', { entryId, pickKind });
  }

  function spinWheel(wheelKind: WheelKind, soleEntryKind: PickKind = 'lastEntry'): void {
    // The second of two quick taps, whose first has already opened Result.
    if (!navigation.isFocused()) {
      return;
    }
    const { eligibleEntries } = selectEligibility(getState(), { wheelKind, now: Date.now() });
    const [firstEntry] = eligibleEntries;
    const isPoolExhausted = wheelKind === 'temporary' && firstEntry === undefined;
    dispatch(dismissQuickSpin());
    if (firstEntry && eligibleEntries.length === 1) {
      showPick(wheelKind, firstEntry, soleEntryKind);
    } else {
      dispatch(isPoolExhausted ? reportExhaustedPool() : requestSpin(wheelKind));
      navigation.popTo('Wheel');
    }
  }

  return { showPick, spinWheel };
}
