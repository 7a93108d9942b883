import type { ApiFailure } from '../../api/apiFailure';
import { showToast } from '../../services/toast';
import { useAppDispatch } from '../../store/hooks';
import { refreshEntries } from '../../store/thunks/refreshEntries';

function getFailureMessage(failure: ApiFailure): string {
  return failure === 'offline'
    ? "You're offline — refresh when you're connected again"
    : "Couldn't refresh your places, try again in a minute";
}

/** Returns a function that refreshes the active list, and shows a toast when that fails. */
export function useEntryRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => {
    const failure = await dispatch(refreshEntries());
    if (failure) {
      showToast(getFailureMessage(failure));
    }
  };
}
