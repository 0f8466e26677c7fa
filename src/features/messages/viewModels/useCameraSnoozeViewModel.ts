import { useState } from "react";
import { useTranslation } from "react-i18next";

import { endSnooze, selectActiveSnoozes, snoozeCamera } from "@/features/push/state";
import { useServices } from "@/hooks/useServices";
import { getErrorAdviceKey } from "@/services/api/getErrorAdviceKey";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { Snooze, SnoozeDuration } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

type SnoozeChoice = SnoozeDuration | "end";

export interface CameraSnoozeViewModel {
  snooze: Snooze | undefined;
  isSheetVisible: boolean;
  /** The choice that is being saved. */
  pendingChoice: SnoozeChoice | null;
  /** What to do after a failed attempt. It is shown in the sheet, which would cover a toast. */
  errorMessage: string | null;
  openSheet: () => void;
  closeSheet: () => void;
  saveChoice: (choice: SnoozeChoice) => Promise<void>;
}

export function useCameraSnoozeViewModel(cameraId: string): CameraSnoozeViewModel {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { crashReporter, haptics } = useServices();
  const snoozes = useAppSelector(selectActiveSnoozes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [pendingChoice, setPendingChoice] = useState<SnoozeChoice | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveChoice(choice: SnoozeChoice): Promise<void> {
    setPendingChoice(choice);
    setErrorMessage(null);
    try {
      if (choice === "end") {
        await dispatch(endSnooze(cameraId));
      } else {
        await dispatch(snoozeCamera({ cameraId, durationMinutes: choice }));
      }
      haptics.playSuccess();
      setIsSheetVisible(false);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      setErrorMessage(t(getErrorAdviceKey(error)));
    }
    setPendingChoice(null);
  }

  return {
    snooze: snoozes.find((snooze) => snooze.cameraId === cameraId),
    isSheetVisible,
    pendingChoice,
    errorMessage,
    openSheet() {
      setErrorMessage(null);
      setIsSheetVisible(true);
    },
    closeSheet: () => setIsSheetVisible(false),
    saveChoice,
  };
}
