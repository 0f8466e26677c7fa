import type { Message } from "@/services/api/schema";

import { applyChange, listTargetMessages, type PendingChange } from "../changes/pendingChange";
import { getGreaterId, isIdGreater } from "../messageIds";
import type { UnreadCounts } from "../unreadCounts";
import { createIndexEntry, insertEntry, type MessageIndex, removeEntries } from "./messageIndex";
import {
  createMessageTable,
  deleteRecord,
  getRecord,
  type MessageRecord,
  type MessageTable,
  setRecord,
} from "./messageTable";

/** The server's state as far as this phone knows it. */
export interface MessageCache {
  ownerId: string | null;
  table: MessageTable;
  /** The messages that lists show. table may hold others, for an open detail screen. */
  index: MessageIndex;
  /**
   * A logical clock, incremented by each live frame and confirmed change. A response never
   * overwrites a record that was written after its request started.
   */
  revision: number;
  /** Includes the messages that are not cached. */
  unreadCounts: UnreadCounts;
  /** The greatest id that the last summary counted. */
  lastCountedId: string | null;
  /** The greatest id of any message that has been cached. */
  greatestId: string | null;
  lastUpdatedAt: string | null;
}

export const EMPTY_CACHE: MessageCache = {
  ownerId: null,
  table: createMessageTable(),
  index: [],
  revision: 0,
  unreadCounts: { critical: 0, warning: 0, info: 0 },
  lastCountedId: null,
  greatestId: null,
  lastUpdatedAt: null,
};

export function isUpdatedSince(cache: MessageCache, messageId: string, revision: number): boolean {
  return (getRecord(cache.table, messageId)?.revision ?? 0) > revision;
}

function storeRecord(cache: MessageCache, record: MessageRecord): MessageCache {
  return {
    ...cache,
    table: setRecord(cache.table, record),
    index: insertEntry(cache.index, createIndexEntry(record.message)),
    greatestId: getGreaterId(cache.greatestId, record.message.id),
  };
}

/** Returns 0 for an older message that is not cached; the next summary accounts for it. */
function getUnreadDelta(cache: MessageCache, message: Message): number {
  const cachedMessage = getRecord(cache.table, message.id)?.message;
  if (cachedMessage) {
    return Number(cachedMessage.read) - Number(message.read);
  }
  return !message.read && isIdGreater(message.id, cache.lastCountedId) ? 1 : 0;
}

/** Stores the message of a live frame or a confirmed change, and adjusts the unread counts. */
export function storeUpdatedMessage(cache: MessageCache, message: Message): MessageCache {
  const revision = cache.revision + 1;
  const unreadCount = cache.unreadCounts[message.severity] + getUnreadDelta(cache, message);
  return {
    ...storeRecord(cache, { message, revision }),
    revision,
    unreadCounts: { ...cache.unreadCounts, [message.severity]: Math.max(unreadCount, 0) },
  };
}

/** Stores the message of a response whose request started at requestRevision. */
export function storeFetchedMessage(
  cache: MessageCache,
  message: Message,
  requestRevision: number,
): MessageCache {
  if (isUpdatedSince(cache, message.id, requestRevision)) {
    return cache;
  }
  const record = getRecord(cache.table, message.id);
  // An unchanged message keeps its object, so that a refresh does not re-render its row.
  if (record && JSON.stringify(record.message) === JSON.stringify(message)) {
    return storeRecord(cache, record);
  }
  return storeRecord(cache, { message, revision: record?.revision ?? 0 });
}

export function storeConfirmedChange(
  cache: MessageCache,
  change: PendingChange,
  requestRevision: number,
): MessageCache {
  return listTargetMessages(cache.table, change)
    .filter((message) => !isUpdatedSince(cache, message.id, requestRevision))
    .map((message) => applyChange(message, change))
    .reduce(storeUpdatedMessage, cache);
}

export function deleteMessage(cache: MessageCache, messageId: string): MessageCache {
  return {
    ...cache,
    table: deleteRecord(cache.table, messageId),
    index: removeEntries(cache.index, [messageId]),
  };
}
