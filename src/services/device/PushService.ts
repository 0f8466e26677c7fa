import type { DeviceRequest, PushPayload, Severity } from "@/services/api/schema";
import type { Unsubscribe } from "@/services/Unsubscribe";

export type PushPermission = "granted" | "denied" | "undetermined";

/** The address of this installation at its operating system's push gateway. */
export type PushToken = Pick<DeviceRequest, "pushToken" | "platform" | "apnsEnvironment">;

/** The names that Android's system settings show for the notification channels. */
export type ChannelNames = Record<Severity, string>;

/** The phone's notification system. */
export interface PushService {
  /** Creates or renames one Android channel per severity. Call it before `requestPermission`. */
  configureChannels(names: ChannelNames): Promise<void>;
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the system still allows it, and returns the resulting permission. */
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  /** Reports a token that replaces the previous one. */
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports notifications that arrive while the app is in the foreground. */
  onReceive(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Sets whether notifications that arrive in the foreground are displayed. Initially true. */
  setForegroundDisplayEnabled(isEnabled: boolean): void;
  /** Reports each tap once, including the tap that launched the app. */
  onTap(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Sets the number on the iOS app icon. Android derives its badge from the notifications. */
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications and the badge. */
  clearNotifications(): Promise<void>;
}
