import { useEffect, useState } from "react";

import { useServices } from "./useServices";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the current time, updated periodically and on a return to the foreground. */
export function useNow(): Date {
  const { appLifecycle } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const unsubscribe = appLifecycle.onActivityChange(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle]);

  return now;
}
