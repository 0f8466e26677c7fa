import { weakMapMemoize } from "@reduxjs/toolkit";

import type { MessageFilter } from "@/services/api/messagesApi";
import type { Message, Resolution } from "@/services/api/schema";

import { getRecord, listRecords, type MessageTable } from "../cache/messageTable";
import { matchesFilter } from "../messageFilter";
import { isIdGreater } from "../messageIds";

/** A change that the user made and that the server has not confirmed. */
export type PendingChange =
  | { kind: "read"; messageId: string }
  | { kind: "unread"; messageId: string }
  | { kind: "readAll"; filter: MessageFilter; maxMessageId: string }
  | { kind: "resolve"; messageId: string; resolution: Resolution }
  | { kind: "reopen"; messageId: string; removedResolution: Resolution };

/** Ignores createdAt, which is the phone's time until the server has confirmed the resolution. */
export function isSameResolution(resolution: Resolution, otherResolution: Resolution): boolean {
  return (
    resolution.userName === otherResolution.userName &&
    resolution.outcome === otherResolution.outcome &&
    resolution.note === otherResolution.note
  );
}

function isTargetOfChange(message: Message, change: PendingChange): boolean {
  if (change.kind === "readAll") {
    return !isIdGreater(message.id, change.maxMessageId) && matchesFilter(message, change.filter);
  }
  return message.id === change.messageId;
}

export function listTargetMessages(table: MessageTable, change: PendingChange): Message[] {
  const records =
    change.kind === "readAll" ? listRecords(table) : [getRecord(table, change.messageId)];
  return records
    .flatMap((record) => record?.message ?? [])
    .filter((message) => isTargetOfChange(message, change));
}

// Memoized, so that a row receives the same object until its own message changes.
const getChangedMessage = weakMapMemoize((message: Message, change: PendingChange): Message => {
  switch (change.kind) {
    case "read":
    case "readAll":
      return message.read ? message : { ...message, read: true };
    case "unread":
      return message.read ? { ...message, read: false, readAt: null } : message;
    case "resolve":
      // The server keeps the first resolution.
      return message.resolution ? message : { ...message, resolution: change.resolution };
    case "reopen":
      return message.resolution && isSameResolution(message.resolution, change.removedResolution)
        ? { ...message, resolution: null }
        : message;
  }
});

/** Returns message as the server will store it after change, or message itself when unaffected. */
export function applyChange(message: Message, change: PendingChange): Message {
  return isTargetOfChange(message, change) ? getChangedMessage(message, change) : message;
}

export function applyChanges(message: Message, changes: readonly PendingChange[]): Message {
  return changes.reduce(applyChange, message);
}
