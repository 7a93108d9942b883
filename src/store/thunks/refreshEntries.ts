import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { getRestaurants } from '../../api/restaurantApi';
import { showToast } from '../../services/toast';
import { DAY_MS } from '../../utils/hours/duration';
import { getHoursExpiry } from '../../utils/hours/openStatus';
import { getVisitInstant, type VisitTime } from '../../utils/hours/visitTime';
import { type FoundEntry, isFoundEntry } from '../../utils/lists/wheelEntry';
import { selectVisitTime } from '../selectors/eligibility';
import { selectEntries } from '../slices/listsSlice';
import type { AppThunk } from '../store';

const REFRESH_LEAD_MS = 2 * DAY_MS;

function isRefreshDue(entry: FoundEntry, visitTime: VisitTime): boolean {
  const visitInstant = getVisitInstant(visitTime, entry.openIntervals);
  return getHoursExpiry(entry) <= Math.max(visitTime.now + REFRESH_LEAD_MS, visitInstant);
}

/** The lists slice applies the response. Resolves to the failure, if any. */
function requestEntries(entries: FoundEntry[]): AppThunk<Promise<ApiFailure | null>> {
  return async dispatch => {
    if (entries.length === 0) {
      return null;
    }
    const providerIds = entries.map(entry => entry.providerId);
    const { error } = await dispatch(
      getRestaurants.initiate(providerIds, { subscribe: false, forceRefetch: true }),
    );
    return error ? getApiFailure(error) : null;
  };
}

/** Refreshes the active list's entries whose hours are about to run out. A failure is silent. */
export function refreshDueEntries(): AppThunk<void> {
  return (dispatch, getState) => {
    const visitTime = selectVisitTime(getState(), Date.now());
    const entries = selectEntries(getState()).filter(isFoundEntry);
    const dueEntries = entries.filter(entry => isRefreshDue(entry, visitTime));
    // An unlisted entry stays due, so by itself it would cost a request on every return.
    if (dueEntries.some(entry => !entry.isUnlisted)) {
      dispatch(requestEntries(dueEntries));
    }
  };
}

/** Refreshes every found entry of the active list, and shows a toast when that fails. */
export function refreshAllEntries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const failure = await dispatch(requestEntries(selectEntries(getState()).filter(isFoundEntry)));
    if (failure) {
      showToast(
        failure === 'offline'
          ? "You're offline — refresh when you're connected again"
          : "Couldn't refresh your places, try again later",
      );
    }
  };
}
