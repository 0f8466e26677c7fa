import fc from "fast-check";

import {
  filterChanged,
  getReadAllScope,
  loadNextPage,
  markAllMessagesRead,
  markMessageRead,
  markMessageUnread,
  selectFilter,
  selectListEnd,
  selectPendingChanges,
} from "@/features/messages/state";
import { POLL_INTERVAL_MS } from "@/features/messages/state/startMessages";
import { filterMessages } from "@dev/fakes/api/fakeMessageQuery";
import { buildMessages } from "@test/factories/messages";

import { flushAsyncWork, startInbox, type TestInbox } from "./startInbox";

jest.useFakeTimers();

interface Scenario {
  inbox: TestInbox;
  /** The model: the messages that the user's commands, applied in order, leave read. */
  expectedReadIds: Set<string>;
  /** The functions that release the held responses. */
  releases: (() => void)[];
}

const SEVERITIES = ["critical", "warning", "info"];

const operationArbitrary = fc.constantFrom(
  "messages.listMessages",
  "messages.getSummary",
  "messages.markRead",
  "messages.markUnread",
  "messages.markAllRead",
);

const commandArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ name: fc.constant("setRead"), rowIndex: fc.nat(3), read: fc.boolean() }),
  },
  fc.record({ name: fc.constant("markAllRead") }),
  fc.record({
    name: fc.constant("setFilter"),
    severities: fc.subarray(SEVERITIES),
    isUnreadOnly: fc.boolean(),
  }),
  fc.record({
    name: fc.constant("addMessages"),
    severity: fc.constantFrom(...SEVERITIES),
    messageCount: fc.constantFrom(1, 2, 55),
  }),
  fc.record({ name: fc.constant("setOnline"), isOnline: fc.boolean() }),
  fc.record({ name: fc.constant("setSocketOpen"), isOpen: fc.boolean() }),
  fc.record({ name: fc.constant("restartApp") }),
  fc.record({ name: fc.constant("loseResponse"), operation: operationArbitrary }),
  fc.record({ name: fc.constant("holdResponse"), operation: operationArbitrary }),
  fc.record({ name: fc.constant("releaseResponses") }),
);

const COMMANDS = {
  async setRead({ inbox, expectedReadIds }: Scenario, { rowIndex, read }) {
    const messageId = inbox.getListIds()[rowIndex];
    if (messageId && read) {
      expectedReadIds.add(messageId);
      await inbox.dispatch(markMessageRead(messageId));
    } else if (messageId) {
      expectedReadIds.delete(messageId);
      await inbox.dispatch(markMessageUnread(messageId));
    }
  },
  async markAllRead({ inbox, expectedReadIds }: Scenario) {
    const scope = await Promise.race([inbox.startThunk(getReadAllScope()), flushAsyncWork()]);
    if (scope) {
      filterMessages(inbox.server.getStoredMessages(), { ...scope.filter, isUnreadOnly: false })
        .filter((message) => Number(message.id) <= Number(scope.maxMessageId))
        .forEach((message) => expectedReadIds.add(message.id));
      await inbox.dispatch(markAllMessagesRead(scope.filter, scope.maxMessageId));
    }
  },
  setFilter: ({ inbox }: Scenario, { severities, isUnreadOnly }) =>
    inbox.dispatch(filterChanged({ severities, isUnreadOnly })),
  addMessages: ({ inbox }: Scenario, { messageCount, severity }) =>
    inbox.server.addMessages(buildMessages(messageCount, { severity })),
  setOnline: ({ inbox }: Scenario, { isOnline }) => inbox.setOnline(isOnline),
  setSocketOpen: ({ inbox }: Scenario, { isOpen }) =>
    isOpen ? inbox.services.api.live.reconnect() : inbox.services.api.live.disconnect(),
  async restartApp(scenario: Scenario) {
    // Unlike a terminated process, a terminated store would resume on a response released later.
    COMMANDS.releaseResponses(scenario);
    await scenario.inbox.restartApp();
  },
  loseResponse: ({ inbox }: Scenario, { operation }) => inbox.backend.loseNextResponse(operation),
  holdResponse: ({ inbox, releases }: Scenario, { operation }) =>
    releases.push(inbox.backend.holdNextResponse(operation)),
  releaseResponses: ({ releases }: Scenario) => releases.forEach((release) => release()),
};

/** Lets the app retry until it has used up the lost responses, each of which can cost one poll. */
async function loadCompleteList(inbox: TestInbox, lostResponseCount: number) {
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS * (lostResponseCount + 1));
  while (selectListEnd(inbox.getState()).startsWith("nextPage")) {
    await inbox.startThunk(loadNextPage());
  }
}

it("leaves the app and the server in the state that the user's changes describe", async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 25, size: "max" });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const inbox = await startInbox({ messages: buildMessages(3) });
    const scenario: Scenario = { inbox, expectedReadIds: new Set(), releases: [] };
    for (const command of commands) {
      await COMMANDS[command.name](scenario, command);
      await flushAsyncWork();
    }

    COMMANDS.releaseResponses(scenario);
    await inbox.setOnline(true);
    await loadCompleteList(inbox, commands.filter(({ name }) => name === "loseResponse").length);

    const serverMessages = inbox.server.getStoredMessages();
    const readMessages = serverMessages.filter(({ read }) => read);
    const expectedRows = filterMessages(serverMessages, selectFilter(inbox.getState())).reverse();
    expect(new Set(readMessages.map(({ id }) => id))).toEqual(scenario.expectedReadIds);
    expect(inbox.getListIds().map(inbox.getMessage)).toMatchObject(
      expectedRows.map(({ id, read }) => ({ id, read })),
    );
    expect(inbox.getUnreadCount()).toBe(serverMessages.length - readMessages.length);
    expect(selectPendingChanges(inbox.getState())).toEqual([]);
    inbox.terminateApp();
  });

  await fc.assert(property, { seed: 4, numRuns: 100 });
});
