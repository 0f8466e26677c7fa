import { act, screen, userEvent } from "@testing-library/react-native";

import { expireSession, signIn } from "@/features/auth/state";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { buildMessage } from "@test/factories/messages";
import { buildPushPayload } from "@test/factories/push";
import { pressButton } from "@test/pressButton";
import { renderSignedInApp } from "@test/renderApp";
import { TEST_PASSWORD } from "@test/startTestStore";

async function tapNotification(services: TestServices, messageId: string) {
  await act(() => services.push.emitTap(buildPushPayload({ messageId })));
}

it("opens the message of the notification that launched the app", async () => {
  const message = buildMessage();
  const services = createTestServices();
  services.push.emitTap(buildPushPayload({ messageId: message.id }));

  await renderSignedInApp({ services, messages: [message] });

  expect(await screen.findByText(message.body)).toBeVisible();
});

it("puts the Inbox beneath the message, whichever tab was open", async () => {
  const message = buildMessage();
  const { services } = await renderSignedInApp({ messages: [message] });
  await userEvent.press(screen.getByRole("tab", { name: "Settings" }));
  await tapNotification(services, message.id);

  await pressButton("Back");

  expect(screen.getByRole("tab", { name: /Inbox/ })).toBeSelected();
});

it("hides an open dialog, which would cover the message", async () => {
  const message = buildMessage();
  const { services } = await renderSignedInApp({ messages: [message] });
  await userEvent.press(screen.getByRole("tab", { name: "Settings" }));
  await pressButton("Sign out");

  await tapNotification(services, message.id);

  expect(screen.queryByText("Sign out?", { includeHiddenElements: true })).toBeNull();
});

it("opens a message that was tapped while signed out after sign-in", async () => {
  const message = buildMessage();
  const { store, services, user } = await renderSignedInApp({ messages: [message] });
  await act(() => store.dispatch(expireSession()));
  await tapNotification(services, message.id);

  await act(() => store.dispatch(signIn({ email: user.email, password: TEST_PASSWORD })));

  expect(await screen.findByText(message.body)).toBeVisible();
});

it("opens the message again when its tap revealed an expired session", async () => {
  const message = buildMessage();
  const { store, services, user } = await renderSignedInApp({ messages: [message] });
  await tapNotification(services, message.id);
  await act(() => store.dispatch(expireSession()));

  await act(() => store.dispatch(signIn({ email: user.email, password: TEST_PASSWORD })));

  expect(await screen.findByText(message.body)).toBeVisible();
});

it("explains that a deleted message is not available", async () => {
  const { services } = await renderSignedInApp();

  await tapNotification(services, "999999");

  expect(await screen.findByText("This message isn't available")).toBeVisible();
});

it("does not send a crash report for a deleted message", async () => {
  const { services } = await renderSignedInApp();

  await tapNotification(services, "999999");
  await screen.findByText("This message isn't available");

  expect(services.crashReporter.recordedErrors).toEqual([]);
});

it("requests the message again after a server error", async () => {
  const { services } = await renderSignedInApp();
  services.backend.failNextRequest("messages.getMessage");
  await tapNotification(services, "999999");

  await pressButton("Try again");

  expect(await screen.findByText("This message isn't available")).toBeVisible();
});

it("says that an uncached message opens when the phone is online again", async () => {
  const { services } = await renderSignedInApp();
  services.network.setNetworkType("none");

  await tapNotification(services, "999999");

  expect(await screen.findByText(/opens as soon as you're back online/)).toBeVisible();
});
