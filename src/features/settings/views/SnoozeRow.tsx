import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { TextButton } from "@/components/TextButton";
import { useSnoozeRowViewModel } from "@/features/settings/viewModels/useSnoozeRowViewModel";
import type { Snooze } from "@/services/api/schema";

export function SnoozeRow({ snooze }: { snooze: Snooze }): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "snoozes" });
  const { endTime, isEnding, endSnoozeNow } = useSnoozeRowViewModel(snooze);
  const { cameraName } = snooze;

  return (
    <ListRow
      icon="bell-sleep"
      title={cameraName}
      subtitle={t("until", { time: endTime })}
      isBusy={isEnding}
      trailing={
        <TextButton
          label={t("end")}
          accessibilityLabel={t("endLabel", { cameraName })}
          onPress={endSnoozeNow}
        />
      }
    />
  );
}
