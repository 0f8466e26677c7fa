import {
  filterChanged,
  loadNextPage,
  selectConnectionStatus,
  syncInbox,
} from "@/features/messages/state";
import { POLL_INTERVAL_MS } from "@/features/messages/state/startMessages";
import { displaySettingsChanged } from "@/features/settings/state";
import { buildMessage, buildMessages } from "@test/factories/messages";
import { buildPushPayload } from "@test/factories/push";

import { flushAsyncWork, getIdsNewestFirst, startInbox } from "./startInbox";

jest.useFakeTimers();

async function startInboxWithoutSocket(messages = []) {
  const inbox = await startInbox({ messages });
  inbox.services.api.live.disconnect();
  await flushAsyncWork();
  return inbox;
}

it("lists and counts a new message without a request", async () => {
  const inbox = await startInbox();
  const message = buildMessage();
  inbox.backend.receivedOperations = [];

  inbox.server.addMessages([message]);
  await flushAsyncWork();

  expect(inbox.getListIds()).toEqual([message.id]);
  expect(inbox.getUnreadCount()).toBe(1);
  expect(inbox.backend.receivedOperations).toEqual([]);
});

it("does not list a new message that the filter excludes", async () => {
  const inbox = await startInbox();
  await inbox.dispatch(filterChanged({ severities: ["critical"] }));

  inbox.server.addMessages([buildMessage({ severity: "info" })]);
  await flushAsyncWork();

  expect(inbox.getListIds()).toEqual([]);
});

it("keeps a live change when an older response arrives after it", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  const releaseResponse = inbox.backend.holdNextResponse("messages.listMessages");
  await inbox.dispatch(syncInbox());
  inbox.server.updateMessage(message.id, { read: true });
  await flushAsyncWork();

  releaseResponse();
  await flushAsyncWork();

  expect(inbox.getMessage(message.id).read).toBe(true);
});

it.each(["messages.listMessages", "messages.getSummary"])(
  "keeps a message that arrives while the response of %s is in transit",
  async (operation) => {
    const inbox = await startInbox({ messages: [buildMessage()] });
    const releaseResponse = inbox.backend.holdNextResponse(operation);
    await inbox.dispatch(syncInbox());
    inbox.server.addMessages([buildMessage()]);
    await flushAsyncWork();

    releaseResponse();
    await flushAsyncWork();

    expect(inbox.getListIds()).toHaveLength(2);
    expect(inbox.getUnreadCount()).toBe(2);
  },
);

it("leaves no gap when more than a page arrived before a reconnection", async () => {
  const earlierMessages = buildMessages(10);
  const inbox = await startInboxWithoutSocket(earlierMessages);
  const missedMessages = buildMessages(70);
  inbox.server.addMessages(missedMessages);

  inbox.services.api.live.reconnect();
  await flushAsyncWork();
  await inbox.dispatch(loadNextPage());

  expect(inbox.getListIds()).toEqual(getIdsNewestFirst([...earlierMessages, ...missedMessages]));
});

it("closes the socket in the background", async () => {
  const inbox = await startInbox();

  await inbox.setActive(false);

  expect(inbox.services.api.live.isConnected()).toBe(false);
});

describe("without a socket", () => {
  it("refreshes on a return to the foreground", async () => {
    const inbox = await startInboxWithoutSocket();
    await inbox.setActive(false);
    inbox.server.addMessages([buildMessage()]);

    await inbox.setActive(true);

    expect(inbox.getListIds()).toHaveLength(1);
  });

  it("refreshes when a push arrives", async () => {
    const inbox = await startInboxWithoutSocket();
    const message = buildMessage();
    inbox.server.addMessages([message]);

    inbox.services.push.emitNotification(buildPushPayload({ messageId: message.id }));
    await flushAsyncWork();

    expect(inbox.getListIds()).toEqual([message.id]);
  });

  it("lists a new message after the poll interval", async () => {
    const inbox = await startInboxWithoutSocket();
    inbox.server.addMessages([buildMessage()]);

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(inbox.getListIds()).toHaveLength(1);
  });
});

it("reports an unreachable server when the socket drops and a request fails", async () => {
  const inbox = await startInbox();

  inbox.backend.isServerReachable = false;
  inbox.services.api.live.disconnect();
  await flushAsyncWork();

  expect(selectConnectionStatus(inbox.getState())).toBe("unreachable");
});

it("reloads the server's titles when the language changes", async () => {
  const message = buildMessage();
  const inbox = await startInboxWithoutSocket([message]);
  inbox.server.updateMessage(message.id, { title: "Person ohne Helm" });

  await inbox.dispatch(displaySettingsChanged({ locale: "de" }));

  expect(inbox.getMessage(message.id).title).toBe("Person ohne Helm");
});
