import { ApiError } from "@/services/api/ApiError";
import type { MessagesApi } from "@/services/api/messagesApi";
import type { Message, ServerFrame } from "@/services/api/schema";
import type { Unsubscribe } from "@/services/Unsubscribe";

import type { FakeBackend } from "./fakeBackend";
import { filterMessages, getPage, summarizeMessages } from "./fakeMessageQuery";

/** The control methods act as an event source, a colleague or another device, and publish frames. */
export interface FakeMessagesApi extends MessagesApi {
  addMessages(messages: Message[]): void;
  updateMessage(messageId: string, changes: Partial<Message>): Message;
  deleteMessages(messageIds: string[]): void;
  getStoredMessages(): Message[];
  onFrame(listener: (frame: ServerFrame) => void): Unsubscribe;
}

export function createFakeMessagesApi(backend: FakeBackend): FakeMessagesApi {
  const messagesById = new Map<string, Message>();
  const frameListeners = new Set<(frame: ServerFrame) => void>();
  const getStoredMessages = (): Message[] => [...messagesById.values()];

  function publishFrame(frame: ServerFrame): void {
    frameListeners.forEach((listener) => listener(frame));
  }

  function getStoredMessage(messageId: string): Message {
    const message = messagesById.get(messageId);
    if (!message) {
      throw new ApiError({ kind: "response", status: 404, code: "not_found" });
    }
    return message;
  }

  function updateMessage(messageId: string, changes: Partial<Message>): Message {
    const message = { ...getStoredMessage(messageId), ...changes };
    messagesById.set(messageId, message);
    publishFrame({ type: "message.updated", message });
    return message;
  }

  function setRead(messageId: string, read: boolean): void {
    if (getStoredMessage(messageId).read !== read) {
      updateMessage(messageId, { read, readAt: read ? new Date().toISOString() : null });
    }
  }

  return {
    getStoredMessages,
    updateMessage,
    addMessages(messages) {
      for (const message of messages) {
        messagesById.set(message.id, message);
        publishFrame({ type: "message.created", message });
      }
    },
    deleteMessages(messageIds) {
      messageIds.forEach((messageId) => messagesById.delete(messageId));
      publishFrame({ type: "messages.changed" });
    },
    onFrame(listener) {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },

    listMessages: (request) =>
      backend.handleRequest("messages.listMessages", () => getPage(getStoredMessages(), request)),
    getMessage: (messageId) =>
      backend.handleRequest("messages.getMessage", () => getStoredMessage(messageId)),
    getSummary: (filter) =>
      backend.handleRequest("messages.getSummary", () =>
        summarizeMessages(filterMessages(getStoredMessages(), filter)),
      ),
    markRead: (messageId) =>
      backend.handleRequest("messages.markRead", () => setRead(messageId, true)),
    markUnread: (messageId) =>
      backend.handleRequest("messages.markUnread", () => setRead(messageId, false)),
    markAllRead: (filter, maxMessageId) =>
      backend.handleRequest("messages.markAllRead", () => {
        const readAt = new Date().toISOString();
        filterMessages(getStoredMessages(), filter)
          .filter((message) => !message.read && Number(message.id) <= Number(maxMessageId))
          .forEach((message) => messagesById.set(message.id, { ...message, read: true, readAt }));
        publishFrame({ type: "messages.changed" });
      }),
    createResolution: (messageId, { outcome, note }) =>
      backend.handleRequest("messages.createResolution", () => {
        const message = getStoredMessage(messageId);
        const userName = backend.user?.name ?? null;
        if (message.resolution && message.resolution.userName !== userName) {
          throw new ApiError({ kind: "response", status: 409, code: "already_handled" });
        }
        const resolution = {
          outcome,
          note: note || null,
          userName,
          createdAt: new Date().toISOString(),
        };
        return message.resolution ? message : updateMessage(messageId, { resolution });
      }),
    deleteResolution: (messageId) =>
      backend.handleRequest("messages.deleteResolution", () => {
        updateMessage(messageId, { resolution: null });
      }),
  };
}
