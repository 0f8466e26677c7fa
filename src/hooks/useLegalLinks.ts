import { useTranslation } from "react-i18next";

import { useErrorToast } from "./useErrorToast";
import { useLinks } from "./useLinks";
import { useServices } from "./useServices";

export interface LegalLinks {
  openTerms: () => void;
  openPrivacy: () => void;
}

/** Opens the pages whose addresses the server publishes in GET /config. */
export function useLegalLinks(): LegalLinks {
  const { api, toast } = useServices();
  const { t } = useTranslation(["common", "auth"]);
  const { openWebPage } = useLinks();
  const showErrorToast = useErrorToast();

  async function openPage(urlField: "termsUrl" | "privacyUrl"): Promise<void> {
    try {
      const url = (await api.config.getConfig())[urlField];
      if (url === null) {
        toast.showInfo(t("auth:legalPageMissing"));
      } else {
        openWebPage(url);
      }
    } catch (error) {
      showErrorToast(error, t("openFailed"));
    }
  }

  return {
    openTerms: () => void openPage("termsUrl"),
    openPrivacy: () => void openPage("privacyUrl"),
  };
}
