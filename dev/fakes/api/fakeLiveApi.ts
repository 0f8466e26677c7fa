import type { LiveApi, LiveListener } from "@/services/api/liveApi";
import type { ServerFrame } from "@/services/api/schema";

import type { FakeBackend } from "./fakeBackend";
import type { FakeMessagesApi } from "./fakeMessagesApi";

export interface FakeLiveApi extends LiveApi {
  isConnected(): boolean;
  /** Drops the connection and refuses new ones until `reconnect`. HTTP requests still succeed. */
  disconnect(): void;
  /** Stands in for the next attempt of the real client's backoff. */
  reconnect(): void;
}

export function createFakeLiveApi(backend: FakeBackend, messagesApi: FakeMessagesApi): FakeLiveApi {
  const subscribers = new Set<LiveListener>();
  const connectedSubscribers = new Set<LiveListener>();
  let isRefusing = false;

  /** Delivers frame asynchronously, as a socket does. */
  function sendFrame(subscriber: LiveListener, frame: ServerFrame): void {
    void Promise.resolve().then(() => {
      if (connectedSubscribers.has(subscriber)) {
        subscriber.onFrame(frame);
      }
    });
  }

  function connect(subscriber: LiveListener): void {
    if (!isRefusing && backend.canConnect()) {
      connectedSubscribers.add(subscriber);
      sendFrame(subscriber, { type: "ready" });
    }
  }

  messagesApi.onFrame((frame) => {
    if (backend.canConnect()) {
      connectedSubscribers.forEach((subscriber) => sendFrame(subscriber, frame));
    }
  });

  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      connect(subscriber);
      return () => {
        subscribers.delete(subscriber);
        connectedSubscribers.delete(subscriber);
      };
    },
    isConnected: () => connectedSubscribers.size > 0,
    disconnect() {
      isRefusing = true;
      connectedSubscribers.clear();
      subscribers.forEach((subscriber) => subscriber.onDisconnect());
    },
    reconnect() {
      isRefusing = false;
      subscribers.forEach(connect);
    },
  };
}
