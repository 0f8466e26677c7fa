import type { Unsubscribe } from "@/services/Unsubscribe";

import type { ApiClient } from "./apiClient";
import { ApiError } from "./ApiError";
import { type CreateWebSocket, startLiveSocket } from "./liveSocket";
import type { ServerFrame } from "./schema";

const UNAUTHORIZED_CLOSE_CODE = 4401;
export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 15_000;

export interface LiveListener {
  /** Every connection starts with a `ready` frame. Frames sent between connections are lost. */
  onFrame(frame: ServerFrame): void;
  /** A connection was lost or could not be opened. Another attempt follows. */
  onDisconnect(): void;
}

export interface LiveApi {
  /** Keeps a WebSocket open, reconnecting with backoff, until the returned function is called. */
  subscribe(listener: LiveListener): Unsubscribe;
}

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

export function createLiveApi(
  client: ApiClient,
  createWebSocket: CreateWebSocket = (url) => new WebSocket(url),
): LiveApi {
  const socketUrl = client.http.getUri({ url: "/ws" }).replace(/^http/, "ws");

  function subscribe(listener: LiveListener): Unsubscribe {
    let isSubscribed = true;
    let failureCount = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let closeSocket: (() => void) | undefined;

    function connect(rejectedToken: string | null): void {
      const accessToken = rejectedToken
        ? client.refreshAccessToken(rejectedToken)
        : client.getAccessToken();
      accessToken.then(openSocket, handleTokenError);
    }

    function openSocket(accessToken: string): void {
      if (!isSubscribed) {
        return;
      }
      closeSocket = startLiveSocket({
        socket: createWebSocket(socketUrl),
        authenticateFrame: { type: "authenticate", accessToken, language: client.getLanguage() },
        onFrame: handleFrame,
        onClose: (closeCode) =>
          scheduleReconnect(closeCode === UNAUTHORIZED_CLOSE_CODE ? accessToken : null),
      });
    }

    function handleTokenError(error: unknown): void {
      const isSessionEnded = error instanceof ApiError && error.isSessionEnded;
      if (isSubscribed && !isSessionEnded) {
        scheduleReconnect(null);
      }
    }

    function handleFrame(frame: ServerFrame): void {
      failureCount = 0;
      listener.onFrame(frame);
    }

    function scheduleReconnect(rejectedToken: string | null): void {
      reconnectTimer = setTimeout(() => connect(rejectedToken), getReconnectDelayMs(failureCount));
      failureCount += 1;
      listener.onDisconnect();
    }

    connect(null);
    return () => {
      isSubscribed = false;
      clearTimeout(reconnectTimer);
      closeSocket?.();
    };
  }

  return { subscribe };
}
