import type { Api } from "@/services/api/createApi";

import { createFakeAccountApi } from "./fakeAccountApi";
import { createFakeAuthApi, type FakeAuthApi } from "./fakeAuthApi";
import type { FakeBackend } from "./fakeBackend";
import { createFakeConfigApi } from "./fakeConfigApi";
import { createFakeDevicesApi, type FakeDevicesApi } from "./fakeDevicesApi";
import { createFakeLiveApi, type FakeLiveApi } from "./fakeLiveApi";
import { createFakeMessagesApi, type FakeMessagesApi } from "./fakeMessagesApi";
import { createFakePreferencesApi } from "./fakePreferencesApi";
import { createFakeSitesApi, type FakeSitesApi } from "./fakeSitesApi";
import { createFakeSnoozesApi, type FakeSnoozesApi } from "./fakeSnoozesApi";
import { createFakeUploadsApi, type FakeUploadsApi } from "./fakeUploadsApi";

export interface FakeApi extends Api {
  auth: FakeAuthApi;
  devices: FakeDevicesApi;
  live: FakeLiveApi;
  messages: FakeMessagesApi;
  sites: FakeSitesApi;
  snoozes: FakeSnoozesApi;
  uploads: FakeUploadsApi;
}

export function createFakeApi(backend: FakeBackend): FakeApi {
  const messages = createFakeMessagesApi(backend);
  return {
    account: createFakeAccountApi(backend),
    auth: createFakeAuthApi(backend),
    config: createFakeConfigApi(backend),
    devices: createFakeDevicesApi(backend),
    live: createFakeLiveApi(backend, messages),
    messages,
    preferences: createFakePreferencesApi(backend),
    sites: createFakeSitesApi(backend),
    snoozes: createFakeSnoozesApi(backend),
    uploads: createFakeUploadsApi(backend),
  };
}
