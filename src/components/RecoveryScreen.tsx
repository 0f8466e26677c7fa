import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { ScrollScreen } from "./Screen";
import { TabHeader } from "./TabHeader";

/** Replaces the navigator after a render error. Its button mounts the navigator again. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TabHeader title={t("appName")} />}>
      <EmptyState
        icon="lifebuoy"
        title={t("recovery.title")}
        message={t("recovery.message")}
        action={{ label: t("recovery.action"), onPress: resetErrorBoundary }}
      />
    </ScrollScreen>
  );
}
