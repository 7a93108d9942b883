import { createSelector } from '@reduxjs/toolkit';

import type { VisitTime } from '../../utils/hours/visitTime';
import { commitTurn } from '../../utils/lists/turns';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { getEligibility, type WheelKind } from '../../utils/wheel/eligibility';
import { selectActiveList, selectEntries } from '../slices/listsSlice';
import { selectQuickSpinEntries } from '../slices/quickSpinSlice';
import { selectPlannedTime } from '../slices/spinsSlice';
import type { RootState } from '../store';

interface EligibilityQuery {
  wheelKind: WheelKind;
  now: number;
  /** True for "Spin again", where the last pick does not count as a turn. */
  replacesLastPick?: boolean;
}

export const selectVisitTime = createSelector(
  [selectPlannedTime, (_state: RootState, now: number) => now],
  (plannedTime, now): VisitTime => ({ now, plannedTime }),
);

const selectEntriesAfterLastPick = createSelector(
  [selectActiveList],
  list => commitTurn(list).entries,
);

function selectWheelEntries(state: RootState, query: EligibilityQuery): WheelEntry[] {
  if (query.wheelKind === 'temporary') {
    return selectQuickSpinEntries(state);
  }
  return query.replacesLastPick ? selectEntries(state) : selectEntriesAfterLastPick(state);
}

/** Which entries of a wheel may spin at the planned time or else `now`, and why the others may not. */
export const selectEligibility = createSelector(
  [selectWheelEntries, (state, { now }: EligibilityQuery) => selectVisitTime(state, now)],
  getEligibility,
);
