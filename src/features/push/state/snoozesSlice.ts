import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";
import type { Snooze } from "@/services/api/schema";

export interface SnoozesState {
  /** Ordered by end time. */
  active: Snooze[];
}

const initialState: SnoozesState = { active: [] };

export const snoozesSlice = createSlice({
  name: "snoozes",
  initialState,
  reducers: {
    snoozesReceived(state, action: PayloadAction<Snooze[]>) {
      state.active = action.payload;
    },
    snoozeStarted(state, { payload: snooze }: PayloadAction<Snooze>) {
      const otherSnoozes = state.active.filter(({ cameraId }) => cameraId !== snooze.cameraId);
      state.active = [...otherSnoozes, snooze].sort(
        (first, second) => Date.parse(first.endsAt) - Date.parse(second.endsAt),
      );
    },
    snoozeEnded(state, action: PayloadAction<string>) {
      state.active = state.active.filter(({ cameraId }) => cameraId !== action.payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectActiveSnoozes: (state) => state.active,
  },
});

export const { snoozesReceived, snoozeStarted, snoozeEnded } = snoozesSlice.actions;
export const { selectActiveSnoozes } = snoozesSlice.selectors;
