import { Platform } from "react-native";

import {
  createAndroidPartTransfer,
  createIosPartTransfer,
} from "@/services/device/uploads/expoPartTransfer";
import { createExpoVideoStorage } from "@/services/device/uploads/expoVideoStorage";
import { createNativeBackgroundExecution } from "@/services/device/uploads/nativeBackgroundExecution";
import { createTestServices } from "@test/createTestServices";
import { buildIncomingVideo } from "@test/factories/uploads";

import { backgroundService } from "./backgroundActionsModel";
import { disk, type FileData } from "./fileSystemModel";
import { startUploadDriver } from "./uploadDriver";
import { type NativeRequest, nativeRequests } from "./uploadTaskModel";

jest.mock("expo-file-system", () => jest.requireActual("@test/uploads/fileSystemModel"));
jest.mock(
  "react-native-background-actions",
  () => jest.requireActual("@test/uploads/backgroundActionsModel").backgroundService,
);
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({}));

export const MEGABYTE = 1024 ** 2;
export const GIGABYTE = 1024 ** 3;
const OKHTTP_IDLE_TIMEOUT_MS = 60_000;

/**
 * Runs the app's store on its native upload services, under a model of the operating system.
 * A locked iOS phone suspends JavaScript and keeps sending enqueued requests. A locked Android
 * phone stops both timers and networking unless the foreground service is running.
 */
export async function startPhoneModel() {
  const isIos = Platform.OS === "ios";
  const services = createTestServices();
  Object.assign(services.uploads, {
    videoStorage: createExpoVideoStorage(),
    partTransfer: isIos ? createIosPartTransfer() : createAndroidPartTransfer(),
    backgroundExecution: createNativeBackgroundExecution(),
  });
  const app = await startUploadDriver(services);
  const link = { bytesPerSec: 8 * MEGABYTE, cellularBytes: 0 };
  const undeliveredEvents: (() => void)[] = [];

  const isJavaScriptRunning = () =>
    services.appLifecycle.isActive() || (!isIos && backgroundService.isRunning());

  function canSend({ options }: NativeRequest) {
    const networkType = services.network.getCurrentNetworkType();
    if (networkType === "none") {
      return false;
    }
    return isIos ? networkType === "wifi" || options.allowsCellularAccess : isJavaScriptRunning();
  }

  async function deliverRequest(request: NativeRequest) {
    nativeRequests.delete(request);
    const uploadToken = request.options.headers!.Authorization.replace("Bearer ", "");
    const status = await app.server.putPart(
      request.url,
      uploadToken,
      request.body.content ?? new Uint8Array(),
    );
    undeliveredEvents.push(() => request.callbacks?.resolve({ status }));
  }

  async function transmitForOneSecond() {
    let remainingBytes = link.bytesPerSec;
    for (const request of [...nativeRequests]) {
      const byteCount = canSend(request)
        ? Math.min(remainingBytes, request.body.size - request.bytesSent)
        : 0;
      // URLSession works through its queue, while OkHttp's connections share the link.
      const sentByteCount = isIos ? byteCount : Math.min(byteCount, link.bytesPerSec / 2);
      remainingBytes -= sentByteCount;
      request.bytesSent += sentByteCount;
      request.idleMs = sentByteCount > 0 ? 0 : request.idleMs + 1_000;
      link.cellularBytes +=
        services.network.getCurrentNetworkType() === "cellular" ? sentByteCount : 0;
      if (sentByteCount > 0) {
        undeliveredEvents.push(() => request.callbacks?.onProgress(request.bytesSent));
      }
      if (request.bytesSent === request.body.size) {
        await deliverRequest(request);
      } else if (!isIos && request.idleMs >= OKHTTP_IDLE_TIMEOUT_MS) {
        nativeRequests.delete(request);
        undeliveredEvents.push(() => request.callbacks?.reject(new Error("timeout")));
      }
    }
  }

  async function runForSeconds(durationSec: number) {
    for (let second = 0; second < durationSec; second++) {
      await transmitForOneSecond();
      if (isJavaScriptRunning()) {
        undeliveredEvents.splice(0).forEach((deliverEvent) => deliverEvent());
        await jest.advanceTimersByTimeAsync(1_000);
      } else {
        // Moves the clock without firing timers.
        jest.setSystemTime(Date.now() + 1_000);
      }
    }
  }

  async function setAppActive(isActive: boolean) {
    services.appLifecycle.setActive(isActive);
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    app,
    link,
    runForSeconds,
    lock: () => setAppActive(false),
    unlock: () => setAppActive(true),
    async addVideo(file: FileData) {
      const video = buildIncomingVideo({
        uri: "file:///cache/ImagePicker/1.mp4",
        sizeBytes: file.size,
      });
      disk.files.set(video.uri, file);
      services.uploads.shareReceiver.emitShare({ videos: [video], failure: null });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
