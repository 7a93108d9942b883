import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DeviceState {
  isOffline: boolean;
  /** By slice name: whether the latest write to storage failed. */
  writeFailures: Record<string, boolean>;
}

const initialState: DeviceState = { isOffline: false, writeFailures: {} };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setOffline(state, { payload: isOffline }: PayloadAction<boolean>) {
      state.isOffline = isOffline;
    },
    setWriteStatus(state, { payload }: PayloadAction<{ sliceName: string; hasFailed: boolean }>) {
      state.writeFailures[payload.sliceName] = payload.hasFailed;
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectHasUnsavedChanges: state => Object.values(state.writeFailures).includes(true),
  },
});

export const { setOffline, setWriteStatus } = deviceSlice.actions;
export const { selectIsOffline, selectHasUnsavedChanges } = deviceSlice.selectors;
