import {
  EMPTY_FILTER,
  markAllMessagesRead,
  markMessageRead,
  markMessageUnread,
  selectPendingChanges,
  sendPendingChanges,
  syncInbox,
} from "@/features/messages/state";
import { POLL_INTERVAL_MS } from "@/features/messages/state/startMessages";
import { ApiError } from "@/services/api/ApiError";
import { buildMessage, buildMessages } from "@test/factories/messages";

import { flushAsyncWork, startInbox } from "./startInbox";

jest.useFakeTimers();

it("replays offline changes in order after a restart", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  await inbox.setOnline(false);
  await inbox.dispatch(markAllMessagesRead(EMPTY_FILTER, message.id));
  await inbox.dispatch(markMessageUnread(message.id));
  await inbox.dispatch(markMessageRead(message.id));

  await inbox.restartApp();
  await inbox.setOnline(true);

  expect(
    inbox.backend.receivedOperations.filter((name) => name.startsWith("messages.mark")),
  ).toEqual(["messages.markAllRead", "messages.markUnread", "messages.markRead"]);
});

it("leaves a message unread that arrived after an offline read-all", async () => {
  const [earlierMessage, laterMessage] = buildMessages(2);
  const inbox = await startInbox({ messages: [earlierMessage] });
  await inbox.setOnline(false);
  await inbox.dispatch(markAllMessagesRead(EMPTY_FILTER, earlierMessage.id));
  inbox.server.addMessages([laterMessage]);

  await inbox.setOnline(true);

  expect(inbox.server.getStoredMessages().map((message) => message.read)).toEqual([true, false]);
});

it("shows a new message as unread while a read-all is unsent", async () => {
  const [earlierMessage, laterMessage] = buildMessages(2);
  const inbox = await startInbox({ messages: [earlierMessage] });
  inbox.backend.failNextRequest("messages.markAllRead");
  await inbox.dispatch(markAllMessagesRead(EMPTY_FILTER, earlierMessage.id));

  inbox.server.addMessages([laterMessage]);
  await flushAsyncWork();

  expect(inbox.getMessage(laterMessage.id).read).toBe(false);
});

it("keeps an unsent change when the list is refreshed", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  inbox.backend.failNextRequest("messages.markRead");
  inbox.backend.failNextRequest("messages.markRead");
  await inbox.dispatch(markMessageRead(message.id));

  await inbox.dispatch(syncInbox());

  expect(inbox.getMessage(message.id).read).toBe(true);
});

it("keeps a confirmed change when an older response arrives after it", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  const releaseResponse = inbox.backend.holdNextResponse("messages.listMessages");
  inbox.services.api.live.disconnect();
  await inbox.dispatch(markMessageRead(message.id));

  releaseResponse();
  await flushAsyncWork();

  expect(inbox.getMessage(message.id).read).toBe(true);
});

it("keeps another device's later change when the confirmation arrives after it", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  const releaseResponse = inbox.backend.holdNextResponse("messages.markRead");
  await inbox.dispatch(markMessageRead(message.id));
  inbox.server.updateMessage(message.id, { read: false });
  await flushAsyncWork();

  releaseResponse();
  await flushAsyncWork();

  expect(inbox.getMessage(message.id).read).toBe(false);
});

it.each([
  ["a timeout", new ApiError({ kind: "timeout" })],
  ["a server error", new ApiError({ kind: "response", status: 503 })],
  ["a proxy's 404 page", new ApiError({ kind: "response", status: 404 })],
])("sends a change again after %s", async (_description, error) => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  inbox.backend.failNextRequest("messages.markRead", error);
  await inbox.dispatch(markMessageRead(message.id));

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(inbox.server.getStoredMessages()[0].read).toBe(true);
});

it("undoes and reports a change that the server rejects", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  const error = new ApiError({ kind: "response", status: 400, code: "invalid" });
  inbox.backend.failNextRequest("messages.markRead", error);

  await inbox.dispatch(markMessageRead(message.id));

  expect(inbox.getMessage(message.id).read).toBe(false);
  expect(inbox.services.toast.showError).toHaveBeenCalledTimes(1);
});

it("continues with the queue after a change to a deleted message", async () => {
  const [deletedMessage, keptMessage] = buildMessages(2);
  const inbox = await startInbox({ messages: [deletedMessage, keptMessage] });
  await inbox.setOnline(false);
  await inbox.dispatch(markMessageRead(deletedMessage.id));
  await inbox.dispatch(markMessageRead(keptMessage.id));
  inbox.server.deleteMessages([deletedMessage.id]);

  await inbox.setOnline(true);

  expect(selectPendingChanges(inbox.getState())).toEqual([]);
  expect(inbox.server.getStoredMessages()[0].read).toBe(true);
});

describe("sendPendingChanges", () => {
  it("resolves with the number of changes that could not be sent", async () => {
    const message = buildMessage();
    const inbox = await startInbox({ messages: [message] });
    await inbox.setOnline(false);
    await inbox.dispatch(markMessageRead(message.id));

    await expect(inbox.startThunk(sendPendingChanges())).resolves.toBe(1);
  });

  it("waits for a change that is already in transit", async () => {
    const message = buildMessage();
    const inbox = await startInbox({ messages: [message] });
    const releaseResponse = inbox.backend.holdNextResponse("messages.markRead");
    await inbox.dispatch(markMessageRead(message.id));

    const unsentCount = inbox.startThunk(sendPendingChanges());
    releaseResponse();

    await expect(unsentCount).resolves.toBe(0);
  });
});
