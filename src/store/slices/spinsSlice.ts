import { timestampSchema } from '@noshwheel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { WheelKind } from '../../utils/wheel/eligibility';

const MAX_SPIN_RECORD_COUNT = 50;

const spinRecordSchema = z.object({
  id: z.string(),
  entryId: z.string(),
  entryName: z.string(),
  spunAt: timestampSchema,
  /** Degrees. The next spin starts here. */
  restingAngle: z.number(),
});
type SpinRecord = z.infer<typeof spinRecordSchema>;

export const storedSpinsSchema = z.object({
  /** Newest first. */
  spinRecords: z.array(spinRecordSchema),
  /** See `VisitTime`. */
  plannedTime: timestampSchema.nullable(),
});

interface SpinsState extends z.infer<typeof storedSpinsSchema> {
  /** The wheel that spins as soon as the Wheel screen is in front. */
  requestedWheel: WheelKind | null;
}

const initialState: SpinsState = { spinRecords: [], plannedTime: null, requestedWheel: null };

export const spinsSlice = createSlice({
  name: 'spins',
  initialState,
  reducers: {
    requestSpin(state, { payload: wheelKind }: PayloadAction<WheelKind>) {
      state.requestedWheel = wheelKind;
    },
    clearSpinRequest(state) {
      state.requestedWheel = null;
    },
    recordSpin(state, { payload: record }: PayloadAction<SpinRecord>) {
      state.spinRecords = [record, ...state.spinRecords].slice(0, MAX_SPIN_RECORD_COUNT);
    },
    setPlannedTime(state, { payload: plannedTime }: PayloadAction<string | null>) {
      state.plannedTime = plannedTime;
    },
  },
  selectors: {
    selectRequestedWheel: state => state.requestedWheel,
    selectRestingAngle: state => state.spinRecords[0]?.restingAngle ?? 0,
    /** Null once the time has passed. */
    selectPlannedTime: ({ plannedTime }, now: number) =>
      plannedTime !== null && now < Date.parse(plannedTime) ? plannedTime : null,
  },
});

export const { requestSpin, clearSpinRequest, recordSpin, setPlannedTime } = spinsSlice.actions;
export const { selectRequestedWheel, selectRestingAngle, selectPlannedTime } = spinsSlice.selectors;
