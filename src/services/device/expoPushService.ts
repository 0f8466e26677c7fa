import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushPayload } from "@/services/api/schema";
import type { Unsubscribe } from "@/services/Unsubscribe";

import { parsePushPayload } from "./parsePushPayload";
import type { ChannelNames, PushPermission, PushService, PushToken } from "./PushService";

export const TOKEN_TIMEOUT_MS = 30_000;
const CRITICAL_VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];
const HIDDEN_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function getPayload(notification: Notifications.Notification): PushPayload | null {
  return parsePushPayload(notification.request.content.data);
}

async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const severity = getPayload(notification)?.severity ?? "info";
  return {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: severity !== "info",
    // In the foreground the app sets the badge from its own unread count.
    shouldSetBadge: false,
  };
}

function setForegroundDisplayEnabled(isEnabled: boolean): void {
  Notifications.setNotificationHandler({
    handleNotification: isEnabled ? getForegroundBehavior : async () => HIDDEN_BEHAVIOR,
  });
}

/** The server names a notification's channel by its severity. */
async function configureChannels(names: ChannelNames): Promise<void> {
  if (Platform.OS !== "android") {
    return;
  }
  await Notifications.setNotificationChannelAsync("critical", {
    name: names.critical,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: CRITICAL_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync("warning", {
    name: names.warning,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync("info", {
    name: names.info,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
}

function convertPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return "granted";
  }
  // Android 13 reports the status "denied" before its first prompt. It reports `granted` with that
  // status when notifications are blocked by other means, which no prompt can change.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

/** iOS settles the request only once it reaches APNs, which a site's firewall may block. */
function requestDeviceToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No push token after ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then(({ data }) => resolve(String(data)), reject);
  });
}

async function describeToken(pushToken: string): Promise<PushToken> {
  if (Platform.OS === "android") {
    return { pushToken, platform: "android" };
  }
  // App Store and TestFlight builds have no provisioning profile to read the environment from.
  const apnsEnvironment = (await getIosPushNotificationServiceEnvironmentAsync()) ?? "production";
  return { pushToken, platform: "ios", apnsEnvironment };
}

function subscribeToNotifications(listener: (payload: PushPayload) => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const payload = getPayload(notification);
    if (payload) {
      listener(payload);
    }
  });
  return () => subscription.remove();
}

function subscribeToTaps(listener: (payload: PushPayload) => void): Unsubscribe {
  let lastTapKey: string | null = null;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const payload = getPayload(notification);
    // The response of a local notification is left to the service that posted it.
    if (!payload) {
      return;
    }
    // Without this, a JavaScript reload would report the tap again.
    Notifications.clearLastNotificationResponse();
    // On Android the identifier is the tag, which later notifications reuse.
    const tapKey = `${notification.request.identifier}:${notification.date}`;
    if (tapKey !== lastTapKey) {
      lastTapKey = tapKey;
      listener(payload);
    }
  }

  // The launching tap arrives as an event, as the last response, or both (expo/expo#14078).
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

async function setBadgeCount(count: number): Promise<void> {
  // On Android, setBadgeCountAsync(0) removes every notification.
  if (Platform.OS === "ios") {
    await Notifications.setBadgeCountAsync(count);
  }
}

export function createExpoPushService(): PushService {
  let knownToken: string | null = null;
  setForegroundDisplayEnabled(true);

  return {
    configureChannels,
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    async getToken() {
      knownToken = await requestDeviceToken();
      return describeToken(knownToken);
    },
    onTokenChange(listener) {
      // getDevicePushTokenAsync emits this event too, so reporting every event would loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (knownToken !== null && knownToken !== data) {
          knownToken = String(data);
          listener();
        }
      });
      return () => subscription.remove();
    },
    onReceive: subscribeToNotifications,
    setForegroundDisplayEnabled,
    onTap: subscribeToTaps,
    setBadgeCount,
    async clearNotifications() {
      await Promise.all([Notifications.dismissAllNotificationsAsync(), setBadgeCount(0)]);
    },
  };
}
