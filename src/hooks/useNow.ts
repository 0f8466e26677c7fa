import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/** Returns the current time, updated every intervalMs and on a return to the foreground. */
export function useNow(intervalMs = 30_000): Date {
  const { appLifecycle } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appLifecycle.onActivityChange(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs]);

  return now;
}
