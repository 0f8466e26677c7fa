import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";

interface LoadErrorProps {
  title: string;
  isOnline: boolean;
  onRetry: () => void;
}

export function LoadError({ title, isOnline, onRetry }: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOnline ? "alert-circle-outline" : "cloud-off-outline"}
      title={title}
      message={t(isOnline ? "tryAgainLater" : "checkConnection")}
      action={{ label: t("tryAgain"), onPress: onRetry }}
    />
  );
}
