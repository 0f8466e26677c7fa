import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { usePermissionBannerViewModel } from "@/features/settings/viewModels/usePermissionBannerViewModel";

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation("settings", { keyPrefix: "permission" });
  const { permission, requestPermission, openSystemSettings } = usePermissionBannerViewModel();
  if (permission === "granted") {
    return null;
  }

  // After a denial the system shows no prompt; before the first prompt iOS shows no setting.
  const action =
    permission === "denied"
      ? { label: t("openSettings"), onPress: openSystemSettings }
      : { label: t("allow"), onPress: requestPermission };
  return (
    <Banner
      icon="bell-off-outline"
      tone="warning"
      title={t("title")}
      message={t("text")}
      action={action}
    />
  );
}
