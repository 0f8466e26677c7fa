import type { PushPayload } from "@/services/api/schema";
import type { ChannelNames, PushPermission, PushService } from "@/services/device/PushService";

export interface FakePushState {
  permission: PushPermission;
  /** What the user answers when the system prompt appears. */
  promptAnswer: PushPermission;
  promptCount: number;
  pushToken: string;
  /** While set, `getToken` rejects with it. */
  tokenError: Error | null;
  channelNames: ChannelNames | null;
  badgeCount: number;
  deliveredPayloads: PushPayload[];
}

export interface FakePushService extends PushService {
  /** The phone's notification state, for tests to read and change. */
  state: FakePushState;
  emitNotification(payload: PushPayload): void;
  /** A tap before the first `onTap` subscription is a cold start, and is reported on subscription. */
  emitTap(payload: PushPayload): void;
  rotateToken(pushToken: string): void;
}

type PayloadListener = (payload: PushPayload) => void;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Creates a PushService whose notifications, taps and permission are scripted by the test. */
export function createFakePushService(initialState: Partial<FakePushState> = {}): FakePushService {
  const state: FakePushState = {
    permission: "granted",
    promptAnswer: "granted",
    promptCount: 0,
    pushToken: "fake-push-token",
    tokenError: null,
    channelNames: null,
    badgeCount: 0,
    deliveredPayloads: [],
    ...initialState,
  };
  const tokenListeners = new Set<() => void>();
  const receiveListeners = new Set<PayloadListener>();
  const tapListeners = new Set<PayloadListener>();
  let launchPayload: PushPayload | null = null;
  let isDisplayEnabled = true;

  return {
    state,
    async configureChannels(names) {
      state.channelNames = names;
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === "undetermined") {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    async getToken() {
      if (state.tokenError) {
        throw state.tokenError;
      }
      return { pushToken: state.pushToken, platform: "android" };
    },
    onTokenChange: (listener) => addListener(tokenListeners, listener),
    onReceive: (listener) => addListener(receiveListeners, listener),
    setForegroundDisplayEnabled(isEnabled) {
      isDisplayEnabled = isEnabled;
    },
    onTap(listener) {
      if (launchPayload) {
        listener(launchPayload);
      }
      launchPayload = null;
      return addListener(tapListeners, listener);
    },
    async setBadgeCount(count) {
      state.badgeCount = count;
    },
    async clearNotifications() {
      state.deliveredPayloads = [];
      state.badgeCount = 0;
    },
    emitNotification(payload) {
      // Both platforms report a notification before they display it.
      receiveListeners.forEach((listener) => listener(payload));
      if (isDisplayEnabled) {
        state.deliveredPayloads.push(payload);
      }
    },
    emitTap(payload) {
      if (tapListeners.size === 0) {
        launchPayload = payload;
      }
      tapListeners.forEach((listener) => listener(payload));
    },
    rotateToken(pushToken) {
      state.pushToken = pushToken;
      tokenListeners.forEach((listener) => listener());
    },
  };
}
