import {
  EMPTY_FILTER,
  filterChanged,
  getReadAllScope,
  loadNextPage,
  markAllMessagesRead,
  markMessageRead,
  markMessageUnread,
  selectUnreadCounts,
} from "@/features/messages/state";
import { POLL_INTERVAL_MS } from "@/features/messages/state/startMessages";
import { createTestServices } from "@test/createTestServices";
import { buildMessage, buildMessages } from "@test/factories/messages";

import { flushAsyncWork, startInbox } from "./startInbox";

jest.useFakeTimers();

it("counts the unread messages beyond the loaded page", async () => {
  const messages = [...buildMessages(60, { severity: "info" }), ...buildMessages(2)];

  const inbox = await startInbox({ messages });

  expect(selectUnreadCounts(inbox.getState())).toEqual({ critical: 2, warning: 0, info: 60 });
});

it("subtracts a change once when its frame arrives before its confirmation", async () => {
  const messages = buildMessages(3);
  const inbox = await startInbox({ messages });
  inbox.backend.holdNextResponse("messages.markRead");

  await inbox.dispatch(markMessageRead(messages[0].id));

  expect(inbox.getUnreadCount()).toBe(2);
});

it("counts only a later unread change after an offline read-all", async () => {
  const messages = buildMessages(60);
  const newestId = messages.at(-1).id;
  const inbox = await startInbox({ messages });
  await inbox.setOnline(false);

  await inbox.dispatch(markAllMessagesRead(EMPTY_FILTER, newestId));
  await inbox.dispatch(markMessageUnread(newestId));

  expect(inbox.getUnreadCount()).toBe(1);
});

it("applies another device's read-all to cached messages beyond the first page", async () => {
  const messages = buildMessages(60);
  const inbox = await startInbox({ messages });
  await inbox.dispatch(loadNextPage());

  await inbox.server.markAllRead(EMPTY_FILTER, messages.at(-1).id);
  await flushAsyncWork();

  expect(inbox.getMessage(messages[0].id).read).toBe(true);
});

it("requests the counts again after a failure", async () => {
  const services = createTestServices();
  services.backend.failNextRequest("messages.getSummary");
  services.backend.failNextRequest("messages.getSummary");
  const inbox = await startInbox({ services, messages: buildMessages(2) });

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(inbox.getUnreadCount()).toBe(2);
});

it("sets the app icon's badge to the unread count", async () => {
  const messages = buildMessages(3);
  const inbox = await startInbox({ messages });

  await inbox.dispatch(markMessageRead(messages[0].id));

  expect(inbox.services.push.state.badgeCount).toBe(2);
});

describe("getReadAllScope", () => {
  it("counts the matches that are not loaded", async () => {
    const messages = [...buildMessages(60, { type: "running" }), buildMessage()];
    const inbox = await startInbox({ messages });
    await inbox.dispatch(filterChanged({ types: ["running"] }));

    const scope = await inbox.startThunk(getReadAllScope());

    expect(scope).toMatchObject({ unreadCount: 60, maxMessageId: messages.at(-1).id });
  });

  it("excludes a message that a summary has counted but the list has not loaded", async () => {
    const [openedMessage, listedMessage, unlistedMessage] = buildMessages(3);
    const inbox = await startInbox({ messages: [openedMessage, listedMessage] });
    inbox.services.api.live.disconnect();
    await flushAsyncWork();
    inbox.server.addMessages([unlistedMessage]);
    await inbox.dispatch(markMessageRead(openedMessage.id));

    const scope = await inbox.startThunk(getReadAllScope());

    expect(scope.maxMessageId).toBe(listedMessage.id);
  });

  it("includes a delayed message that is sorted below the loaded pages", async () => {
    const recentMessages = buildMessages(60);
    const delayedMessage = buildMessage({ occurredAt: "2020-01-01T00:00:00Z" });
    const inbox = await startInbox({ messages: [...recentMessages, delayedMessage] });

    const scope = await inbox.startThunk(getReadAllScope());

    expect(scope.maxMessageId).toBe(delayedMessage.id);
  });

  it("has no count for a type filter while offline", async () => {
    const inbox = await startInbox({ messages: buildMessages(60, { type: "running" }) });
    await inbox.setOnline(false);
    await inbox.dispatch(filterChanged({ types: ["running"] }));

    const scope = await inbox.startThunk(getReadAllScope());

    expect(scope.unreadCount).toBeNull();
  });
});
