import { type Coordinates, latitudeSchema, longitudeSchema } from '@noshwheel/contract';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type DistanceUnit, distanceUnitSchema } from '../../utils/restaurant/distance';

export const settingsStateSchema = z.object({
  unit: distanceUnitSchema,
  haptics: z.boolean(),
  sound: z.boolean(),
  /** The last device position, rounded. */
  lastLatitude: latitudeSchema.nullable(),
  lastLongitude: longitudeSchema.nullable(),
});
type SettingsState = z.infer<typeof settingsStateSchema>;

const initialState: SettingsState = {
  unit: 'mi',
  haptics: true,
  sound: true,
  lastLatitude: null,
  lastLongitude: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setDistanceUnit(state, { payload: unit }: PayloadAction<DistanceUnit>) {
      state.unit = unit;
    },
    setHapticsEnabled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.haptics = isEnabled;
    },
    setSoundEnabled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.sound = isEnabled;
    },
    saveLastPosition(state, { payload: position }: PayloadAction<Coordinates>) {
      state.lastLatitude = position.latitude;
      state.lastLongitude = position.longitude;
    },
  },
  selectors: {
    selectSettings: state => state,
    selectUnit: state => state.unit,
    selectLastPosition: createSelector(
      (state: SettingsState) => state.lastLatitude,
      (state: SettingsState) => state.lastLongitude,
      (latitude, longitude): Coordinates | null =>
        latitude === null || longitude === null ? null : { latitude, longitude },
    ),
  },
});

export const { setDistanceUnit, setHapticsEnabled, setSoundEnabled, saveLastPosition } =
  settingsSlice.actions;
export const { selectSettings, selectUnit, selectLastPosition } = settingsSlice.selectors;
