import { createExpoPushService, TOKEN_TIMEOUT_MS } from "@/services/device/expoPushService";
import { buildPushPayload } from "@test/factories/push";

import { nativeModules } from "./nativeNotificationModules";

jest.mock("expo", () => jest.requireActual("./nativeNotificationModules").createExpoMock());

const TAP_EVENT = "onDidReceiveNotificationResponse";
const { ExpoNotificationsEmitter: emitter, ExpoPushTokenManager: tokenManager } = nativeModules;

function buildNotification(data: object | null = buildPushPayload(), date = 1) {
  return { date, request: { identifier: "critical-1", content: { data } } };
}

function subscribeToTaps() {
  const listener = jest.fn();
  createExpoPushService().onTap(listener);
  return listener;
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe("taps", () => {
  it("reports and clears the tap that launched the app", () => {
    emitter.getLastNotificationResponse.mockReturnValueOnce({ notification: buildNotification() });

    expect(subscribeToTaps()).toHaveBeenCalledWith(buildPushPayload());
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it("reports the launching tap once when it also arrives as an event", async () => {
    emitter.getLastNotificationResponse.mockReturnValueOnce({ notification: buildNotification() });
    const listener = subscribeToTaps();

    await emitter.emit(TAP_EVENT, { notification: buildNotification() });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("reports a later notification that reuses the tag", async () => {
    const listener = subscribeToTaps();

    await emitter.emit(TAP_EVENT, { notification: buildNotification(buildPushPayload(), 1) });
    await emitter.emit(TAP_EVENT, { notification: buildNotification(buildPushPayload(), 2) });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it.each([null, {}])("ignores a local notification with the data %j", async (data) => {
    const listener = subscribeToTaps();

    await emitter.emit(TAP_EVENT, { notification: buildNotification(data) });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe("token", () => {
  async function requestTokenAndSubscribe() {
    tokenManager.getDevicePushTokenAsync.mockImplementation(async () => {
      await tokenManager.emit("onDevicePushToken", { devicePushToken: "token-1" });
      return "token-1";
    });
    const service = createExpoPushService();
    const listener = jest.fn();
    service.onTokenChange(listener);
    await service.getToken();
    return { service, listener };
  }

  it("does not report the events of its own requests as changes", async () => {
    const { service, listener } = await requestTokenAndSubscribe();

    await service.getToken();

    expect(listener).not.toHaveBeenCalled();
  });

  it("reports a rotation", async () => {
    const { listener } = await requestTokenAndSubscribe();

    await tokenManager.emit("onDevicePushToken", { devicePushToken: "token-2" });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("rejects when the system does not respond in time", async () => {
    jest.useFakeTimers();
    tokenManager.getDevicePushTokenAsync.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 2 * TOKEN_TIMEOUT_MS, "late-token")),
    );

    const result = createExpoPushService()
      .getToken()
      .catch((error: unknown) => error);
    await jest.runAllTimersAsync();

    expect(await result).toEqual(new Error("No push token after 30000 ms"));
  });
});

it.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("converts the permission %j to %s", async (nativePermission, expected) => {
  nativeModules.ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValue(
    nativePermission,
  );

  expect(await createExpoPushService().getPermission()).toBe(expected);
});

it.each([
  ["critical", true],
  ["warning", true],
  ["info", false],
] as const)(
  "shows a foreground %s notification, with sound: %s",
  async (severity, shouldPlaySound) => {
    const handler = nativeModules.ExpoNotificationsHandlerModule;
    const notification = buildNotification(buildPushPayload({ severity }));
    createExpoPushService();

    await handler.emit("onHandleNotification", { id: "1", notification });

    expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
      "1",
      expect.objectContaining({ shouldShowBanner: true, shouldPlaySound }),
    );
  },
);

it("hides a foreground notification while the display is disabled", async () => {
  const handler = nativeModules.ExpoNotificationsHandlerModule;
  createExpoPushService().setForegroundDisplayEnabled(false);

  await handler.emit("onHandleNotification", { id: "1", notification: buildNotification() });

  expect(handler.handleNotificationAsync).toHaveBeenCalledWith("1", {
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});
