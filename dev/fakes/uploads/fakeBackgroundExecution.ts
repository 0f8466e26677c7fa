import type {
  BackgroundExecution,
  ProgressNotification,
} from "@/services/device/uploads/BackgroundExecution";

export interface FakeBackgroundExecution extends BackgroundExecution {
  /** Null unless background execution is running. */
  notification: ProgressNotification | null;
  startCount: number;
  isResumeTaskEnabled: boolean;
}

export function createFakeBackgroundExecution(): FakeBackgroundExecution {
  const execution: FakeBackgroundExecution = {
    notification: null,
    startCount: 0,
    isResumeTaskEnabled: false,
    async start(notification) {
      execution.notification = notification;
      execution.startCount += 1;
    },
    async updateNotification(notification) {
      execution.notification &&= notification;
    },
    async stop() {
      execution.notification = null;
    },
    async setResumeTaskEnabled(isEnabled) {
      execution.isResumeTaskEnabled = isEnabled;
    },
  };
  return execution;
}
