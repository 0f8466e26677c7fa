import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ValueRow } from "@/components/ValueRow";
import { useCameraSnoozeViewModel } from "@/features/messages/viewModels/useCameraSnoozeViewModel";
import { useFormatters } from "@/hooks/useFormatters";

import { SnoozeSheet } from "./SnoozeSheet";

interface CameraRowProps {
  cameraId: string;
  cameraName: string;
}

/** Names the camera and opens its snooze sheet. */
export function CameraRow({ cameraId, cameraName }: CameraRowProps): ReactElement {
  const viewModel = useCameraSnoozeViewModel(cameraId);
  const { t } = useTranslation("detail");
  const { formatTime } = useFormatters();

  return (
    <>
      <ValueRow
        icon="cctv"
        label={t("facts.camera")}
        value={cameraName}
        action={{
          icon: "bell-sleep-outline",
          accessibilityLabel: t("snooze.title", { cameraName }),
          onPress: viewModel.openSheet,
        }}
      />
      {viewModel.snooze && (
        <ValueRow
          icon="bell-sleep"
          label={t("snooze.activeUntil")}
          value={formatTime(viewModel.snooze.endsAt)}
        />
      )}
      <SnoozeSheet cameraName={cameraName} viewModel={viewModel} />
    </>
  );
}
