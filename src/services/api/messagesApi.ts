import type { ApiClient } from "./apiClient";
import type {
  EventType,
  Message,
  MessagePage,
  MessageSummary,
  ReadAllRequest,
  ResolutionRequest,
  Severity,
} from "./schema";

/** An empty list or a false flag places no restriction. */
export interface MessageFilter {
  severities: Severity[];
  types: EventType[];
  cameraIds: string[];
  isUnreadOnly: boolean;
  isUnhandledOnly: boolean;
}

export interface MessagePageRequest {
  filter: MessageFilter;
  /** The previous page's `nextCursor`; null for the first page. */
  cursor: string | null;
  limit: number;
}

export interface MessagesApi {
  listMessages(request: MessagePageRequest): Promise<MessagePage>;
  getMessage(messageId: string): Promise<Message>;
  getSummary(filter: MessageFilter): Promise<MessageSummary>;
  markRead(messageId: string): Promise<void>;
  markUnread(messageId: string): Promise<void>;
  /** Marks the messages read that match `filter` and whose id is at most `maxMessageId`. */
  markAllRead(filter: MessageFilter, maxMessageId: string): Promise<void>;
  /** Rejects with the code `already_handled` when another user's resolution exists. */
  createResolution(messageId: string, request: ResolutionRequest): Promise<Message>;
  deleteResolution(messageId: string): Promise<void>;
}

function serializeFilter(filter: MessageFilter): Omit<ReadAllRequest, "maxMessageId"> {
  return {
    severity: filter.severities,
    type: filter.types,
    camera: filter.cameraIds,
    unread: filter.isUnreadOnly || undefined,
    unhandled: filter.isUnhandledOnly || undefined,
  };
}

/** Escapes messageId, which can come from a deep link. */
function getMessagePath(messageId: string): string {
  return `/messages/${encodeURIComponent(messageId)}`;
}

export function createMessagesApi({ http }: ApiClient): MessagesApi {
  return {
    async listMessages({ filter, cursor, limit }) {
      const params = { ...serializeFilter(filter), cursor, limit };
      return (await http.get<MessagePage>("/messages", { params })).data;
    },
    async getMessage(messageId) {
      return (await http.get<Message>(getMessagePath(messageId))).data;
    },
    async getSummary(filter) {
      const params = serializeFilter(filter);
      return (await http.get<MessageSummary>("/messages/summary", { params })).data;
    },
    async markRead(messageId) {
      await http.post(`${getMessagePath(messageId)}/read`);
    },
    async markUnread(messageId) {
      await http.post(`${getMessagePath(messageId)}/unread`);
    },
    async markAllRead(filter, maxMessageId) {
      const request: ReadAllRequest = { ...serializeFilter(filter), maxMessageId };
      await http.post("/messages/read-all", request);
    },
    async createResolution(messageId, request) {
      return (await http.post<Message>(`${getMessagePath(messageId)}/resolution`, request)).data;
    },
    async deleteResolution(messageId) {
      await http.delete(`${getMessagePath(messageId)}/resolution`);
    },
  };
}
