import type { ClientFrame, ServerFrame } from "./schema";

export const PING_INTERVAL_MS = 20_000;
export const REPLY_TIMEOUT_MS = 10_000;

export type CreateWebSocket = (url: string) => WebSocket;

interface LiveSocketOptions {
  socket: WebSocket;
  authenticateFrame: ClientFrame;
  onFrame: (frame: ServerFrame) => void;
  /** Called at most once. closeCode is null when the server did not reply within the timeout. */
  onClose: (closeCode: number | null) => void;
}

/**
 * Authenticates socket and pings it while it is idle, because a connection that a mobile network
 * drops reports no close event. Returns a function that closes it without calling onClose.
 */
export function startLiveSocket(options: LiveSocketOptions): () => void {
  const { socket, authenticateFrame, onFrame, onClose } = options;
  let timer = setTimeout(() => handleClose(null), REPLY_TIMEOUT_MS);

  function sendFrame(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  function sendPing(): void {
    timer = setTimeout(() => handleClose(null), REPLY_TIMEOUT_MS);
    sendFrame({ type: "ping" });
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleClose(closeCode: number | null): void {
    closeSocket();
    onClose(closeCode);
  }

  socket.onopen = () => sendFrame(authenticateFrame);
  socket.onclose = (event) => handleClose(event.code);
  socket.onmessage = (event: MessageEvent<string>) => {
    clearTimeout(timer);
    timer = setTimeout(sendPing, PING_INTERVAL_MS);
    onFrame(JSON.parse(event.data) as ServerFrame);
  };
  return closeSocket;
}
