import type { ConfigApi } from "@/services/api/configApi";
import type { AppConfig } from "@/services/api/schema";

import type { FakeBackend } from "./fakeBackend";

export const FAKE_APP_CONFIG = {
  websiteUrl: "https://analysis.example.com",
  termsUrl: "https://analysis.example.com/terms",
  privacyUrl: "https://analysis.example.com/privacy",
} satisfies AppConfig;

export function createFakeConfigApi(backend: FakeBackend): ConfigApi {
  return { getConfig: () => backend.handleRequest("config.get", () => FAKE_APP_CONFIG) };
}
