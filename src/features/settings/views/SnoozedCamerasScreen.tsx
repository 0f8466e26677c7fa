import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ScrollScreen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useSnoozedCamerasViewModel } from "@/features/settings/viewModels/useSnoozedCamerasViewModel";

import { LoadError } from "./LoadError";
import { OfflineBanner } from "./OfflineBanner";
import { RowsSkeleton } from "./RowsSkeleton";
import { SnoozeRow } from "./SnoozeRow";

export function SnoozedCamerasScreen(): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "snoozes" });
  const { snoozes, loadStatus, isOnline, retryLoad } = useSnoozedCamerasViewModel();

  function renderContent(): ReactElement {
    if (snoozes.length > 0) {
      return (
        <ListCard>
          {snoozes.map((snooze) => (
            <SnoozeRow key={snooze.cameraId} snooze={snooze} />
          ))}
        </ListCard>
      );
    }
    if (loadStatus === "loading") {
      return <RowsSkeleton rowCount={2} />;
    }
    if (loadStatus === "failed") {
      return <LoadError title={t("loadFailed")} isOnline={isOnline} onRetry={retryLoad} />;
    }
    return <EmptyState icon="bell-sleep" title={t("empty.title")} message={t("empty.text")} />;
  }

  return (
    <ScrollScreen header={<StackHeader title={t("title")} subtitle={t("subtitle")} />}>
      {!isOnline && <OfflineBanner />}
      {renderContent()}
    </ScrollScreen>
  );
}
