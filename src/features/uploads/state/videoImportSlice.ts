import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";
import type { ImportFailure } from "@/services/device/uploads/IncomingVideo";

import type { RejectionReason } from "./checkVideo";

/** Why a pick or a share created no upload. */
export type ImportError =
  { reason: ImportFailure; fileName?: never } | { reason: RejectionReason; fileName: string };

interface VideoImportState {
  isPicking: boolean;
  hasIncomingShare: boolean;
  /** Oldest first; the Uploads screen shows them one at a time. */
  errors: ImportError[];
}

const initialState: VideoImportState = { isPicking: false, hasIncomingShare: false, errors: [] };

export const videoImportSlice = createSlice({
  name: "videoImport",
  initialState,
  reducers: {
    pickingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPicking = payload;
    },
    shareReceived(state) {
      state.hasIncomingShare = true;
    },
    incomingShareShown(state) {
      state.hasIncomingShare = false;
    },
    importFailed(state, { payload }: PayloadAction<ImportError>) {
      state.errors.push(payload);
    },
    importErrorDismissed(state) {
      state.errors.shift();
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state, { payload }) =>
      payload.reason === "expired" ? state : initialState,
    );
  },
  selectors: {
    selectIsPicking: (state) => state.isPicking,
    selectHasIncomingShare: (state) => state.hasIncomingShare,
    selectImportError: (state): ImportError | null => state.errors[0] ?? null,
  },
});

export const {
  pickingChanged,
  shareReceived,
  incomingShareShown,
  importFailed,
  importErrorDismissed,
} = videoImportSlice.actions;
export const { selectIsPicking, selectHasIncomingShare, selectImportError } =
  videoImportSlice.selectors;
