export interface ProgressNotification {
  title: string;
  body: string;
  percent: number;
}

export interface BackgroundExecution {
  /**
   * Keeps JavaScript running after the app leaves the foreground: in a foreground service on
   * Android, and for about 30 s on iOS. Requires an active app; a repeated call renews the grant.
   */
  start(notification: ProgressNotification): Promise<void>;
  updateNotification(notification: ProgressNotification): Promise<void>;
  stop(): Promise<void>;
  /** Registers or removes the periodic system task that resumes uploads after termination. */
  setResumeTaskEnabled(isEnabled: boolean): Promise<void>;
}
