import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface ScheduledRetry {
  /** 1 for the first retry. */
  retryNumber: number;
  dueAtMs: number;
}

/** The fast-changing state of a running transfer. It is not persisted. */
export interface Transfer {
  phase: "preparing" | "sending" | "completing";
  bytesSent: number;
  bytesPerSec: number | null;
  retry: ScheduledRetry | null;
  areAllPartsEnqueued: boolean;
}

/** Keyed by upload id. */
export type TransfersState = Partial<Record<string, Transfer>>;

const initialState: TransfersState = {};

export const transfersSlice = createSlice({
  name: "transfers",
  initialState,
  reducers: {
    transferStarted(state, { payload: uploadId }: PayloadAction<string>) {
      state[uploadId] = {
        phase: "preparing",
        bytesSent: 0,
        bytesPerSec: null,
        retry: null,
        areAllPartsEnqueued: false,
      };
    },
    transferUpdated(
      state,
      { payload }: PayloadAction<{ uploadId: string; changes: Partial<Transfer> }>,
    ) {
      const transfer = state[payload.uploadId];
      if (transfer) {
        Object.assign(transfer, payload.changes);
      }
    },
    transferEnded(state, { payload: uploadId }: PayloadAction<string>) {
      delete state[uploadId];
    },
  },
});

export const { transferStarted, transferUpdated, transferEnded } = transfersSlice.actions;
