import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Severity } from "@/services/api/schema";

import { Badge } from "./Badge";
import { SEVERITY_ICONS } from "./eventPresentation";

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation("events");
  return (
    <Badge icon={SEVERITY_ICONS[severity]} label={t(`severity.${severity}`)} tone={severity} />
  );
}
