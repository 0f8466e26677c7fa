import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import type { IconName } from "@/components/Icon";
import type { FormError, FormErrorKind } from "@/features/auth/viewModels/submitErrors";

const ERROR_ICONS: Record<FormErrorKind, IconName> = {
  invalidCredentials: "alert-circle",
  offline: "cloud-off-outline",
  timeout: "timer-sand",
  throttled: "lock-clock",
  unknown: "alert-circle",
};

export function FormErrorBanner({ kind, title, message }: FormError): ReactElement {
  return <Banner icon={ERROR_ICONS[kind]} tone="critical" title={title} message={message} />;
}
