import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createSerialQueue } from "./createSerialQueue";
import type { UploadNotification, UploadNotifier } from "./UploadNotifier";

const CHANNEL_ID = "uploads";

async function postNotification(
  { id, title, body, channelName }: UploadNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) {
    return;
  }
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger,
  });
}

export function createExpoUploadNotifier(): UploadNotifier {
  // A removal must not overtake the posting that it revokes.
  const enqueue = createSerialQueue();

  return {
    showNotification: (notification) =>
      enqueue(() => postNotification(notification, { channelId: CHANNEL_ID })),
    scheduleNotification: (notification, delaySec) =>
      enqueue(() =>
        postNotification(notification, {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: delaySec,
          channelId: CHANNEL_ID,
        }),
      ),
    removeNotification: (id) =>
      enqueue(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),
  };
}
