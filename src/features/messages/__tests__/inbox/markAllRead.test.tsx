import { act, screen, userEvent } from "@testing-library/react-native";

import { buildMessage, buildMessages } from "@test/factories/messages";
import { renderSignedInApp } from "@test/renderApp";

import { findButton, findChip } from "./inboxQueries";

async function confirmDialog() {
  await userEvent.press(await screen.findByTestId("confirm-mark-all-read"));
}

it("states how many unread messages match the filter", async () => {
  await renderSignedInApp({ messages: [...buildMessages(2), buildMessage({ severity: "info" })] });
  await userEvent.press(await findChip(/Critical/));

  await userEvent.press(await findButton("Mark all read"));

  expect(await screen.findByText("2 unread messages match the current filters.")).toBeVisible();
});

it("marks only the messages that match the filter", async () => {
  await renderSignedInApp({ messages: [...buildMessages(2), buildMessage({ severity: "info" })] });
  await userEvent.press(await findChip(/Critical/));

  await userEvent.press(await findButton("Mark all read"));
  await confirmDialog();

  expect(await screen.findByText("Live · 1 unread")).toBeVisible();
});

it("changes nothing when the dialog is cancelled", async () => {
  await renderSignedInApp({ messages: buildMessages(2) });

  await userEvent.press(await findButton("Mark all read"));
  await userEvent.press(await findButton("Cancel"));

  expect(screen.getByText("Live · 2 unread")).toBeVisible();
});

it("leaves a message unread that arrives behind the dialog", async () => {
  const { services } = await renderSignedInApp({ messages: buildMessages(2) });
  await userEvent.press(await findButton("Mark all read"));

  await act(() => services.api.messages.addMessages([buildMessage()]));
  await confirmDialog();

  expect(await screen.findByText("Live · 1 unread")).toBeVisible();
});

it("empties an Unread only list of several pages before the server answers", async () => {
  const { services } = await renderSignedInApp({ messages: buildMessages(120) });
  services.backend.failNextRequest("messages.markAllRead");
  await userEvent.press(await findChip("Unread only"));

  await userEvent.press(await findButton("Mark all read"));
  await confirmDialog();

  expect(await screen.findByText("No messages match these filters")).toBeVisible();
});

it("says so when no unread message matches the filter", async () => {
  const { services } = await renderSignedInApp({ messages: [buildMessage()] });
  await userEvent.press(await findChip(/Info/));

  await userEvent.press(await findButton("Mark all read"));

  expect(services.toast.showInfo).toHaveBeenCalledWith("No unread messages match these filters.");
});

it("is disabled when every message is read", async () => {
  await renderSignedInApp({ messages: [buildMessage({ read: true })] });
  await screen.findByText("Live · all read");

  expect(screen.getByRole("button", { name: "Mark all read" })).toBeDisabled();
});
