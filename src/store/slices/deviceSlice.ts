import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  isOffline: boolean;
  /** Whether the latest write of the user's data failed. */
  hasUnsavedChanges: boolean;
}

const initialState: DeviceState = { isOffline: false, hasUnsavedChanges: false };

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
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectHasUnsavedChanges: state => state.hasUnsavedChanges,
  },
});

export const { setOffline, reportWriteEnd } = deviceSlice.actions;
export const { selectIsOffline, selectHasUnsavedChanges } = deviceSlice.selectors;
