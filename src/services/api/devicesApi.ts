import type { ApiClient } from "./apiClient";
import type { Device, DeviceRequest, TestPushResult } from "./schema";

/** The server waits for the push gateway before it responds. */
const TEST_PUSH_TIMEOUT_MS = 45_000;

export interface DevicesApi {
  registerDevice(request: DeviceRequest): Promise<Device>;
  sendTestPush(deviceId: string): Promise<TestPushResult>;
}

export function createDevicesApi({ http }: ApiClient): DevicesApi {
  return {
    registerDevice: async (request) => (await http.post<Device>("/devices", request)).data,
    async sendTestPush(deviceId) {
      const path = `/devices/${deviceId}/test-push`;
      const options = { timeout: TEST_PUSH_TIMEOUT_MS };
      return (await http.post<TestPushResult>(path, undefined, options)).data;
    },
  };
}
