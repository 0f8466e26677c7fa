import { DISCONNECTION_DEBOUNCE_MS } from "@/features/connectivity/state/startConnectivity";
import { selectUploads } from "@/features/uploads/state/selectors";
import { selectUploadProgress } from "@/features/uploads/state/uploadProgress";
import { uploadTransitioned } from "@/features/uploads/state/uploadsSlice";
import type { NetworkType } from "@/services/device/NetworkService";
import type { IncomingVideo } from "@/services/device/uploads/IncomingVideo";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { buildIncomingVideo, buildVideoContent } from "@test/factories/uploads";
import { startSignedInStore, startTestStore, type TestStore } from "@test/startTestStore";

export type UploadDriver = ReturnType<typeof createUploadDriver>;
export type UserEventType = "pausedByUser" | "resumed" | "retried" | "cancelled";

/** With these services, the default 100-byte video has ten parts that take one second each. */
export function createUploadTestServices() {
  const services = createTestServices();
  services.api.uploads.partSize = 10;
  return services;
}

export function addIncomingVideo(services: TestServices, overrides: Partial<IncomingVideo> = {}) {
  const video = buildIncomingVideo(overrides);
  // A video of gigabytes only has its metadata checked.
  const content = buildVideoContent(Math.min(video.sizeBytes, 1_000));
  return { ...video, uri: services.uploads.videoStorage.addIncomingFile(content) };
}

export function getStoredContent(services: TestServices, remoteUploadId: string | null) {
  const parts = [...services.api.uploads.remoteUploads.get(remoteUploadId!)!.parts];
  return Uint8Array.from(parts.sort(([a], [b]) => a - b).flatMap(([, content]) => [...content]));
}

/** Operates the uploads of a running store. Requires Jest's fake timers. */
export function createUploadDriver(testStore: TestStore) {
  const { store, services, terminate } = testStore;
  const getUploads = () => selectUploads(store.getState());
  const getUpload = (index = 0) => getUploads()[index];

  return {
    ...testStore,
    server: services.api.uploads,
    getUploads,
    getUpload,
    getStates: () => getUploads().map(({ state }) => state),
    getProgress: (index = 0) => selectUploadProgress(store.getState(), getUpload(index)),
    getRequestedPartNumbers: () =>
      services.uploads.partTransfer.requests.map(({ partNumber }) => partNumber),
    async shareVideo(overrides?: Partial<IncomingVideo>) {
      const videos = [addIncomingVideo(services, overrides)];
      services.uploads.shareReceiver.emitShare({ videos, failure: null });
      await jest.advanceTimersByTimeAsync(0);
    },
    async sendUserEvent(type: UserEventType, index = 0) {
      store.dispatch(uploadTransitioned({ uploadId: getUpload(index).id, event: { type } }));
      await jest.advanceTimersByTimeAsync(0);
    },
    async setNetworkType(networkType: NetworkType) {
      services.network.setNetworkType(networkType);
      await jest.advanceTimersByTimeAsync(networkType === "none" ? DISCONNECTION_DEBOUNCE_MS : 0);
    },
    failNextParts(failureCount: number) {
      for (let index = 0; index < failureCount; index++) {
        services.backend.failNextRequest("uploads.putPart");
      }
    },
    async persistAndTerminate() {
      await jest.advanceTimersByTimeAsync(200);
      terminate();
    },
  };
}

export async function startUploadDriver(services = createUploadTestServices()) {
  return createUploadDriver(await startSignedInStore({ services }));
}

export async function launchUploadDriver(services = createUploadTestServices()) {
  const driver = createUploadDriver(await startTestStore(services));
  await jest.advanceTimersByTimeAsync(0);
  return driver;
}

/** Starts a signed-in app whose only upload has three of ten parts acknowledged. */
export async function startUploadAt30Percent(services = createUploadTestServices()) {
  const driver = await startUploadDriver(services);
  await driver.shareVideo();
  await jest.advanceTimersByTimeAsync(3_000);
  return driver;
}
