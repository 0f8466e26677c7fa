import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import type { UnavailableReason } from "@/features/messages/viewModels/useMessageDetailViewModel";

import { MessageSkeleton } from "./MessageSkeleton";

const ICONS = {
  notFound: "email-remove-outline",
  offline: "cloud-off-outline",
  failed: "server-network-off",
} as const;

interface UnavailableMessageProps {
  reason: UnavailableReason;
  onRetry: () => void;
}

export function UnavailableMessage({ reason, onRetry }: UnavailableMessageProps): ReactElement {
  const { t } = useTranslation(["detail", "common"]);

  if (reason === "loading") {
    return <MessageSkeleton />;
  }
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`unavailable.${reason}.title`)}
      message={t(`unavailable.${reason}.message`)}
      action={reason === "failed" ? { label: t("common:tryAgain"), onPress: onRetry } : undefined}
    />
  );
}
