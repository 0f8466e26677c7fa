import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { selectIsWifiOnly } from "@/features/settings/state";
import { createTestServices } from "@test/createTestServices";
import { pressButton } from "@test/pressButton";

import { renderSettings } from "./renderSettings";

function renderWithDeniedPermission() {
  const services = createTestServices();
  services.push.state.permission = "denied";
  return renderSettings({ services });
}

it("translates the screen as soon as a language is chosen", async () => {
  await renderSettings();
  await pressButton(/Language/);

  await userEvent.press(screen.getByRole("radio", { name: "Magyar" }));

  expect(await screen.findByRole("heading", { name: "Beállítások" })).toBeOnTheScreen();
});

it("saves the chosen appearance in the account", async () => {
  const { services } = await renderSettings();
  await pressButton(/Appearance/);

  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(services.backend.user?.theme).toBe("dark");
});

it("restricts uploads to Wi-Fi", async () => {
  const { store } = await renderSettings();

  await userEvent.press(screen.getByRole("switch", { name: "Wi-Fi only uploads" }));

  expect(selectIsWifiOnly(store.getState())).toBe(true);
});

it("saves the master push switch", async () => {
  const { services } = await renderSettings();

  await userEvent.press(screen.getByRole("switch", { name: "Push notifications" }));

  expect(services.api.preferences.preferences.pushEnabled).toBe(false);
});

it("offers a retry in place of a push switch that could not be loaded", async () => {
  const services = createTestServices();
  services.backend.failNextRequest("preferences.getPreferences");
  await renderSettings({ services });

  await pressButton(/Tap to try again/);

  expect(await screen.findByRole("switch", { name: "Push notifications" })).toBeChecked();
});

it("opens the system settings from the permission banner", async () => {
  const { services } = await renderWithDeniedPermission();

  await pressButton("Open settings");

  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

it("removes the permission banner on return from the system settings", async () => {
  const { services } = await renderWithDeniedPermission();
  await screen.findByText("Allow them on this phone.");
  await act(() => services.appLifecycle.setActive(false));
  services.push.state.permission = "granted";

  await act(() => services.appLifecycle.setActive(true));

  await waitFor(() => expect(screen.queryByText("Allow them on this phone.")).toBeNull());
});
