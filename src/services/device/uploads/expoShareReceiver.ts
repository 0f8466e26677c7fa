import { Directory, File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import {
  getShareExtensionKey,
  parseShareIntent,
  type ShareIntentFile,
  ShareIntentModule,
} from "expo-share-intent";
import { AppState } from "react-native";

import { describeIncomingVideo } from "./describeIncomingVideo";
import { isCausedByFullDisk } from "./diskSpace";
import { SHARE_CACHE_NAME } from "./expoVideoStorage";
import type { VideoSelection } from "./IncomingVideo";
import type { ShareReceiver } from "./ShareReceiver";

const FILE_SCHEME = "file://";

interface SharePlatform {
  /** Calls `requestShare` whenever the native module may hold an undelivered share. */
  watchForShares(requestShare: (url: string) => void): { remove(): void };
  /** Returns the library's copy of a shared file, or null when it made none. */
  findCopy(path: string): File | null;
  /** Deletes what the library has written, other than the videos of `selection`. */
  deleteUnusedFiles(selection: VideoSelection): void;
}

/**
 * Listens to the native module instead of useShareIntent, so that a share is neither tied to a
 * mounted component nor reset when the app goes to the background.
 */
function createShareReceiver(platform: SharePlatform): ShareReceiver {
  function toSelection(sharedFiles: ShareIntentFile[], nativeError: string): VideoSelection {
    const videos = sharedFiles.flatMap((sharedFile) => {
      const copy = platform.findCopy(sharedFile.path);
      return copy?.exists ? [describeIncomingVideo(copy, sharedFile)] : [];
    });
    if (videos.length > 0 && videos.length === sharedFiles.length) {
      return { videos, failure: null };
    }
    return { videos, failure: isCausedByFullDisk(nativeError) ? "diskFull" : "unreadable" };
  }

  return {
    onShare(listener) {
      // A failed copy emits onError, and then onChange without that file's path.
      let nativeError = "";
      const subscriptions = [
        ShareIntentModule?.addListener("onError", ({ value }) => {
          nativeError = value;
        }),
        ShareIntentModule?.addListener("onChange", ({ value }) => {
          const selection = toSelection(parseShareIntent(value, {}).files ?? [], nativeError);
          listener(selection);
          nativeError = "";
          void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
          platform.deleteUnusedFiles(selection);
        }),
        platform.watchForShares((url) => ShareIntentModule?.getShareIntent(url)),
      ];
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
  };
}

/** The share extension copies files into the App Group container and opens the app by URL. */
export function createIosShareReceiver(): ShareReceiver {
  return createShareReceiver({
    watchForShares(requestShare) {
      let previousUrl: string | null = null;
      function handleUrl(url: string | null): void {
        // Each share's URL has its own nonce.
        if (url?.includes("://dataUrl=") && url !== previousUrl) {
          previousUrl = url;
          requestShare(url);
        }
      }
      handleUrl(Linking.getLinkingURL());
      return Linking.addEventListener("url", ({ url }) => handleUrl(url));
    },
    findCopy: (path) => new File(path),
    // Thumbnails, and the copies of shares that never reached the app. Dot files belong to iOS.
    deleteUnusedFiles({ videos }) {
      const deliveredNames = videos.map(({ uri }) => new File(uri).name);
      Object.values(Paths.appleSharedContainers)
        .flatMap((container) => container.list())
        .filter(
          (entry) =>
            entry instanceof File &&
            !entry.name.startsWith(".") &&
            !deliveredNames.includes(entry.name),
        )
        .forEach((file) => file.delete());
    },
  });
}

export function createAndroidShareReceiver(): ShareReceiver {
  const shareCache = new Directory(Paths.cache, SHARE_CACHE_NAME);
  return createShareReceiver({
    // With patches/, every share waits for a request. The activity resumes after each new intent.
    watchForShares(requestShare) {
      requestShare("");
      return AppState.addEventListener("change", () => requestShare(""));
    },
    findCopy(path) {
      if (!path.startsWith(FILE_SCHEME)) {
        return null;
      }
      // The library prefixes the scheme without encoding characters such as # and % in the name.
      const segments = path.slice(FILE_SCHEME.length).split("/");
      const file = new File(FILE_SCHEME + segments.map(encodeURIComponent).join("/"));
      // A sender's own file: URI is passed through, and that file must not be moved or uploaded.
      return file.uri.startsWith(shareCache.uri) ? file : null;
    },
    // Each copy has a directory of its own, in which a failed copy leaves a partial file.
    deleteUnusedFiles({ videos, failure }) {
      if (failure === null) {
        // Any other directory belongs to a share that is still being copied or imported.
        return;
      }
      (shareCache.exists ? shareCache.list() : [])
        .filter((entry) => !videos.some(({ uri }) => uri.startsWith(entry.uri)))
        .forEach((entry) => entry.delete());
    },
  });
}
