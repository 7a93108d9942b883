import { useAppNavigation } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { selectEligibility } from '../../store/selectors/eligibility';
import { recordPick } from '../../store/slices/listsSlice';
import { requestSpin } from '../../store/slices/spinsSlice';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { WheelKind } from '../../utils/wheel/eligibility';

interface SpinNavigation {
  /** Opens Result for `entry`, which becomes the last pick of a saved wheel. */
  showPick: (wheelKind: WheelKind, entry: WheelEntry) => void;
  /** Spins from any screen. The only eligible entry is picked without a spin. */
  spinWheel: (wheelKind: WheelKind) => void;
}

export function useSpinNavigation(): SpinNavigation {
  const navigation = useAppNavigation();
  const { dispatch, getState } = useAppStore();

  function showPick(wheelKind: WheelKind, { id: entryId }: WheelEntry): void {
    if (wheelKind === 'saved') {
      dispatch(recordPick({ entryId, pickedAt: new Date().toISOString() }));
    }
    navigation.navigate('SpinResult', { entryId });
  }

  function spinWheel(wheelKind: WheelKind): void {
    const { eligibleEntries } = selectEligibility(getState(), { wheelKind, now: Date.now() });
    const [firstEntry] = eligibleEntries;
    if (firstEntry && eligibleEntries.length === 1) {
      showPick(wheelKind, firstEntry);
    } else {
      dispatch(requestSpin(wheelKind));
      navigation.popTo('Wheel');
    }
  }

  return { showPick, spinWheel };
}
