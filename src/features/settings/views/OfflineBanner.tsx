import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "offline" });
  return <Banner icon="cloud-off-outline" tone="info" title={t("title")} message={t("text")} />;
}
