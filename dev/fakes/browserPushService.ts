import { nanoid } from "@reduxjs/toolkit";
import axios from "axios";

import type { PushPayload } from "@/services/api/schema";
import type { PushPermission, PushService } from "@/services/device/PushService";
import type { Unsubscribe } from "@/services/Unsubscribe";

import { createObservableValue } from "./createObservableValue";

const TOKEN_KEY = "preview.pushToken";
const STATE_KEY = "preview.notifications";
const POLL_INTERVAL_MS = 500;

/** An entry of `GET /dev/pushes`. */
interface GatewayPush {
  title: string;
  body: string;
  payload: PushPayload;
}

export interface BrowserNotification extends GatewayPush {
  id: string;
}

interface NotificationState {
  permission: PushPermission;
  /** How many of the gateway's pushes have been delivered or, without permission, discarded. */
  receivedCount: number;
  notifications: BrowserNotification[];
}

export interface BrowserPushService extends PushService {
  /** The delivered notifications, oldest first. The array is replaced when they change. */
  getNotifications(): BrowserNotification[];
  /** Reports each change of the notifications or the permission. */
  subscribe(listener: () => void): Unsubscribe;
  tapNotification(id: string): void;
  dismissNotification(id: string): void;
  getCurrentPermission(): PushPermission;
  setPermission(permission: PushPermission): void;
}

function readState(): NotificationState {
  const storedState = localStorage.getItem(STATE_KEY);
  return storedState
    ? (JSON.parse(storedState) as NotificationState)
    : { permission: "undetermined", receivedCount: 0, notifications: [] };
}

/** The preview's notification system, which polls the development server's fake gateway. */
export function createBrowserPushService({ apiUrl }: { apiUrl: string }): BrowserPushService {
  const pushToken = localStorage.getItem(TOKEN_KEY) ?? `preview-${nanoid()}`;
  localStorage.setItem(TOKEN_KEY, pushToken);
  const state = createObservableValue(readState());
  const receivedPayload = createObservableValue<PushPayload | null>(null);
  const tappedPayload = createObservableValue<PushPayload | null>(null);
  let isDisplayEnabled = true;

  function updateState(changes: Partial<NotificationState>): void {
    state.setValue({ ...state.getValue(), ...changes });
    localStorage.setItem(STATE_KEY, JSON.stringify(state.getValue()));
  }

  function deliverPush(push: GatewayPush): void {
    const { permission, receivedCount, notifications } = state.getValue();
    updateState({ receivedCount: receivedCount + 1 });
    if (permission === "granted" && isDisplayEnabled) {
      updateState({ notifications: [...notifications, { ...push, id: nanoid() }] });
      receivedPayload.setValue(push.payload);
    }
  }

  function deliverNewPushes(pushes: GatewayPush[]): void {
    // The gateway's list starts again when the development data is reset.
    if (pushes.length < state.getValue().receivedCount) {
      updateState({ receivedCount: 0 });
    }
    pushes.slice(state.getValue().receivedCount).forEach(deliverPush);
  }

  async function pollGateway(): Promise<void> {
    const [result] = await Promise.allSettled([
      axios.get<GatewayPush[]>(`${apiUrl}/dev/pushes`, { params: { pushToken } }),
    ]);
    // Like a phone, the preview receives the pushes once the gateway is reachable again.
    if (result.status === "fulfilled") {
      deliverNewPushes(result.value.data);
    }
    setTimeout(() => void pollGateway(), POLL_INTERVAL_MS);
  }

  function dismissNotification(id: string): void {
    const { notifications } = state.getValue();
    updateState({ notifications: notifications.filter((notification) => notification.id !== id) });
  }

  void pollGateway();

  return {
    configureChannels: () => Promise.resolve(),
    getPermission: async () => state.getValue().permission,
    async requestPermission() {
      if (state.getValue().permission === "undetermined") {
        updateState({ permission: "granted" });
      }
      return state.getValue().permission;
    },
    getToken: async () => ({ pushToken, platform: "android" }),
    // The preview's token never changes.
    onTokenChange: () => () => undefined,
    onReceive: (listener) => receivedPayload.subscribe((payload) => payload && listener(payload)),
    setForegroundDisplayEnabled(isEnabled) {
      isDisplayEnabled = isEnabled;
    },
    onTap: (listener) => tappedPayload.subscribe((payload) => payload && listener(payload)),
    setBadgeCount: () => Promise.resolve(),
    clearNotifications: async () => updateState({ notifications: [] }),
    getNotifications: () => state.getValue().notifications,
    subscribe: state.subscribe,
    tapNotification(id) {
      const notification = state.getValue().notifications.find((candidate) => candidate.id === id);
      dismissNotification(id);
      tappedPayload.setValue(notification?.payload ?? null);
    },
    dismissNotification,
    getCurrentPermission: () => state.getValue().permission,
    setPermission: (permission) => updateState({ permission }),
  };
}
