import type { Unsubscribe } from "@/services/Unsubscribe";

export interface UploadNotification {
  /** A notification replaces the displayed or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The name of the Android channel, in the user's language. */
  channelName: string;
}

/** Local notifications about uploads. They are not displayed without notification permission. */
export interface UploadNotifier {
  showNotification(notification: UploadNotification): Promise<void>;
  /** The system displays the notification after `delaySec`, even if the app has been terminated. */
  scheduleNotification(notification: UploadNotification, delaySec: number): Promise<void>;
  /** Removes the notification, whether it is scheduled or displayed. */
  removeNotification(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: () => void): Unsubscribe;
}
