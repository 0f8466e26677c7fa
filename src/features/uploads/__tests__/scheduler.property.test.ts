import * as fc from "fast-check";

import { wifiOnlyChanged } from "@/features/settings/state";
import type { NetworkType } from "@/services/device/NetworkService";
import { buildVideoContent } from "@test/factories/uploads";
import {
  createUploadTestServices,
  getStoredContent,
  launchUploadDriver,
  startUploadDriver,
  type UploadDriver,
  type UserEventType,
} from "@test/uploads/uploadDriver";

import type { UploadState } from "../state/Upload";

jest.useFakeTimers();

const ALLOWED_TRANSITIONS: Record<UploadState, UploadState[]> = {
  queued: ["uploading", "completed", "cancelled"],
  uploading: ["paused", "queued", "failed", "completed", "cancelled"],
  paused: ["uploading", "queued", "completed", "cancelled"],
  failed: ["uploading", "completed", "cancelled"],
  completed: [],
  cancelled: [],
};

type Step =
  | { kind: "wait"; durationMs: number }
  | { kind: "userEvent"; type: UserEventType; index: number }
  | { kind: "network"; networkType: NetworkType }
  | { kind: "wifiOnly"; isWifiOnly: boolean }
  | { kind: "failNextRequest" | "loseNextResponse"; operation: string; count: number }
  | { kind: "restart" };

const waitStep = fc.record({
  kind: fc.constant("wait"),
  durationMs: fc.constantFrom(50, 600, 1_000, 2_500, 75_000),
});
const step: fc.Arbitrary<Step> = fc.oneof(
  { arbitrary: waitStep, weight: 3 },
  fc.record({
    kind: fc.constant("userEvent"),
    type: fc.constantFrom("pausedByUser", "resumed", "retried"),
    index: fc.nat(1),
  }),
  fc.record({
    kind: fc.constant("network"),
    networkType: fc.constantFrom("wifi", "cellular", "none"),
  }),
  fc.record({ kind: fc.constant("wifiOnly"), isWifiOnly: fc.boolean() }),
  fc.record({
    kind: fc.constantFrom("failNextRequest", "loseNextResponse"),
    operation: fc.constantFrom("createUpload", "getUpload", "putPart", "completeUpload"),
    count: fc.constantFrom(1, 2, 6),
  }),
  fc.record({ kind: fc.constant("restart") }),
);

const scenario = fc.record({
  isSystemManaged: fc.boolean(),
  maxPartsInFlight: fc.constantFrom(1, 2, 8),
  videoSizes: fc.tuple(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 200 })),
  steps: fc.array(step, { minLength: 5, maxLength: 30, size: "max" }),
});

/** Appends to `violations` each forbidden transition and each decrease of displayed progress. */
function watchInvariants(app: UploadDriver, violations: string[]) {
  const getSnapshot = () => [app.getProgress(0), app.getProgress(1)];
  let previousSnapshot = getSnapshot();
  app.store.subscribe(() => {
    const snapshot = getSnapshot();
    snapshot.forEach(({ upload: { state }, bytesSent }, index) => {
      const previous = previousSnapshot[index];
      if (
        state !== previous.upload.state &&
        !ALLOWED_TRANSITIONS[previous.upload.state].includes(state)
      ) {
        violations.push(`state: ${previous.upload.state} -> ${state}`);
      }
      if (bytesSent < previous.bytesSent) {
        violations.push(`bytesSent: ${previous.bytesSent} -> ${bytesSent}`);
      }
    });
    previousSnapshot = snapshot;
  });
}

async function applyStep(app: UploadDriver, currentStep: Exclude<Step, { kind: "restart" }>) {
  switch (currentStep.kind) {
    case "wait":
      return jest.advanceTimersByTimeAsync(currentStep.durationMs);
    case "userEvent":
      return app.sendUserEvent(currentStep.type, currentStep.index);
    case "network":
      return app.services.network.setNetworkType(currentStep.networkType);
    case "wifiOnly":
      return app.store.dispatch(wifiOnlyChanged(currentStep.isWifiOnly));
    default:
      for (let index = 0; index < currentStep.count; index++) {
        app.services.backend[currentStep.kind](`uploads.${currentStep.operation}`);
      }
  }
}

async function resumeAndRetryUntilComplete(app: UploadDriver) {
  await app.setNetworkType("wifi");
  for (
    let round = 0;
    round < 100 && app.getStates().some((state) => state !== "completed");
    round++
  ) {
    for (const index of [0, 1]) {
      await app.sendUserEvent("resumed", index);
      await app.sendUserEvent("retried", index);
    }
    await jest.advanceTimersByTimeAsync(10_000);
  }
}

it("delivers every byte exactly once, through allowed transitions, under any interleaving", async () => {
  const property = fc.asyncProperty(scenario, async ({ videoSizes, steps, ...transferOptions }) => {
    const services = createUploadTestServices();
    Object.assign(services.uploads.partTransfer, transferOptions);
    const violations: string[] = [];
    let app = await startUploadDriver(services);
    for (const sizeBytes of videoSizes) {
      await app.shareVideo({ sizeBytes });
    }
    await jest.advanceTimersByTimeAsync(200);
    watchInvariants(app, violations);

    for (const currentStep of steps) {
      if (currentStep.kind === "restart") {
        // Loses whatever the throttled persistence has not written yet.
        app.terminate();
        app = await launchUploadDriver(services);
        watchInvariants(app, violations);
      } else {
        await applyStep(app, currentStep);
      }
    }
    await resumeAndRetryUntilComplete(app);
    app.terminate();

    const partCount = videoSizes.reduce(
      (total, sizeBytes) => total + Math.ceil(sizeBytes / app.server.partSize),
      0,
    );
    expect(violations).toEqual([]);
    expect(app.getStates()).toEqual(["completed", "completed"]);
    expect(
      app.getUploads().map(({ remoteUploadId }) => getStoredContent(services, remoteUploadId)),
    ).toEqual(videoSizes.map(buildVideoContent));
    expect(app.server.receivedPartNumbers).toHaveLength(partCount);
    expect(services.uploads.videoStorage.files.size).toBe(0);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 150 });
});
