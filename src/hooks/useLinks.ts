import { useTranslation } from "react-i18next";

import { useErrorToast } from "./useErrorToast";
import { useServices } from "./useServices";

interface Links {
  openWebPage: (url: string) => void;
  openSystemSettings: () => void;
}

/** LinkService for press handlers: a failure is shown as a toast. */
export function useLinks(): Links {
  const { links } = useServices();
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const handleError = (error: unknown): void => showErrorToast(error, t("openFailed"));

  return {
    openWebPage: (url) => void links.openWebPage(url).catch(handleError),
    openSystemSettings: () => void links.openSystemSettings().catch(handleError),
  };
}
