import { useCallback, useEffect, useState } from "react";

import { selectIsOnline } from "@/features/connectivity/state";
import { loadSnoozes, selectActiveSnoozes } from "@/features/push/state";
import { useServices } from "@/hooks/useServices";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { Snooze } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

type LoadStatus = "loading" | "loaded" | "failed";

interface SnoozedCamerasViewModel {
  snoozes: Snooze[];
  loadStatus: LoadStatus;
  isOnline: boolean;
  retryLoad: () => void;
}

export function useSnoozedCamerasViewModel(): SnoozedCamerasViewModel {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const snoozes = useAppSelector(selectActiveSnoozes);
  const isOnline = useAppSelector(selectIsOnline);
  const [loadStatus, setLoadStatus] = useState<LoadStatus>("loading");

  const refreshSnoozes = useCallback(() => {
    dispatch(loadSnoozes()).then(
      () => setLoadStatus("loaded"),
      (error: unknown) => {
        reportUnexpectedError(crashReporter, error);
        setLoadStatus("failed");
      },
    );
  }, [crashReporter, dispatch]);

  // isOnline repeats the request when the connection returns.
  useEffect(refreshSnoozes, [refreshSnoozes, isOnline]);

  function retryLoad(): void {
    setLoadStatus("loading");
    refreshSnoozes();
  }

  return { snoozes, loadStatus, isOnline, retryLoad };
}
