import { act, fireEvent, screen } from "@testing-library/react-native";

import { expireSession } from "@/features/auth/state";
import { pressButton } from "@test/pressButton";

import { renderSettings } from "./renderSettings";

async function renderAccountAndEnterName(name = "Night Operator") {
  const app = await renderSettings();
  await pressButton(/Account: Day Operator/);
  await fireEvent.changeText(screen.getByLabelText("Name"), name);
  return app;
}

it("shows a saved name in Settings", async () => {
  await renderAccountAndEnterName(" Night Operator ");

  await pressButton("Save name");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /Account: Night Operator,/ })).toBeOnTheScreen();
});

it("does not save an empty name", async () => {
  const { services } = await renderAccountAndEnterName("");

  await pressButton("Save name");

  expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
  expect(services.backend.user?.name).toBe("Day Operator");
});

it("keeps the typed name when saving fails", async () => {
  const { services } = await renderAccountAndEnterName();
  services.backend.failNextRequest("account.update");

  await pressButton("Save name");

  expect(services.toast.showError).toHaveBeenCalled();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Night Operator");
});

it("asks before it discards an unsaved name", async () => {
  await renderAccountAndEnterName();

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: /Account: Day Operator/ })).toBeOnTheScreen();
});

it("returns to Sign in on expiry despite an unsaved name", async () => {
  const { store } = await renderAccountAndEnterName();

  await act(() => store.dispatch(expireSession()));

  expect(await screen.findByText("Your session has expired")).toBeOnTheScreen();
});
