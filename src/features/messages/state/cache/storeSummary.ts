import type { Message, MessageSummary, Severity } from "@/services/api/schema";

import { EMPTY_FILTER } from "../messageFilter";
import { isIdGreater } from "../messageIds";
import { countUnread, mapSeverities, SEVERITIES } from "../unreadCounts";
import { type MessageCache, storeConfirmedChange } from "./messageCache";
import { listRecords } from "./messageTable";

/** Returns the messages that arrived while the summary was in transit and that it does not count. */
function listUncountedMessages(
  cache: MessageCache,
  summary: MessageSummary,
  requestRevision: number,
): Message[] {
  if (cache.revision === requestRevision) {
    return [];
  }
  return listRecords(cache.table)
    .filter((record) => record.revision > requestRevision)
    .map((record) => record.message)
    .filter((message) => isIdGreater(message.id, summary.latestMessageId));
}

/**
 * Marks the cached messages of a severity read when its count has dropped to 0. After a "Mark all
 * read" on another device, this updates the cached messages beyond the pages that are reloaded.
 */
function markClearedSeveritiesRead(
  cache: MessageCache,
  { unreadBySeverity, latestMessageId: maxMessageId }: MessageSummary,
  requestRevision: number,
): MessageCache {
  const isCleared = (severity: Severity): boolean =>
    cache.unreadCounts[severity] > 0 && unreadBySeverity[severity] === 0;
  const severities = SEVERITIES.filter(isCleared);
  if (severities.length === 0 || maxMessageId === null) {
    return cache;
  }
  const filter = { ...EMPTY_FILTER, severities, isUnreadOnly: true };
  return storeConfirmedChange(cache, { kind: "readAll", filter, maxMessageId }, requestRevision);
}

export function storeSummary(
  cache: MessageCache,
  summary: MessageSummary,
  requestRevision: number,
): MessageCache {
  const uncountedMessages = listUncountedMessages(cache, summary, requestRevision);
  return {
    ...markClearedSeveritiesRead(cache, summary, requestRevision),
    unreadCounts: mapSeverities(
      (severity) => summary.unreadBySeverity[severity] + countUnread(uncountedMessages, severity),
    ),
    lastCountedId: summary.latestMessageId,
  };
}
