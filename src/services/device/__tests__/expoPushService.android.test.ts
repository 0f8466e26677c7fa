import { AndroidImportance } from "expo-notifications";

import { createExpoPushService } from "@/services/device/expoPushService";

import { nativeModules } from "./nativeNotificationModules";

jest.mock("expo", () => jest.requireActual("./nativeNotificationModules").createExpoMock());

it("creates one named channel per severity", async () => {
  await createExpoPushService().configureChannels({
    critical: "Alarme",
    warning: "Warnungen",
    info: "Informationen",
  });

  const { setNotificationChannelAsync } = nativeModules.ExpoNotificationChannelManager;
  expect(Object.fromEntries(setNotificationChannelAsync.mock.calls)).toMatchObject({
    critical: { name: "Alarme", importance: AndroidImportance.HIGH },
    warning: { name: "Warnungen", importance: AndroidImportance.HIGH },
    info: { name: "Informationen", sound: null },
  });
});

it("never sets the badge, because a count of 0 would remove every notification", async () => {
  await createExpoPushService().setBadgeCount(0);

  expect(nativeModules.ExpoBadgeModule.setBadgeCountAsync).not.toHaveBeenCalled();
});

it("describes the token without an APNs environment", async () => {
  nativeModules.ExpoPushTokenManager.getDevicePushTokenAsync.mockResolvedValue("token-1");

  expect(await createExpoPushService().getToken()).toEqual({
    pushToken: "token-1",
    platform: "android",
  });
});
