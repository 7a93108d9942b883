import { createSelector } from '@reduxjs/toolkit';

import type { VisitTime } from '../../utils/hours/visitTime';
import { commitTurn } from '../../utils/lists/turns';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import {
  type Eligibility,
  getEligibility,
  getPoolEligibility,
  type WheelKind,
} from '../../utils/wheel/eligibility';
import { selectActiveList, selectEntries } from '../slices/listsSlice';
import { selectCandidatePool, selectQuickSpinRequest } from '../slices/quickSpinSlice';
import { selectPlannedTime } from '../slices/spinsSlice';
import type { RootState } from '../store';

export interface EligibilityQuery {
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

function selectListEntries(state: RootState, query: EligibilityQuery): WheelEntry[] {
  return query.replacesLastPick ? selectEntries(state) : selectEntriesAfterLastPick(state);
}

const selectListEligibility = createSelector(
  [selectListEntries, (state, { now }: EligibilityQuery) => selectVisitTime(state, now)],
  getEligibility,
);

const selectPoolEligibility = createSelector(
  [selectCandidatePool, state => selectQuickSpinRequest(state).filters, selectVisitTime],
  getPoolEligibility,
);

/** Which entries of a wheel may spin at the planned time or else `now`, and why the others may not. */
export function selectEligibility(state: RootState, query: EligibilityQuery): Eligibility {
  return query.wheelKind === 'saved'
    ? selectListEligibility(state, query)
    : selectPoolEligibility(state, query.now);
}
