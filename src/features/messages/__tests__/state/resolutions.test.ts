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
