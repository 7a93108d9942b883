import { getVisitInstant } from '../../utils/hours/visitTime';
import { createClosedSkip, createUserSkip } from '../../utils/lists/skip';
import { hasHadTurn } from '../../utils/lists/turns';
import type { Eligibility } from '../../utils/wheel/eligibility';
import { selectEligibility, selectVisitTime } from '../selectors/eligibility';
import { endSkips, skipEntries } from '../slices/listsSlice';
import type { AppThunk, RootState } from '../store';

function getSavedEligibility(state: RootState): Eligibility {
  return selectEligibility(state, { wheelKind: 'saved', now: Date.now() });
}

/**
 * A new round is only derived until its first pick. Storing it first keeps a change to one entry
 * from reviving the finished round for all others.
 */
function storeNewRound(): AppThunk<void> {
  return (dispatch, getState) => {
    const { eligibleEntries } = getSavedEligibility(getState());
    const returnedEntries = eligibleEntries.filter(hasHadTurn);
    if (returnedEntries.length > 0) {
      dispatch(endSkips(returnedEntries.map(({ id }) => id)));
    }
  };
}

/** Skips the entry today or, with a planned time, through that day. */
export function skipEntryForDay(entryId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const instant = getVisitInstant(selectVisitTime(getState(), Date.now()), null);
    dispatch(skipEntries([{ entryId, skip: createUserSkip(instant) }]));
  };
}

/** Skips an entry from My list, where the last pick already counts as a turn. */
export function vetoEntry(entryId: string): AppThunk<void> {
  return dispatch => {
    dispatch(storeNewRound());
    dispatch(skipEntryForDay(entryId));
  };
}

/** Skips each closed or unlisted entry of the active list until it opens. */
export function skipUnavailableEntries(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(storeNewRound());
    const skips = getSavedEligibility(getState()).unavailableStates.map(state => ({
      entryId: state.entry.id,
      skip: createClosedSkip(state.opensAt),
    }));
    dispatch(skipEntries(skips));
  };
}

export function unskipEntries(entryIds: string[]): AppThunk<void> {
  return (dispatch, getState) => {
    const { skippedStates } = getSavedEligibility(getState());
    // An entry that was skipped before its turn resumes the earlier round instead.
    if (skippedStates.some(({ entry }) => entryIds.includes(entry.id) && hasHadTurn(entry))) {
      dispatch(storeNewRound());
    }
    dispatch(endSkips(entryIds));
  };
}
