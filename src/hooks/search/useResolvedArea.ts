import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { LocationFailure } from '../../store/thunks/locateDevice';
import { resolveArea } from '../../store/thunks/resolveArea';
import type { CenterChoice } from '../../utils/search/areaChoice';
import type { CenteredArea } from '../../utils/search/searchRequest';
import { useAppForeground } from '../useAppForeground';

/** Both are null while the position is awaited. Both are set for the last known position. */
interface AreaState {
  area: CenteredArea | null;
  locationFailure: LocationFailure | null;
}

interface ResolvedArea extends AreaState {
  /** Starts over, with the permission prompt if the system allows one. */
  requestLocation: () => Promise<void>;
  /** Checks the permission and position again with no prompt, and keeps `area` meanwhile. */
  checkLocation: () => Promise<void>;
}

const PENDING_STATE: AreaState = { area: null, locationFailure: null };

/** Resolves `choice` whenever it changes, and again on return to the app. */
export function useResolvedArea(choice: CenterChoice): ResolvedArea {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(PENDING_STATE);
  const pendingResolution = useRef<Promise<AreaState>>(null);

  const updateArea = useCallback(
    async (options: { canPrompt: boolean }) => {
      const resolution = dispatch(resolveArea(choice, options));
      pendingResolution.current = resolution;
      const nextState = await resolution;
      // A slow position must not replace a city that was chosen meanwhile.
      if (pendingResolution.current !== resolution) {
        return;
      }
      pendingResolution.current = null;
      // Android reports a blocked permission as denied unless it is requested.
      setState(previous =>
        previous.locationFailure === 'blocked' && nextState.locationFailure === 'denied'
          ? previous
          : nextState,
      );
    },
    [dispatch, choice],
  );

  const requestLocation = useCallback(async () => {
    setState(PENDING_STATE);
    await updateArea({ canPrompt: true });
  }, [updateArea]);

  const checkLocation = useCallback(async () => {
    // The permission prompt itself moves the app to the background and back.
    if (pendingResolution.current === null) {
      await updateArea({ canPrompt: false });
    }
  }, [updateArea]);

  useEffect(() => {
    requestLocation();
  }, [requestLocation]);
  useAppForeground(checkLocation);

  return { ...state, requestLocation, checkLocation };
}
