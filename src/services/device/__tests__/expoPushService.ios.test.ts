import { createExpoPushService } from "@/services/device/expoPushService";

import { nativeModules } from "./nativeNotificationModules";

jest.mock("expo", () => jest.requireActual("./nativeNotificationModules").createExpoMock());

it.each([
  ["development", "development"],
  ["production", "production"],
  [null, "production"],
] as const)(
  "describes the profile's APNs environment %s as %s",
  async (environment, apnsEnvironment) => {
    nativeModules.ExpoPushTokenManager.getDevicePushTokenAsync.mockResolvedValue("token-1");
    nativeModules.ExpoApplication.getPushNotificationServiceEnvironmentAsync.mockResolvedValue(
      environment,
    );

    expect(await createExpoPushService().getToken()).toEqual({
      pushToken: "token-1",
      platform: "ios",
      apnsEnvironment,
    });
  },
);

it("clears the badge with the notifications", async () => {
  await createExpoPushService().clearNotifications();

  expect(nativeModules.ExpoNotificationPresenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(nativeModules.ExpoBadgeModule.setBadgeCountAsync).toHaveBeenCalledWith(0);
});
