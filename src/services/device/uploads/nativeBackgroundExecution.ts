import BackgroundService from "react-native-background-actions";

import { themes } from "@/theme";

import type { BackgroundExecution, ProgressNotification } from "./BackgroundExecution";
import { createSerialQueue } from "./createSerialQueue";
import { setResumeTaskEnabled } from "./resumeUploadsTask";

const START_TIMEOUT_MS = 10_000;

interface NotificationOptions {
  taskTitle: string;
  taskDesc: string;
  progressBar: { max: number; value: number };
}

function toNotificationOptions({
  title,
  body,
  percent,
}: ProgressNotification): NotificationOptions {
  return { taskTitle: title, taskDesc: body, progressBar: { max: 100, value: percent } };
}

/**
 * Resolves once the task runs. BackgroundService.start resolves earlier, and Android crashes an app
 * that stops its service before the service has entered the foreground.
 */
async function startService(notification: ProgressNotification): Promise<void> {
  let onTaskStarted: () => void;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const taskStart = new Promise<void>((resolve, reject) => {
    onTaskStarted = resolve;
    timer = setTimeout(
      () => reject(new Error(`The service did not start in ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
  });

  // The scheduler does the work. This task only stays pending until BackgroundService.stop.
  function runTask(): Promise<void> {
    return new Promise(() => onTaskStarted());
  }

  try {
    await Promise.all([
      taskStart,
      BackgroundService.start(runTask, {
        ...toNotificationOptions(notification),
        taskName: "uploads",
        // The expo-notifications config plugin generates this resource.
        taskIcon: { name: "notification_icon", type: "drawable" },
        color: themes.light.colors.primary,
        foregroundServiceType: ["dataSync"],
      }),
    ]);
  } finally {
    clearTimeout(timer);
  }
}

async function stopService(): Promise<void> {
  if (BackgroundService.isRunning()) {
    await BackgroundService.stop();
  }
}

export function createNativeBackgroundExecution(): BackgroundExecution {
  // Both libraries track their state across asynchronous calls, which must therefore not overlap.
  const enqueue = createSerialQueue();
  let displayedBody = "";

  return {
    start: (notification) =>
      enqueue(async () => {
        await stopService();
        displayedBody = notification.body;
        await startService(notification);
      }),
    updateNotification: (notification) =>
      enqueue(async () => {
        if (BackgroundService.isRunning() && notification.body !== displayedBody) {
          displayedBody = notification.body;
          await BackgroundService.updateNotification(toNotificationOptions(notification));
        }
      }),
    stop: () => enqueue(stopService),
    setResumeTaskEnabled: (isEnabled) => enqueue(() => setResumeTaskEnabled(isEnabled)),
  };
}
