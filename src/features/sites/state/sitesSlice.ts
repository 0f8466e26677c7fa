import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/features/auth/state";
import type { Site } from "@/services/api/schema";
import type { PersistedSlice } from "@/store/types";

interface SitesState {
  ownerId: string | null;
  sites: Site[];
}

const initialState: SitesState = { ownerId: null, sites: [] };

export const sitesSlice = createSlice({
  name: "sites",
  initialState,
  reducers: {
    sitesLoaded(state, action: PayloadAction<Site[]>) {
      state.sites = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { user } }) =>
        state.ownerId === user.id ? state : { ownerId: user.id, sites: [] },
      )
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectSites: (state) => state.sites,
  },
});

export const { sitesLoaded } = sitesSlice.actions;
export const { selectSites } = sitesSlice.selectors;

export const selectCameras = createSelector([selectSites], (sites) =>
  sites.flatMap((site) => site.cameras),
);

export const selectOfflineSources = createSelector([selectSites], (sites) =>
  sites.flatMap((site) => site.offlineSources),
);

/** Keeps the cameras for the offline filter. A source's status is outdated by the next launch. */
export const persistedSitesSlice: PersistedSlice<SitesState, SitesState> = {
  version: 1,
  toStored: ({ ownerId, sites }) => ({
    ownerId,
    sites: sites.map((site) => ({ ...site, offlineSources: [] })),
  }),
  fromStored: (stored) => stored,
};
