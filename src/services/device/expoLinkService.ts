import { openSettings } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import type { LinkService } from "./LinkService";

export function createExpoLinkService(): LinkService {
  return {
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openSystemSettings: openSettings,
  };
}
