import { screen, userEvent } from "@testing-library/react-native";

import { createTestServices } from "@test/createTestServices";
import { pressButton } from "@test/pressButton";

import { renderSettings } from "./renderSettings";

async function renderNotificationSettings(services = createTestServices()) {
  await renderSettings({ services });
  await pressButton(/Notification settings/);
  return services;
}

it("has one enabled switch per event type by default", async () => {
  await renderNotificationSettings();

  expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(12);
});

it("saves a disabled event type", async () => {
  const services = await renderNotificationSettings();

  await userEvent.press(screen.getByRole("switch", { name: "Running" }));

  const disabledTypes = services.api.preferences.preferences.types.filter(
    ({ enabled }) => !enabled,
  );
  expect(disabledTypes).toEqual([{ type: "running", enabled: false }]);
});

it("reverts a switch that cannot be saved, with a message", async () => {
  const services = await renderNotificationSettings();
  services.backend.isServerReachable = false;

  await userEvent.press(screen.getByRole("switch", { name: "Running" }));

  expect(screen.getByRole("switch", { name: "Running" })).toBeChecked();
  expect(services.toast.showError).toHaveBeenCalledWith(
    "Couldn't save the change. Check your connection.",
  );
});

it("loads the switches on retry", async () => {
  const services = createTestServices();
  services.backend.failNextRequest("preferences.getPreferences");
  await renderNotificationSettings(services);

  await pressButton("Try again");

  expect(await screen.findByRole("switch", { name: "No helmet" })).toBeChecked();
});

it("offers to turn the master switch back on", async () => {
  const services = createTestServices();
  services.api.preferences.preferences.pushEnabled = false;
  await renderNotificationSettings(services);

  await pressButton("Turn on");

  expect(services.api.preferences.preferences.pushEnabled).toBe(true);
});

describe("Send a test notification", () => {
  it("confirms a delivery", async () => {
    const services = await renderNotificationSettings();

    await pressButton("Send a test notification");

    expect(services.toast.showSuccess).toHaveBeenCalledWith("Test notification sent.");
  });

  it("reports a refusal by the gateway", async () => {
    const services = await renderNotificationSettings();
    services.api.devices.testPushResult = { delivered: false, reason: "BadDeviceToken" };

    await pressButton("Send a test notification");

    expect(services.toast.showError).toHaveBeenCalledWith(
      expect.stringContaining("couldn't deliver"),
    );
  });

  it("asks for the permission when the phone would not show it", async () => {
    const services = createTestServices();
    services.push.state.permission = "denied";
    await renderNotificationSettings(services);

    await pressButton("Send a test notification");

    expect(services.toast.showInfo).toHaveBeenCalledWith(
      "Allow notifications on this phone first.",
    );
  });
});
