import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import type { ListLoading } from "@/features/messages/viewModels/inbox/useListLoading";

import { SkeletonRows } from "./SkeletonRows";

const SKELETON_ROW_COUNT = 6;

export function EmptyList({ loading }: { loading: ListLoading }): ReactElement {
  const { t } = useTranslation(["inbox", "common"]);
  const { emptyReason, isRefreshing, refreshList, resetFilter } = loading;
  if (emptyReason === null || emptyReason === "loading") {
    return <SkeletonRows rowCount={SKELETON_ROW_COUNT} />;
  }

  const propsByReason: Record<typeof emptyReason, { icon: IconName; action?: ButtonProps }> = {
    noMessages: { icon: "bell-outline" },
    noMatches: {
      icon: "filter-off-outline",
      action: { label: t("filters.resetAll"), onPress: resetFilter },
    },
    offline: { icon: "cloud-off-outline" },
    unreachable: {
      icon: "cloud-alert-outline",
      action: { label: t("common:tryAgain"), onPress: refreshList, isBusy: isRefreshing },
    },
  };
  return (
    <EmptyState
      title={t(`empty.${emptyReason}.title`)}
      message={t(`empty.${emptyReason}.message`)}
      {...propsByReason[emptyReason]}
    />
  );
}
