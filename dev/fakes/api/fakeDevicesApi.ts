import type { DevicesApi } from "@/services/api/devicesApi";
import type { DeviceRequest, TestPushResult } from "@/services/api/schema";

import type { FakeBackend } from "./fakeBackend";

export interface FakeDevicesApi extends DevicesApi {
  /** Every registration that reached the server, oldest first. */
  registrations: DeviceRequest[];
  /** What `sendTestPush` resolves with. */
  testPushResult: TestPushResult;
}

export function createFakeDevicesApi(backend: FakeBackend): FakeDevicesApi {
  const api: FakeDevicesApi = {
    registrations: [],
    testPushResult: { delivered: true, reason: null },
    registerDevice: (request) =>
      backend.handleRequest("devices.registerDevice", () => {
        api.registrations.push(request);
        return {
          id: "device-1",
          userId: backend.user?.id ?? "",
          pushToken: request.pushToken,
          platform: request.platform,
          language: request.language ?? "en",
          lastSeen: new Date().toISOString(),
        };
      }),
    sendTestPush: () => backend.handleRequest("devices.sendTestPush", () => api.testPushResult),
  };
  return api;
}
