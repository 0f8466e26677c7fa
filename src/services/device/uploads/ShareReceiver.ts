import type { Unsubscribe } from "@/services/Unsubscribe";

import type { VideoSelection } from "./IncomingVideo";

export interface ShareReceiver {
  /** Reports each share once, including the one that launched the app. */
  onShare(listener: (selection: VideoSelection) => void): Unsubscribe;
}
