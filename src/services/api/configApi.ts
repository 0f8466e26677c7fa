import type { ApiClient } from "./apiClient";
import type { AppConfig } from "./schema";

export interface ConfigApi {
  /** Needs no session. The first successful response is reused until the app restarts. */
  getConfig(): Promise<AppConfig>;
}

export function createConfigApi({ publicHttp }: ApiClient): ConfigApi {
  let cachedConfig: AppConfig | null = null;

  return {
    async getConfig() {
      cachedConfig ??= (await publicHttp.get<AppConfig>("/config")).data;
      return cachedConfig;
    },
  };
}
