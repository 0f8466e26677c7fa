import { createAction } from "@reduxjs/toolkit";

import type { MessageFilter } from "@/services/api/messagesApi";
import type { Message } from "@/services/api/schema";

import type { IndexEntry } from "./cache/messageIndex";
import type { PendingChange } from "./changes/pendingChange";

/** The position up to which the server's list has been loaded. */
export interface PageBoundary {
  lastEntry: IndexEntry;
  nextCursor: string;
}

/** Every message that matched filter between two positions of the server's list. */
export interface MessageRange {
  filter: MessageFilter;
  messages: Message[];
  /** The range starts after this boundary; null at the start of the list. */
  start: PageBoundary | null;
  /** Null at the end of the list. */
  end: PageBoundary | null;
  /** The cache revision when the request started. */
  requestRevision: number;
}

// The actions that more than one slice handles.

export const refreshSucceeded = createAction<
  MessageRange & { refreshId: number; loadedAt: string }
>("messages/refreshSucceeded");

export const nextPageLoaded = createAction<MessageRange>("messages/nextPageLoaded");

/** The server accepted the first change of the queue. */
export const changeConfirmed = createAction<{ change: PendingChange; requestRevision: number }>(
  "messages/changeConfirmed",
);
