import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { Skeleton } from "@/components/Skeleton";
import type { UnavailableReason } from "@/features/messages/viewModels/useMessageDetailViewModel";
import { useTheme } from "@/theme";

const SKELETON_HEIGHTS = [200, 96, 136];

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
  const { radius, spacing } = useTheme();

  if (reason === "loading") {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("common:loading")}
        style={{ gap: spacing.md }}
      >
        {SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} borderRadius={radius.card} />
        ))}
      </View>
    );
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
