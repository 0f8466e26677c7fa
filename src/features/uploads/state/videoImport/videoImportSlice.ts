import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";
import type { ImportFailure } from "@/services/device/uploads/IncomingVideo";

import type { RejectionReason } from "./checkVideo";

/** Why a pick or a share created no upload. */
export type ImportError =
  { reason: ImportFailure; fileName?: never } | { reason: RejectionReason; fileName: string };

interface VideoImportState {
  isPicking: boolean;
  /** Set by a share or a notification tap, until navigation has opened the tab. */
  isUploadsTabRequested: boolean;
  /** Oldest first; the Uploads screen shows them one at a time. */
  errors: ImportError[];
}

const initialState: VideoImportState = {
  isPicking: false,
  isUploadsTabRequested: false,
  errors: [],
};

export const videoImportSlice = createSlice({
  name: "videoImport",
  initialState,
  reducers: {
    pickingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPicking = payload;
    },
    uploadsTabRequested(state) {
      state.isUploadsTabRequested = true;
    },
    uploadsTabOpened(state) {
      state.isUploadsTabRequested = false;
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
    selectIsUploadsTabRequested: (state) => state.isUploadsTabRequested,
    selectImportError: (state): ImportError | null => state.errors[0] ?? null,
  },
});

export const {
  pickingChanged,
  uploadsTabRequested,
  uploadsTabOpened,
  importFailed,
  importErrorDismissed,
} = videoImportSlice.actions;
export const { selectIsPicking, selectIsUploadsTabRequested, selectImportError } =
  videoImportSlice.selectors;
