import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { usePermissionBannerViewModel } from "@/features/settings/viewModels/usePermissionBannerViewModel";

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation(["settings", "common"]);
  const { permission, requestPermission, openSystemSettings } = usePermissionBannerViewModel();
  if (permission === "granted") {
    return null;
  }

  // After a denial the system shows no prompt; before the first prompt iOS shows no setting.
  const action =
    permission === "denied"
      ? { label: t("common:openSettings"), onPress: openSystemSettings }
      : { label: t("permission.allow"), onPress: requestPermission };
  return (
    <Banner
      icon="bell-off-outline"
      tone="warning"
      title={t("permission.title")}
      message={t("permission.text")}
      action={action}
    />
  );
}
