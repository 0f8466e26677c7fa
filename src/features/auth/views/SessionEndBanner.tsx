import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import type { SessionEndReason } from "@/features/auth/state";

/** Explains why Sign in is shown. A sign-out needs no explanation. */
export function SessionEndBanner({
  reason,
}: {
  reason: SessionEndReason | null;
}): ReactElement | null {
  const { t } = useTranslation("auth");
  if (reason === null || reason === "signOut") {
    return null;
  }
  return (
    <Banner
      icon={reason === "expired" ? "clock-alert-outline" : "check-circle"}
      tone={reason === "expired" ? "primary" : "success"}
      title={t(`signIn.${reason}.title`)}
      message={t(`signIn.${reason}.text`)}
    />
  );
}
