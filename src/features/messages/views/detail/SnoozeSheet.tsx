import { addMinutes } from "date-fns/addMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { CameraSnoozeViewModel } from "@/features/messages/viewModels/useCameraSnoozeViewModel";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import type { SnoozeDuration } from "@/services/api/schema";

const DURATIONS_MINUTES: SnoozeDuration[] = [30, 120, 480];

interface SnoozeSheetProps {
  cameraName: string;
  viewModel: CameraSnoozeViewModel;
}

export function SnoozeSheet({ cameraName, viewModel }: SnoozeSheetProps): ReactElement {
  const { t } = useTranslation("detail");
  const { formatTime } = useFormatters();
  const now = useNow();
  const { pendingChoice, errorMessage, saveChoice } = viewModel;

  return (
    <BottomSheet
      title={t("snooze.title", { cameraName })}
      isVisible={viewModel.isSheetVisible}
      onClose={viewModel.closeSheet}
    >
      <Text color="textMuted">{t("snooze.explanation")}</Text>
      {errorMessage !== null && (
        <Banner
          icon="alert-circle"
          tone="critical"
          title={t("snooze.failed")}
          message={errorMessage}
        />
      )}
      <ListCard>
        {DURATIONS_MINUTES.map((minutes) => (
          <ListRow
            key={minutes}
            icon="bell-sleep"
            title={t(`snooze.duration.${minutes}`)}
            value={t("snooze.until", { time: formatTime(addMinutes(now, minutes)) })}
            hasChevron
            isBusy={pendingChoice === minutes}
            isDisabled={pendingChoice !== null}
            onPress={() => saveChoice(minutes)}
          />
        ))}
      </ListCard>
      {viewModel.snooze && (
        <Button
          variant="secondary"
          icon="bell-ring-outline"
          label={t("snooze.end")}
          isBusy={pendingChoice === "end"}
          isDisabled={pendingChoice !== null}
          onPress={() => saveChoice("end")}
        />
      )}
    </BottomSheet>
  );
}
