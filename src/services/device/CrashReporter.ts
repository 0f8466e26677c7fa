/** Reports errors with the user id only. Its methods never throw; an undeliverable report is dropped. */
export interface CrashReporter {
  /** Records a non-fatal error. */
  recordError(error: unknown): void;
  /** Attaches `userId` to later reports; null detaches it. */
  setUserId(userId: string | null): void;
}
