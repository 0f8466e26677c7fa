import { act, screen } from "@testing-library/react-native";

import { markMessageRead } from "@/features/messages/state";
import { buildMessage } from "@test/factories/messages";
import { renderSignedInApp } from "@test/renderApp";

import { waitForRowCount } from "./inboxQueries";

jest.useFakeTimers({ advanceTimers: true });

/** Builds a message whose title getter records each render of its row. */
function buildObservedMessage() {
  const getTitle = jest.fn(() => "Observed message");
  const message = Object.defineProperty(buildMessage(), "title", { get: getTitle });
  // JSON.stringify would otherwise read the title when the cache is persisted.
  return { message: Object.assign(message, { toJSON: () => ({}) }), getTitle };
}

async function renderObservedRow() {
  const { message, getTitle } = buildObservedMessage();
  const otherMessage = buildMessage();
  const app = await renderSignedInApp({ messages: [message, otherMessage] });
  await screen.findByText("Live · 2 unread");
  await screen.findByText("Observed message");
  getTitle.mockClear();
  return { ...app, otherMessage, getTitle };
}

it("keeps relative times current", async () => {
  await renderSignedInApp({ messages: [buildMessage()] });
  await screen.findByText("Just now");

  await act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText("1 min ago")).toBeVisible();
});

it("does not re-render a row when another message is read", async () => {
  const { store, otherMessage, getTitle } = await renderObservedRow();

  await act(() => store.dispatch(markMessageRead(otherMessage.id)));
  await screen.findByText("Live · 1 unread");

  expect(getTitle).not.toHaveBeenCalled();
});

it("does not re-render a row when a new message arrives", async () => {
  const { services, getTitle } = await renderObservedRow();

  await act(() => services.api.messages.addMessages([buildMessage()]));
  await waitForRowCount(3);

  expect(getTitle).not.toHaveBeenCalled();
});
