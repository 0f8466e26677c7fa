import { screen, userEvent } from "@testing-library/react-native";

import type { Message } from "@/services/api/schema";
import { buildMessage } from "@test/factories/messages";
import { renderSignedInApp } from "@test/renderApp";

/** Renders the app with one message and opens it from the Inbox. */
export async function openMessageDetail(overrides: Partial<Message> = {}) {
  const message = buildMessage(overrides);
  const app = await renderSignedInApp({ messages: [message] });
  await userEvent.press(await screen.findByTestId("message-row"));
  await screen.findByRole("button", { name: "Mark unread" });
  return { ...app, message };
}
