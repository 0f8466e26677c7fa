import * as Notifications from "expo-notifications";

import { createExpoUploadNotifier } from "../expoUploadNotifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const NOTIFICATION = {
  id: "interrupted",
  title: "Title",
  body: "Body",
  channelName: "Uploads",
};

beforeEach(() => jest.clearAllMocks());

it("schedules under the notification's id, which replaces an earlier request", async () => {
  await createExpoUploadNotifier().scheduleNotification(NOTIFICATION, 180);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "upload-interrupted",
    content: { title: "Title", body: "Body" },
    trigger: { type: "timeInterval", seconds: 180, channelId: "uploads" },
  });
});

it("cancels a notification only after it has been scheduled", async () => {
  const notifier = createExpoUploadNotifier();

  await Promise.all([
    notifier.scheduleNotification(NOTIFICATION, 180),
    notifier.removeNotification(NOTIFICATION.id),
  ]);

  expect(library.cancelScheduledNotificationAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    library.scheduleNotificationAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  ["upload-interrupted", 1],
  ["critical-3", 0],
])("reports a launch from the notification %s %d times", (identifier, expectedCount) => {
  const response = {
    notification: { request: { identifier } },
  } as Notifications.NotificationResponse;
  library.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createExpoUploadNotifier().onTap(listener);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
