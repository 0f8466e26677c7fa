import type { CrashReporter } from "@/services/device/CrashReporter";

export interface FakeCrashReporter extends CrashReporter {
  readonly recordedErrors: unknown[];
  getUserId(): string | null;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const recordedErrors: unknown[] = [];
  let currentUserId: string | null = null;

  return {
    recordedErrors,
    getUserId: () => currentUserId,
    recordError(error) {
      recordedErrors.push(error);
    },
    setUserId(userId) {
      currentUserId = userId;
    },
  };
}
