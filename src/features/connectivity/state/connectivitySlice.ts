import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { NetworkType } from "@/services/device/NetworkService";

interface ConnectivityState {
  networkType: NetworkType;
  isAppActive: boolean;
}

// readConnectivity replaces both values before any other feature starts.
const initialState: ConnectivityState = { networkType: "cellular", isAppActive: true };

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState,
  reducers: {
    networkTypeChanged(state, action: PayloadAction<NetworkType>) {
      state.networkType = action.payload;
    },
    appActivityChanged(state, action: PayloadAction<boolean>) {
      state.isAppActive = action.payload;
    },
  },
  selectors: {
    selectNetworkType: (state) => state.networkType,
    selectIsOnline: (state) => state.networkType !== "none",
    selectIsAppActive: (state) => state.isAppActive,
  },
});

export const { networkTypeChanged, appActivityChanged } = connectivitySlice.actions;
export const { selectNetworkType, selectIsOnline, selectIsAppActive } = connectivitySlice.selectors;
