import { filterChanged, reopenMessage, resolveMessage } from "@/features/messages/state";
import { buildMessage, buildResolution } from "@test/factories/messages";

import { startInbox } from "./startInbox";

jest.useFakeTimers();

it("shows an offline resolution under the user's name", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });
  await inbox.setOnline(false);

  await inbox.dispatch(resolveMessage({ messageId: message.id, outcome: "resolved" }));

  expect(inbox.getMessage(message.id).resolution.userName).toBe(inbox.user.name);
});

it("sends the outcome and the trimmed note", async () => {
  const message = buildMessage();
  const inbox = await startInbox({ messages: [message] });

  await inbox.dispatch(
    resolveMessage({ messageId: message.id, outcome: "false_alarm", note: " A cone. " }),
  );

  expect(inbox.server.getStoredMessages()[0].resolution).toMatchObject({
    outcome: "false_alarm",
    note: "A cone.",
  });
});

it("names the colleague whose resolution came first", async () => {
  const message = buildMessage({ title: "Raised hand" });
  const resolution = buildResolution({ userName: "Night Operator" });
  const inbox = await startInbox({ messages: [message] });
  await inbox.setOnline(false);
  await inbox.dispatch(resolveMessage({ messageId: message.id, outcome: "false_alarm" }));
  inbox.server.updateMessage(message.id, { resolution });

  await inbox.setOnline(true);

  expect(inbox.getMessage(message.id).resolution).toEqual(resolution);
  expect(inbox.services.toast.showInfo).toHaveBeenCalledWith(
    "Night Operator has already handled “Raised hand”.",
  );
});

it("lists a reopened message as not handled, but never a report", async () => {
  const handledMessage = buildMessage({ resolution: buildResolution() });
  const report = buildMessage({ type: "report_ready", resolvable: false });
  const inbox = await startInbox({ messages: [handledMessage, report] });
  await inbox.dispatch(filterChanged({ isUnhandledOnly: true }));

  await inbox.dispatch(reopenMessage(handledMessage.id));

  expect(inbox.getListIds()).toEqual([handledMessage.id]);
});

describe("an offline reopen", () => {
  const NEWER_RESOLUTION = buildResolution({ userName: "Safety Manager" });

  async function reopenBeforeNewerResolution() {
    const message = buildMessage({ title: "Raised hand", resolution: buildResolution() });
    const inbox = await startInbox({ messages: [message] });
    await inbox.setOnline(false);
    await inbox.dispatch(reopenMessage(message.id));
    inbox.server.updateMessage(message.id, { resolution: NEWER_RESOLUTION });
    return inbox;
  }

  async function resolveAndReopen() {
    const message = buildMessage();
    const inbox = await startInbox({ messages: [message] });
    await inbox.setOnline(false);
    await inbox.dispatch(resolveMessage({ messageId: message.id, outcome: "resolved" }));
    await inbox.dispatch(reopenMessage(message.id));
    return { inbox, message };
  }

  it("keeps a colleague's newer resolution", async () => {
    const inbox = await reopenBeforeNewerResolution();

    await inbox.setOnline(true);

    expect(inbox.server.getStoredMessages()[0].resolution).toEqual(NEWER_RESOLUTION);
  });

  it("names the colleague whose resolution it keeps", async () => {
    const inbox = await reopenBeforeNewerResolution();

    await inbox.setOnline(true);

    expect(inbox.services.toast.showInfo).toHaveBeenCalledWith(
      "Safety Manager has already handled “Raised hand”.",
    );
  });

  it("removes the user's own offline resolution", async () => {
    const { inbox } = await resolveAndReopen();

    await inbox.setOnline(true);

    expect(inbox.server.getStoredMessages()[0].resolution).toBeNull();
  });

  it("keeps the resolution that preceded the user's own offline one", async () => {
    const { inbox, message } = await resolveAndReopen();
    inbox.server.updateMessage(message.id, { resolution: NEWER_RESOLUTION });

    await inbox.setOnline(true);

    expect(inbox.server.getStoredMessages()[0].resolution).toEqual(NEWER_RESOLUTION);
  });
});
