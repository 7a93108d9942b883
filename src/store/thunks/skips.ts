import { getVisitInstant } from '../../utils/hours/visitTime';
import { createUserSkip } from '../../utils/lists/skip';
import { selectEligibility, selectVisitTime } from '../selectors/eligibility';
import { skipEntries } from '../slices/listsSlice';
import type { AppThunk } from '../store';

/** Skips the entry today or, with a planned time, through that day. */
export function skipEntryForDay(entryId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const instant = getVisitInstant(selectVisitTime(getState(), Date.now()), null);
    dispatch(skipEntries([{ entryId, skip: createUserSkip(instant) }]));
  };
}

/** Skips each closed or unlisted entry of the active list until it opens. */
export function skipUnavailableEntries(): AppThunk<void> {
  return (dispatch, getState) => {
    const query = { wheelKind: 'saved', now: Date.now() } as const;
    const skips = selectEligibility(getState(), query).unavailableStates.map(state => ({
      entryId: state.entry.id,
      skip: { reason: 'closed', endsAt: state.opensAt } as const,
    }));
    dispatch(skipEntries(skips));
  };
}
