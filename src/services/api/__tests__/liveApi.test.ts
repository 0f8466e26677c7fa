import {
  createLiveApi,
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
} from "@/services/api/liveApi";
import { PING_INTERVAL_MS, REPLY_TIMEOUT_MS } from "@/services/api/liveSocket";
import { createTestApiClient } from "@test/createTestApiClient";

jest.useFakeTimers();

const ABNORMAL_CLOSE = { code: 1006 };
const UNAUTHORIZED_CLOSE = { code: 4401 };

function createFakeSocket(url: string) {
  const socket = {
    url,
    sentFrames: [],
    close: jest.fn(),
    send: (data: string) => socket.sentFrames.push(JSON.parse(data)),
    receiveFrame: (frame: object) => socket.onmessage({ data: JSON.stringify(frame) }),
  };
  return socket;
}

async function createSubscription() {
  const { client, routes } = createTestApiClient();
  await client.startSession({ accessToken: "access-1", refreshToken: "refresh-1" });
  const sockets = [];
  const listener = { onFrame: jest.fn(), onDisconnect: jest.fn() };
  const liveApi = createLiveApi(client, (url) => {
    sockets.push(createFakeSocket(url));
    return sockets.at(-1);
  });
  return { routes, sockets, listener, subscribe: () => liveApi.subscribe(listener) };
}

async function openConnection() {
  const subscription = await createSubscription();
  const unsubscribe = subscription.subscribe();
  await jest.advanceTimersByTimeAsync(0);
  const [socket] = subscription.sockets;
  socket.onopen();
  socket.receiveFrame({ type: "ready" });
  return { ...subscription, socket, unsubscribe };
}

afterEach(() => jest.clearAllTimers());

it("sends the token in the first frame, not in the URL", async () => {
  const { socket } = await openConnection();

  expect(socket.url).toBe("wss://api.example.com/ws");
  expect(socket.sentFrames).toEqual([
    { type: "authenticate", accessToken: "access-1", language: "hu" },
  ]);
});

it("passes frames to the listener", async () => {
  const { socket, listener } = await openConnection();

  socket.receiveFrame({ type: "messages.changed" });

  expect(listener.onFrame).toHaveBeenLastCalledWith({ type: "messages.changed" });
});

it("reconnects within a second of losing the connection", async () => {
  const { socket, sockets } = await openConnection();

  socket.onclose(ABNORMAL_CLOSE);
  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

it("increases the delay after each failed attempt, up to a limit", async () => {
  const { sockets } = await openConnection();
  let lastDelayMs = 0;

  for (let attempt = 0; attempt < 8; attempt++) {
    const closedAtMs = Date.now();
    sockets.at(-1).onclose(ABNORMAL_CLOSE);
    await jest.advanceTimersToNextTimerAsync();
    lastDelayMs = Date.now() - closedAtMs;
  }

  expect(lastDelayMs).toBeGreaterThanOrEqual(MAX_RECONNECT_DELAY_MS / 2);
  expect(lastDelayMs).toBeLessThanOrEqual(MAX_RECONNECT_DELAY_MS);
});

it("reconnects with a new token after the server rejects the old one", async () => {
  const { socket, sockets, routes } = await openConnection();
  const tokens = { accessToken: "access-2", refreshToken: "refresh-2" };
  routes["/auth/refresh"] = () => ({ status: 200, data: tokens });

  socket.onclose(UNAUTHORIZED_CLOSE);
  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);
  sockets[1].onopen();

  expect(sockets[1].sentFrames[0].accessToken).toBe("access-2");
});

it("stops reconnecting when the session has ended", async () => {
  const { socket, routes } = await openConnection();
  routes["/auth/refresh"] = () => ({ status: 401 });

  socket.onclose(UNAUTHORIZED_CLOSE);
  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);

  expect(jest.getTimerCount()).toBe(0);
});

it("reports a disconnection when a ping gets no reply", async () => {
  const { listener } = await openConnection();

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + REPLY_TIMEOUT_MS);

  expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
});

it("keeps the connection when a ping gets a reply", async () => {
  const { socket } = await openConnection();
  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);

  socket.receiveFrame({ type: "pong" });
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(socket.close).not.toHaveBeenCalled();
});

it("closes the socket and its timers on unsubscribe", async () => {
  const { socket, unsubscribe } = await openConnection();

  unsubscribe();

  expect(socket.close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it("opens no socket when unsubscribed while the token loads", async () => {
  const { sockets, subscribe } = await createSubscription();

  const unsubscribe = subscribe();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toEqual([]);
});
