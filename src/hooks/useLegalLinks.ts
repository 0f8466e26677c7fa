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
  const { api } = useServices();
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const showErrorToast = useErrorToast();

  function openPage(urlField: "termsUrl" | "privacyUrl"): void {
    api.config.getConfig().then(
      (config) => openWebPage(config[urlField]),
      (error: unknown) => showErrorToast(error, t("openFailed")),
    );
  }

  return { openTerms: () => openPage("termsUrl"), openPrivacy: () => openPage("privacyUrl") };
}
