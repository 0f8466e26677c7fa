import { setMaxListeners } from "node:events";

import type { UploadOptions } from "expo-file-system";
import { Platform } from "react-native";

/** A request that the platform's HTTP client holds. It advances without JavaScript. */
export interface NativeRequest {
  url: string;
  options: UploadOptions;
  body: { size: number; content?: Uint8Array };
  bytesSent: number;
  idleMs: number;
  /** Null once the process that enqueued the request has ended. */
  callbacks: {
    onProgress: (bytesSent: number) => void;
    resolve: (result: { status: number }) => void;
    reject: (error: Error) => void;
  } | null;
}

/** In order of enqueueing. */
export const nativeRequests = new Set<NativeRequest>();

beforeEach(() => nativeRequests.clear());

function cancelRequestsTo(url: string) {
  [...nativeRequests]
    .filter((request) => request.url === url)
    .forEach((request) => nativeRequests.delete(request));
}

/** Models expo-file-system's UploadTask, with the changes in patches/. */
export function createUploadTask(body: NativeRequest["body"], url: string, options: UploadOptions) {
  function uploadAsync() {
    return new Promise<{ status: number }>((resolve, reject) => {
      options.signal?.throwIfAborted();
      const onProgress = (bytesSent: number) =>
        options.onProgress?.({ bytesSent, totalBytes: body.size });
      const callbacks = { onProgress, resolve, reject };
      const request: NativeRequest = { url, options, body, bytesSent: 0, idleMs: 0, callbacks };
      if (Platform.OS === "ios") {
        cancelRequestsTo(url);
      }
      nativeRequests.add(request);
      if (options.signal) {
        // All of an upload's requests share one signal, which exceeds Node's warning threshold.
        setMaxListeners(0, options.signal);
      }
      options.signal?.addEventListener("abort", () => {
        if (request.callbacks) {
          nativeRequests.delete(request);
          reject(new Error("The operation was aborted."));
        }
      });
    });
  }
  return { uploadAsync };
}
