import { readFileSync } from "node:fs";

import { createExpoPushService } from "@/services/device/expoPushService";

import { nativeModules } from "./nativeNotificationModules";

jest.mock("expo", () => jest.requireActual("./nativeNotificationModules").createExpoMock());

// The server's tests assert that the gateways receive exactly these bodies.
const contract = JSON.parse(
  readFileSync("server/watchpost/push/tests/payload_contract.json", "utf8"),
);

// The content that expo-notifications' native code derives from each gateway's message.
describe.each([
  ["APNs", { data: contract.apns.body }],
  ["FCM", { dataString: contract.fcm.message.data.body }],
])("the server's %s message", (_gatewayName, content) => {
  const notification = { date: 1, request: { identifier: "1", content } };
  const emitter = nativeModules.ExpoNotificationsEmitter;

  it("is received as its payload", async () => {
    const listener = jest.fn();
    createExpoPushService().onReceive(listener);

    await emitter.emit("onDidReceiveNotification", notification);

    expect(listener.mock.calls).toEqual([[contract.payload]]);
  });

  it("is tapped as its payload", async () => {
    const listener = jest.fn();
    createExpoPushService().onTap(listener);

    await emitter.emit("onDidReceiveNotificationResponse", { notification });

    expect(listener.mock.calls).toEqual([[contract.payload]]);
  });
});
