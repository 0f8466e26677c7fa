import {
  filterChanged,
  selectListEnd,
  selectListEntries,
  setScrollAnchor,
  syncInbox,
} from "@/features/messages/state";
import { buildMessage, buildMessages } from "@test/factories/messages";

import { flushAsyncWork, getIdsNewestFirst, startInbox, type TestInbox } from "./startInbox";

jest.useFakeTimers();

async function scrollToRow(inbox: TestInbox, rowIndex: number) {
  await inbox.dispatch(setScrollAnchor(selectListEntries(inbox.getState())[rowIndex]));
}

it("orders messages by time of occurrence, not of arrival", async () => {
  const recentMessage = buildMessage({ occurredAt: "2027-01-09T10:00:00+01:00" });
  const delayedMessage = buildMessage({ occurredAt: "2027-01-09T08:59:59.123456Z" });

  const inbox = await startInbox({ messages: [recentMessage, delayedMessage] });

  expect(inbox.getListIds()).toEqual([recentMessage.id, delayedMessage.id]);
});

it("orders simultaneous messages by their numeric id", async () => {
  const messages = [buildMessage({ id: "999" }), buildMessage({ id: "1000" })];

  const inbox = await startInbox({ messages });

  expect(inbox.getListIds()).toEqual(["1000", "999"]);
});

it("orders messages of the same millisecond by their microseconds, as the server does", async () => {
  const newerMessage = buildMessage({ occurredAt: "2027-01-09T09:00:00.123457Z" });
  const olderMessage = buildMessage({ occurredAt: "2027-01-09T09:00:00.123456Z" });

  const inbox = await startInbox({ messages: [newerMessage, olderMessage] });

  expect(inbox.getListIds()).toEqual([newerMessage.id, olderMessage.id]);
});

it("loads 50 more messages when the list is scrolled near its end", async () => {
  const messages = buildMessages(120);
  const inbox = await startInbox({ messages });

  await scrollToRow(inbox, 40);

  expect(inbox.getListIds()).toEqual(getIdsNewestFirst(messages).slice(0, 100));
});

it("keeps the loaded rows when the next page fails", async () => {
  const inbox = await startInbox({ messages: buildMessages(60) });
  inbox.backend.failNextRequest("messages.listMessages");

  await scrollToRow(inbox, 40);

  expect(inbox.getListIds()).toHaveLength(50);
  expect(selectListEnd(inbox.getState())).toBe("nextPageFailed");
});

it("ignores a slow response for an earlier filter", async () => {
  const infoMessages = buildMessages(60, { severity: "info" });
  const inbox = await startInbox({ messages: [...infoMessages, ...buildMessages(60)] });
  const releaseResponse = inbox.backend.holdNextResponse("messages.listMessages");
  await inbox.dispatch(filterChanged({ severities: ["critical"] }));
  await inbox.dispatch(filterChanged({ severities: ["info"] }));

  releaseResponse();
  await flushAsyncWork();

  expect(inbox.getListIds()).toEqual(getIdsNewestFirst(infoMessages).slice(0, 50));
});

it("requests the next page again when a refresh overtakes it", async () => {
  const inbox = await startInbox({ messages: buildMessages(60) });
  const releaseResponse = inbox.backend.holdNextResponse("messages.listMessages");
  await scrollToRow(inbox, 40);
  await inbox.dispatch(syncInbox());

  releaseResponse();
  await flushAsyncWork();

  expect(inbox.getListIds()).toHaveLength(60);
});

it("replaces a scrolled list only once it is reloaded down to its last visible row", async () => {
  const inbox = await startInbox({ messages: buildMessages(200) });
  await scrollToRow(inbox, 40);
  await scrollToRow(inbox, 70);
  const releaseFirstPage = inbox.backend.holdNextResponse("messages.listMessages");
  // The second page never arrives.
  inbox.backend.holdNextResponse("messages.listMessages");
  await inbox.dispatch(syncInbox());

  releaseFirstPage();
  await flushAsyncWork();

  expect(inbox.getListIds()).toHaveLength(100);
});

it("continues a list that was scrolled to its end while offline", async () => {
  const inbox = await startInbox({ messages: buildMessages(60) });
  await inbox.setOnline(false);
  await scrollToRow(inbox, 49);

  await inbox.setOnline(true);

  expect(inbox.getListIds()).toHaveLength(60);
});

it("removes the messages that the server has deleted", async () => {
  const [deletedMessage, keptMessage] = buildMessages(2);
  const inbox = await startInbox({ messages: [deletedMessage, keptMessage] });

  inbox.server.deleteMessages([deletedMessage.id]);
  await flushAsyncWork();

  expect(inbox.getListIds()).toEqual([keptMessage.id]);
});

it("keeps a message available to its detail screen after it has left the filter", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  await inbox.dispatch(filterChanged({ isUnreadOnly: true }));

  await inbox.setActive(false);
  inbox.server.updateMessage(message.id, { read: true });
  await inbox.setActive(true);

  expect(inbox.getListIds()).toEqual([]);
  expect(inbox.getMessage(message.id)).toBeDefined();
});

it("keeps the object of a message that a refresh returns unchanged", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });

  await inbox.setActive(false);
  inbox.server.updateMessage(message.id, {});
  await inbox.setActive(true);

  expect(inbox.getMessage(message.id)).toBe(message);
});
