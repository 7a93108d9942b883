import type { Coordinates } from '@noshwheel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MINUTE_MS } from '../../utils/hours/duration';

const MAX_CURRENT_FIX_AGE_MS = 10 * MINUTE_MS;

interface PositionFix {
  /** Not rounded, so it must not be sent or stored. */
  coordinates: Coordinates;
  isApproximate: boolean;
  /** Device time in epoch milliseconds. */
  measuredAt: number;
}

interface DeviceState {
  isOffline: boolean;
  /** Whether the latest write of the user's data failed. */
  hasUnsavedChanges: boolean;
  latestFix: PositionFix | null;
}

const initialState: DeviceState = { isOffline: false, hasUnsavedChanges: false, latestFix: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setOffline(state, { payload: isOffline }: PayloadAction<boolean>) {
      state.isOffline = isOffline;
    },
    reportWriteEnd(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasUnsavedChanges = payload.hasFailed;
    },
    receiveFix(state, { payload: fix }: PayloadAction<PositionFix>) {
      state.latestFix = fix;
    },
    loseLocationAccess(state) {
      state.latestFix = null;
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectHasUnsavedChanges: state => state.hasUnsavedChanges,
    selectLatestFix: state => state.latestFix,
    /** Where the user is at `now`. Null without a fix from the last 10 minutes. */
    selectUserPosition: ({ latestFix }, now: number): Coordinates | null =>
      latestFix && now - latestFix.measuredAt <= MAX_CURRENT_FIX_AGE_MS
        ? latestFix.coordinates
        : null,
  },
});

export const { setOffline, reportWriteEnd, receiveFix, loseLocationAccess } = deviceSlice.actions;
export const { selectIsOffline, selectHasUnsavedChanges, selectLatestFix, selectUserPosition } =
  deviceSlice.selectors;
