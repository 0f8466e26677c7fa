import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "resume-uploads";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at the entry file's module scope: the system can launch the app without UI. */
export function defineResumeUploadsTask(resumeUploads: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await resumeUploads();
    return BackgroundTaskResult.Success;
  });
}

export function setResumeTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
