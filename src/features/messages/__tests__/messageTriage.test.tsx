import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildResolution } from "@test/factories/messages";
import { pressButton } from "@test/pressButton";

import { openMessageDetail } from "./openMessageDetail";

async function openResolutionSheet() {
  const app = await openMessageDetail();
  await pressButton("Mark handled");
  return app;
}

it("sends the chosen outcome and the note", async () => {
  const { services } = await openResolutionSheet();

  await userEvent.press(screen.getByRole("radio", { name: "False alarm" }));
  await userEvent.paste(screen.getByLabelText("Note (optional)"), "A shadow.");
  await userEvent.press(screen.getAllByRole("button", { name: "Mark handled" }).at(-1));

  await waitFor(() =>
    expect(services.api.messages.getStoredMessages()[0].resolution).toMatchObject({
      outcome: "false_alarm",
      note: "A shadow.",
    }),
  );
});

it("closes the sheet on Android Back", async () => {
  await openResolutionSheet();
  const [modal] = screen.container.queryAll(({ type }) => type === "Modal");

  await fireEvent(modal, "requestClose");

  expect(screen.queryByLabelText("Note (optional)")).toBeNull();
});

it("keeps the note when the sheet is closed and opened again", async () => {
  await openResolutionSheet();
  await userEvent.paste(screen.getByLabelText("Note (optional)"), "A shadow.");

  await fireEvent.press(screen.getByTestId("overlay-backdrop"));
  await pressButton("Mark handled");

  expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("A shadow.");
});

it("shows a resolution whose author deleted the account without a name", async () => {
  await openMessageDetail({ resolution: buildResolution({ userName: null }) });

  expect(screen.getByText("Handled")).toBeVisible();
});

it("offers Mark handled again after Reopen", async () => {
  await openMessageDetail({ resolution: buildResolution() });

  await pressButton("Reopen");

  expect(screen.getByRole("button", { name: "Mark handled" })).toBeVisible();
});

it("does not offer Mark handled for a report", async () => {
  await openMessageDetail({ type: "report_ready", resolvable: false });

  expect(screen.queryByRole("button", { name: "Mark handled" })).toBeNull();
});

it("ends a snooze from the sheet", async () => {
  const { services } = await openMessageDetail();
  await pressButton(/^Snooze/);
  await pressButton(/2 hours/);
  await pressButton(/^Snooze/);

  await pressButton("End snooze");

  expect(services.api.snoozes.snoozes).toEqual([]);
});

it("keeps the sheet open with an error when the snooze is not saved", async () => {
  const { services } = await openMessageDetail();
  services.backend.failNextRequest("snoozes.snoozeCamera");
  await pressButton(/^Snooze/);

  await pressButton(/2 hours/);

  expect(await screen.findByText("Couldn't save the snooze")).toBeVisible();
});

it("does not blame the connection when the server fails to save a snooze", async () => {
  const { services } = await openMessageDetail();
  services.backend.failNextRequest("snoozes.snoozeCamera");

  await pressButton(/^Snooze/);
  await pressButton(/2 hours/);

  expect(await screen.findByText("Try again in a moment.")).toBeVisible();
});
