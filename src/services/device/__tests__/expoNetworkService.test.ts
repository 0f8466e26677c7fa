import { getNetworkStateAsync } from "expo-network";

import { createExpoNetworkService } from "../expoNetworkService";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ type: "WIFI", isConnected: true, isInternetReachable: false }, "wifi"],
  [{ type: "ETHERNET", isConnected: true, isInternetReachable: true }, "wifi"],
  [{ type: "CELLULAR", isConnected: true, isInternetReachable: true }, "cellular"],
  [{ type: "VPN", isConnected: true, isInternetReachable: true }, "cellular"],
  [{ type: "NONE", isConnected: false, isInternetReachable: false }, "none"],
])("reports %j as %s", async (networkState, expectedType) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);

  expect(await createExpoNetworkService().getNetworkType()).toBe(expectedType);
});
