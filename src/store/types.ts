import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { Services } from "@/services/Services";

import type { rootReducer } from "./rootReducer";

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** What a feature's start function receives after rehydration. */
export interface FeatureContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: TypedStartListening<RootState, AppDispatch, Services>;
  services: Services;
}

/** How one slice is written to the phone's storage and read back. */
export interface PersistedSlice<State, Stored> {
  /** Incremented when the shape of Stored changes. */
  version: number;
  toStored(state: State): Stored;
  /** Must accept the stored value of every released storedVersion. */
  fromStored(stored: Stored, storedVersion: number): State;
}
