import { useCallback, useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds until `dueAtMs`, at least 1. No timer runs while it is undefined. */
export function useCountdown(dueAtMs: number | undefined): number {
  const isRunning = dueAtMs !== undefined;
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = isRunning ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(1, Math.ceil(((dueAtMs ?? 0) - Date.now()) / 1000)),
  );
}
