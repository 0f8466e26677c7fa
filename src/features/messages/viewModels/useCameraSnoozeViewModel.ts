import { useState } from "react";

import { endSnooze, selectActiveSnoozes, snoozeCamera } from "@/features/push/state";
import { useServices } from "@/hooks/useServices";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { Snooze, SnoozeDuration } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

type SnoozeChoice = SnoozeDuration | "end";

export interface CameraSnoozeViewModel {
  snooze: Snooze | undefined;
  isSheetVisible: boolean;
  /** The choice that is being saved. */
  pendingChoice: SnoozeChoice | null;
  hasFailed: boolean;
  openSheet: () => void;
  closeSheet: () => void;
  saveChoice: (choice: SnoozeChoice) => Promise<void>;
}

export function useCameraSnoozeViewModel(cameraId: string): CameraSnoozeViewModel {
  const dispatch = useAppDispatch();
  const { crashReporter, haptics } = useServices();
  const snoozes = useAppSelector(selectActiveSnoozes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [pendingChoice, setPendingChoice] = useState<SnoozeChoice | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function saveChoice(choice: SnoozeChoice): Promise<void> {
    setPendingChoice(choice);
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
      setHasFailed(true);
    }
    setPendingChoice(null);
  }

  return {
    snooze: snoozes.find((snooze) => snooze.cameraId === cameraId),
    isSheetVisible,
    pendingChoice,
    hasFailed,
    openSheet() {
      setHasFailed(false);
      setIsSheetVisible(true);
    },
    closeSheet: () => setIsSheetVisible(false),
    saveChoice,
  };
}
