import { screen } from "@testing-library/react-native";

import { createTestServices } from "@test/createTestServices";
import { buildSnooze } from "@test/factories/push";
import { pressButton } from "@test/pressButton";

import { renderSettings } from "./renderSettings";

const END_BUTTON_NAME = "End the snooze of North fence";

async function renderNotificationSettings(snoozes = [buildSnooze({ cameraName: "North fence" })]) {
  const services = createTestServices();
  services.api.snoozes.snoozes = snoozes;
  await renderSettings({ services });
  await pressButton(/Notification settings/);
  return services;
}

it("shows the date of an end time that is not today", async () => {
  await renderNotificationSettings([
    buildSnooze({ endsAt: new Date(2099, 0, 6, 11, 30).toISOString() }),
  ]);

  await pressButton(/Snoozed cameras/);

  expect(screen.getByText("Until 6 Jan 2099, 11:30")).toBeOnTheScreen();
});

it("shows the empty state after the last snooze is ended", async () => {
  await renderNotificationSettings();
  await pressButton(/Snoozed cameras/);

  await pressButton(END_BUTTON_NAME);

  expect(await screen.findByText("No snoozed cameras")).toBeOnTheScreen();
});

it("keeps a snooze that could not be ended, with a message", async () => {
  const services = await renderNotificationSettings();
  await pressButton(/Snoozed cameras/);
  services.backend.failNextRequest("snoozes.endSnooze");

  await pressButton(END_BUTTON_NAME);

  expect(screen.getByRole("button", { name: END_BUTTON_NAME })).toBeOnTheScreen();
  expect(services.toast.showError).toHaveBeenCalledWith(
    expect.stringContaining("Couldn't end the snooze."),
  );
});

it("shows an error instead of the empty state when loading fails", async () => {
  const services = await renderNotificationSettings([]);
  services.backend.failNextRequest("snoozes.listSnoozes");

  await pressButton(/Snoozed cameras/);

  expect(await screen.findByText("Couldn't load your snoozed cameras")).toBeOnTheScreen();
});
