import type { MessageFilter, MessagePageRequest } from "@/services/api/messagesApi";
import type { Message, MessagePage, MessageSummary, Severity } from "@/services/api/schema";

// These rules share no code with the app's, so that tests can detect a difference between them.

export function filterMessages(messages: Message[], filter: MessageFilter): Message[] {
  const { severities, types, cameraIds, isUnreadOnly, isUnhandledOnly } = filter;
  return messages
    .filter((message) => severities.length === 0 || severities.includes(message.severity))
    .filter((message) => types.length === 0 || types.includes(message.type))
    .filter((message) => cameraIds.length === 0 || cameraIds.some((id) => id === message.cameraId))
    .filter((message) => !isUnreadOnly || !message.read)
    .filter((message) => !isUnhandledOnly || (message.resolvable && !message.resolution));
}

type SortKey = Pick<Message, "id" | "occurredAt">;

function compareNewestFirst(key: SortKey, otherKey: SortKey): number {
  const timeDifference = Date.parse(otherKey.occurredAt) - Date.parse(key.occurredAt);
  return timeDifference || Number(otherKey.id) - Number(key.id);
}

export function getPage(
  messages: Message[],
  { filter, cursor, limit }: MessagePageRequest,
): MessagePage {
  const remainingMessages = filterMessages(messages, filter)
    .filter((message) => !cursor || compareNewestFirst(JSON.parse(cursor) as SortKey, message) < 0)
    .sort(compareNewestFirst);
  const results = remainingMessages.slice(0, limit);
  const hasNextPage = remainingMessages.length > limit;
  return {
    results,
    nextCursor: hasNextPage ? JSON.stringify(results.at(-1), ["id", "occurredAt"]) : null,
  };
}

export function summarizeMessages(messages: Message[]): MessageSummary {
  const unreadMessages = messages.filter((message) => !message.read);
  const countUnread = (severity: Severity): number =>
    unreadMessages.filter((message) => message.severity === severity).length;
  const ids = messages.map((message) => Number(message.id));
  return {
    unreadCount: unreadMessages.length,
    unreadBySeverity: {
      critical: countUnread("critical"),
      warning: countUnread("warning"),
      info: countUnread("info"),
    },
    latestMessageId: ids.length > 0 ? String(Math.max(...ids)) : null,
  };
}
