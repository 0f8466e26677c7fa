import { useState } from "react";
import { useTranslation } from "react-i18next";

import { endSnooze } from "@/features/push/state";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import type { Snooze } from "@/services/api/schema";
import { useAppDispatch } from "@/store/hooks";

interface SnoozeRowViewModel {
  endTime: string;
  isEnding: boolean;
  endSnoozeNow: () => void;
}

export function useSnoozeRowViewModel({ cameraId, endsAt }: Snooze): SnoozeRowViewModel {
  const dispatch = useAppDispatch();
  const { t } = useTranslation("settings");
  const { haptics } = useServices();
  const { formatTimeOrDateTime } = useFormatters();
  const now = useNow();
  const showErrorToast = useErrorToast();
  const [isEnding, setIsEnding] = useState(false);

  function endSnoozeNow(): void {
    setIsEnding(true);
    dispatch(endSnooze(cameraId)).then(haptics.playSuccess, (error: unknown) => {
      showErrorToast(error, t("snoozes.endFailed"));
      setIsEnding(false);
    });
  }

  return { endTime: formatTimeOrDateTime(endsAt, now), isEnding, endSnoozeNow };
}
