import { useState } from 'react';

import { useEligibility } from './useEligibility';
import { useSpinNavigation } from './useSpinNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveList, withdrawLastPick } from '../../store/slices/listsSlice';
import { rejectCandidate, selectCandidatePool } from '../../store/slices/quickSpinSlice';
import { skipUnavailableEntries } from '../../store/thunks/skips';
import { formatRelativeDay } from '../../utils/lists/relativeDay';
import type { WheelKind } from '../../utils/wheel/eligibility';
import {
  getPickAlternatives,
  isPickReplaceable,
  type PickAlternatives,
  type PickKind,
} from '../../utils/wheel/pick';

export interface ShownPick extends PickAlternatives {
  entryId: string;
  wheelKind: WheelKind;
  /** False after the entry has been removed. */
  isOnWheel: boolean;
  /** Says how the entry came to be shown. */
  label: string;
  /** Withdraws the pick, calls `changeWheel`, and spins. A temporary wheel loses the pick. */
  spinAgain: (changeWheel?: () => void) => void;
  spinWithoutClosed: () => void;
}

/** Follows the wheel that `entryId` was picked from. */
export function usePick(entryId: string, pickKind: PickKind | undefined, now: number): ShownPick {
  const dispatch = useAppDispatch();
  const { spinWheel } = useSpinNavigation();
  const isTemporary = useAppSelector(selectCandidatePool).some(({ id }) => id === entryId);
  const [wheelKind] = useState<WheelKind>(isTemporary ? 'temporary' : 'saved');
  const { lastPick } = useAppSelector(selectActiveList);
  const replacesLastPick =
    wheelKind === 'saved' && lastPick !== null && isPickReplaceable(lastPick.pickedAt, now);
  const eligibility = useEligibility({ wheelKind, now, replacesLastPick });
  const alternatives = getPickAlternatives(eligibility, entryId);
  const isOnWheel = eligibility.entryStates.some(({ entry }) => entry.id === entryId);

  function formatLabel(): string {
    if (!isOnWheel) {
      return 'Removed from the wheel';
    }
    switch (pickKind) {
      case 'spin':
        return 'The wheel says';
      case 'onlyMatch':
        return 'The only match';
      case 'lastEntry':
        return alternatives.canSpinAgain ? 'Your pick' : 'Last one left';
      case undefined:
        return `Picked ${formatRelativeDay(lastPick?.pickedAt ?? now, now, 'on ')}`;
    }
  }

  function spinAgain(changeWheel?: () => void): void {
    if (replacesLastPick) {
      dispatch(withdrawLastPick());
    }
    if (wheelKind === 'temporary') {
      dispatch(rejectCandidate(entryId));
    }
    changeWheel?.();
    spinWheel(wheelKind);
  }

  function skipClosedEntries(): void {
    // A temporary wheel skips them by itself.
    if (wheelKind === 'saved') {
      dispatch(skipUnavailableEntries());
    }
  }

  return {
    ...alternatives,
    entryId,
    wheelKind,
    isOnWheel,
    label: formatLabel(),
    spinAgain,
    spinWithoutClosed: () => spinAgain(skipClosedEntries),
  };
}
