import { expireSession, signIn, signOut } from "@/features/auth/state";
import { filterChanged, markMessageRead, selectPendingChanges } from "@/features/messages/state";
import { MAX_STORED_JSON_LENGTH } from "@/features/messages/state/messagePersistence";
import { buildMessage, buildMessages } from "@test/factories/messages";
import { buildUser } from "@test/factories/users";
import { TEST_PASSWORD } from "@test/startTestStore";

import { flushAsyncWork, getIdsNewestFirst, startInbox } from "./startInbox";

jest.useFakeTimers();

async function restartOffline(messages) {
  const inbox = await startInbox();
  inbox.server.addMessages(messages);
  await flushAsyncWork();
  await inbox.setOnline(false);
  await inbox.restartApp();
  return inbox;
}

async function expireWithPendingChange() {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  inbox.backend.failNextRequest("messages.markRead");
  await inbox.dispatch(markMessageRead(message.id));
  await inbox.dispatch(expireSession());
  return inbox;
}

it("lists the cached messages at launch before any response", async () => {
  const messages = buildMessages(3);
  const inbox = await startInbox({ messages });
  inbox.services.api.live.disconnect();
  inbox.backend.holdNextResponse("messages.listMessages");

  await inbox.restartApp();

  expect(inbox.getListIds()).toEqual(getIdsNewestFirst(messages));
});

it("filters the cached messages while offline", async () => {
  const dockMessage = buildMessage({ cameraId: "2" });
  const inbox = await restartOffline([dockMessage, buildMessage({ cameraId: "1" })]);

  await inbox.dispatch(filterChanged({ cameraIds: ["2"] }));

  expect(inbox.getListIds()).toEqual([dockMessage.id]);
});

it("stores the newest 500 messages", async () => {
  const messages = buildMessages(510);

  const inbox = await restartOffline(messages);

  expect(inbox.getListIds()).toEqual(getIdsNewestFirst(messages).slice(0, 500));
});

it("stores fewer messages when they exceed the size limit", async () => {
  const messages = buildMessages(3, { body: "x".repeat(MAX_STORED_JSON_LENGTH * 0.4) });

  const inbox = await restartOffline(messages);

  expect(inbox.getListIds()).toHaveLength(2);
});

it("ends the offline list where messages are missing", async () => {
  const inbox = await startInbox({ messages: buildMessages(10) });
  const missedMessages = buildMessages(70);
  await inbox.setActive(false);
  inbox.server.addMessages(missedMessages);
  await inbox.setActive(true);

  await inbox.setOnline(false);

  expect(inbox.getListIds()).toEqual(getIdsNewestFirst(missedMessages).slice(0, 50));
});

it.each([
  ["sign-out", signOut],
  ["session expiry", expireSession],
])("deletes stored messages and images on %s", async (_description, endSession) => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });

  await inbox.dispatch(endSession());

  expect([...inbox.services.storage.items.values()].join()).not.toContain(message.title);
  expect(inbox.services.imageCache.clear).toHaveBeenCalled();
});

it("sends a change from before the session expired when the same user signs in", async () => {
  const inbox = await expireWithPendingChange();

  await inbox.dispatch(signIn({ email: inbox.user.email, password: TEST_PASSWORD }));

  expect(inbox.server.getStoredMessages()[0].read).toBe(true);
});

it("discards a change from before the session expired when another user signs in", async () => {
  const inbox = await expireWithPendingChange();
  const user = buildUser({ id: "user-2", email: "manager@example.com" });
  inbox.services.api.auth.addAccount({ user, password: TEST_PASSWORD });

  await inbox.dispatch(signIn({ email: user.email, password: TEST_PASSWORD }));

  expect(selectPendingChanges(inbox.getState())).toEqual([]);
  expect(inbox.server.getStoredMessages()[0].read).toBe(false);
});
