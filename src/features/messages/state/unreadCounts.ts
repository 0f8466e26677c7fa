import type { Message, Severity } from "@/services/api/schema";

import { getRecord, listRecords, type MessageTable } from "./cache/messageTable";
import { applyChanges, type PendingChange } from "./changes/pendingChange";
import { coversWholeSeverities, isAllowed } from "./messageFilter";

export type UnreadCounts = Record<Severity, number>;

export const SEVERITIES: readonly Severity[] = ["critical", "warning", "info"];

function listAffectedMessages(table: MessageTable, changes: readonly PendingChange[]): Message[] {
  const messageIds = new Set<string>();
  for (const change of changes) {
    if (change.kind === "readAll") {
      return listRecords(table).map((record) => record.message);
    }
    messageIds.add(change.messageId);
  }
  return [...messageIds].flatMap((messageId) => getRecord(table, messageId)?.message ?? []);
}

function clearsSeverity(change: PendingChange, severity: Severity): boolean {
  return (
    change.kind === "readAll" &&
    coversWholeSeverities(change.filter) &&
    isAllowed(change.filter.severities, severity)
  );
}

export function countUnread(messages: Message[], severity: Severity): number {
  return messages.filter((message) => message.severity === severity && !message.read).length;
}

export function mapSeverities(getCount: (severity: Severity) => number): UnreadCounts {
  return { critical: getCount("critical"), warning: getCount("warning"), info: getCount("info") };
}

/**
 * Returns the unread counts after changes. serverCounts includes messages that are not in table;
 * those count as read only when a "readAll" covers their whole severity.
 */
export function applyChangesToCounts(
  serverCounts: UnreadCounts,
  table: MessageTable,
  changes: readonly PendingChange[],
): UnreadCounts {
  const messagesBefore = listAffectedMessages(table, changes);
  const messagesAfter = messagesBefore.map((message) => applyChanges(message, changes));

  return mapSeverities((severity) => {
    const isCleared = changes.some((change) => clearsSeverity(change, severity));
    const otherCount = isCleared
      ? 0
      : serverCounts[severity] - countUnread(messagesBefore, severity);
    return Math.max(otherCount, 0) + countUnread(messagesAfter, severity);
  });
}
