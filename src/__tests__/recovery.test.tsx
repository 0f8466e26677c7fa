import { act, screen, userEvent } from "@testing-library/react-native";

import { buildMessage } from "@test/factories/messages";
import { buildPushPayload } from "@test/factories/push";
import { renderSignedInApp } from "@test/renderApp";

/** Opens a message that Message detail cannot render, because its body is not a string. */
async function causeRenderError() {
  jest.spyOn(console, "error").mockImplementation();
  const message = buildMessage({ body: {} });
  const app = await renderSignedInApp({ messages: [message] });
  await act(() => app.services.push.emitTap(buildPushPayload({ messageId: message.id })));
  await screen.findByText("Something went wrong");
  return app;
}

it("reports a render error", async () => {
  const { services } = await causeRenderError();

  expect(services.crashReporter.recordedErrors).toHaveLength(1);
});

it("returns from the recovery screen to the Inbox", async () => {
  await causeRenderError();

  await userEvent.press(screen.getByRole("button", { name: "Back to Watchpost" }));

  expect(await screen.findByRole("heading", { name: "Inbox" })).toBeVisible();
});
