import type { MessageFilter } from "@/services/api/messagesApi";
import type { Message } from "@/services/api/schema";

export const EMPTY_FILTER: MessageFilter = {
  severities: [],
  types: [],
  cameraIds: [],
  isUnreadOnly: false,
  isUnhandledOnly: false,
};

/** An empty selection allows every value. */
export function isAllowed<Value>(selection: readonly Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

export function matchesFilter(message: Message, filter: MessageFilter): boolean {
  return (
    isAllowed(filter.severities, message.severity) &&
    isAllowed(filter.types, message.type) &&
    isAllowed(filter.cameraIds, message.cameraId) &&
    (!filter.isUnreadOnly || !message.read) &&
    (!filter.isUnhandledOnly || (message.resolvable && message.resolution === null))
  );
}

/** Whether filter matches every unread message of its severities. */
export function coversWholeSeverities(filter: MessageFilter): boolean {
  return filter.types.length === 0 && filter.cameraIds.length === 0 && !filter.isUnhandledOnly;
}

export function isFilterEmpty(filter: MessageFilter): boolean {
  return coversWholeSeverities(filter) && filter.severities.length === 0 && !filter.isUnreadOnly;
}
