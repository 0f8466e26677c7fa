import { weakMapMemoize } from "@reduxjs/toolkit";

import type { Message } from "@/services/api/schema";
import type { PersistedSlice } from "@/store/types";

import { EMPTY_CACHE, type MessageCache, storeFetchedMessage } from "./cache/messageCache";
import { getRecord } from "./cache/messageTable";
import type { PendingChangesState } from "./changes/pendingChangesSlice";

const MAX_STORED_MESSAGE_COUNT = 500;
// AsyncStorage on Android cannot read a value larger than SQLite's 2 MB cursor window.
export const MAX_STORED_JSON_LENGTH = 1_500_000;

type StoredCache = Omit<MessageCache, "table" | "index" | "revision"> & { messages: Message[] };

const getJsonLength = weakMapMemoize((message: Message) => JSON.stringify(message).length);

function listNewestMessages({ index, table }: MessageCache): Message[] {
  const messages: Message[] = [];
  let jsonLength = 0;
  for (const entry of index.slice(0, MAX_STORED_MESSAGE_COUNT)) {
    const message = getRecord(table, entry.id)?.message;
    if (!message || jsonLength + getJsonLength(message) > MAX_STORED_JSON_LENGTH) {
      break;
    }
    jsonLength += getJsonLength(message);
    messages.push(message);
  }
  return messages;
}

export const messageCachePersistence: PersistedSlice<MessageCache, StoredCache> = {
  version: 1,
  toStored: (cache) => ({
    ownerId: cache.ownerId,
    unreadCounts: cache.unreadCounts,
    lastCountedId: cache.lastCountedId,
    greatestId: cache.greatestId,
    lastUpdatedAt: cache.lastUpdatedAt,
    messages: listNewestMessages(cache),
  }),
  fromStored: ({ messages, ...fields }) =>
    messages.reduce((cache, message) => storeFetchedMessage(cache, message, cache.revision), {
      ...EMPTY_CACHE,
      ...fields,
    }),
};

export const pendingChangesPersistence: PersistedSlice<
  PendingChangesState,
  Omit<PendingChangesState, "isSending">
> = {
  version: 1,
  toStored: ({ ownerId, queue }) => ({ ownerId, queue }),
  fromStored: (stored) => ({ ...stored, isSending: false }),
};
