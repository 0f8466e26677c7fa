import type { VideoSelection } from "@/services/device/uploads/IncomingVideo";
import type { ShareReceiver } from "@/services/device/uploads/ShareReceiver";

export interface FakeShareReceiver extends ShareReceiver {
  /** Before the app has subscribed, this is the share that launches it. */
  emitShare(selection: VideoSelection): void;
}

export function createFakeShareReceiver(): FakeShareReceiver {
  const pendingSelections: VideoSelection[] = [];
  let currentListener: ((selection: VideoSelection) => void) | null = null;

  return {
    onShare(listener) {
      currentListener = listener;
      pendingSelections.splice(0).forEach((selection) => listener(selection));
      return () => {
        currentListener = null;
      };
    },
    emitShare(selection) {
      if (currentListener) {
        currentListener(selection);
      } else {
        pendingSelections.push(selection);
      }
    },
  };
}
