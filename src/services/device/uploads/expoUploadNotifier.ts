import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createSerialQueue } from "./createSerialQueue";
import type { UploadNotification, UploadNotifier } from "./UploadNotifier";

const CHANNEL_ID = "uploads";
/** Distinguishes these notifications from pushes. */
const IDENTIFIER_PREFIX = "upload-";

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
    identifier: IDENTIFIER_PREFIX + id,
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
        await Notifications.cancelScheduledNotificationAsync(IDENTIFIER_PREFIX + id);
        await Notifications.dismissNotificationAsync(IDENTIFIER_PREFIX + id);
      }),
    onTap(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response?.notification.request.identifier.startsWith(IDENTIFIER_PREFIX)) {
          Notifications.clearLastNotificationResponse();
          listener();
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
