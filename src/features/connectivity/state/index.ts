import { connectivitySlice } from "./connectivitySlice";

export {
  appActivityChanged,
  networkTypeChanged,
  selectIsAppActive,
  selectIsOnline,
  selectNetworkType,
} from "./connectivitySlice";
export { readConnectivity, startConnectivity } from "./startConnectivity";

export const connectivityReducers = { connectivity: connectivitySlice.reducer };
