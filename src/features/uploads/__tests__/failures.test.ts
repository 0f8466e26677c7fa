import { ApiError } from "@/services/api/ApiError";
import { buildVideoContent } from "@test/factories/uploads";
import {
  getStoredContent,
  startUploadAt30Percent,
  startUploadDriver,
} from "@test/uploads/uploadDriver";

import { getRetryDelayMs } from "../state/scheduler/runWithRetries";

jest.useFakeTimers();

it("doubles the delay with each retry", () => {
  const delaysMs = [1, 2, 3, 4, 5].map((retryNumber) => getRetryDelayMs(retryNumber, new Error()));

  expect(delaysMs).toEqual([2_000, 4_000, 8_000, 16_000, 32_000]);
});

it("follows Retry-After up to 60 s", () => {
  const error = new ApiError({ kind: "response", status: 429, retryAfterSec: 600 });

  expect(getRetryDelayMs(1, error)).toBe(60_000);
});

it("counts down to the next attempt", async () => {
  const app = await startUploadAt30Percent();
  app.failNextParts(1);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.getProgress().retry).toEqual({ retryNumber: 1, dueAtMs: Date.now() + 2_000 });
});

it("completes when the fifth retry of a part succeeds", async () => {
  const app = await startUploadAt30Percent();
  app.failNextParts(5);

  await jest.advanceTimersByTimeAsync(80_000);

  expect(app.getUpload().state).toBe("completed");
});

it("fails after five retries of the same part", async () => {
  const app = await startUploadAt30Percent();
  app.failNextParts(6);

  await jest.advanceTimersByTimeAsync(80_000);

  expect(app.getUpload()).toMatchObject({ state: "failed", error: "retriesExhausted" });
  expect(app.getRequestedPartNumbers()).toEqual([1, 2, 3, 4, 4, 4, 4, 4, 4]);
});

it("continues at the failed part on Retry", async () => {
  const app = await startUploadAt30Percent();
  app.failNextParts(6);
  await jest.advanceTimersByTimeAsync(80_000);

  await app.sendUserEvent("retried");
  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.server.receivedPartNumbers).toEqual([1, 2, 3, 4]);
});

it("does not resend a part whose response was lost", async () => {
  const app = await startUploadAt30Percent();
  app.services.backend.loseNextResponse("uploads.putPart");

  await jest.advanceTimersByTimeAsync(10_000);

  expect(app.getRequestedPartNumbers()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

it("renews an expired upload token", async () => {
  const app = await startUploadAt30Percent();
  app.server.uploadToken = "renewed-token";

  await jest.advanceTimersByTimeAsync(10_000);

  expect(app.getUpload().state).toBe("completed");
});

it("fails without retries when the source file is gone", async () => {
  const app = await startUploadAt30Percent();
  app.services.uploads.videoStorage.files.clear();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.getUpload()).toMatchObject({ state: "failed", error: "sourceMissing" });
});

it("fails without retries when the disk is full", async () => {
  const app = await startUploadAt30Percent();
  app.services.uploads.videoStorage.isDiskFull = true;

  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.getUpload()).toMatchObject({ state: "failed", error: "diskFull" });
});

it.each([
  ["quota_exceeded", "quotaExceeded"],
  ["unsupported_mime_type", "rejected"],
])("fails without retries when the server answers %s", async (code, expectedError) => {
  const app = await startUploadDriver();
  app.services.backend.failNextRequest(
    "uploads.createUpload",
    new ApiError({ kind: "response", status: 400, code }),
  );

  await app.shareVideo();

  expect(app.getUpload()).toMatchObject({ state: "failed", error: expectedError });
});

it("starts the next upload when one fails", async () => {
  const app = await startUploadAt30Percent();
  await app.shareVideo();
  app.server.remoteUploads.clear();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.getStates()).toEqual(["failed", "uploading"]);
});

it("restarts an upload that the server has expired on Retry", async () => {
  const app = await startUploadAt30Percent();
  app.server.remoteUploads.clear();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(app.getUpload().error).toBe("expired");

  await app.sendUserEvent("retried");
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getStoredContent(app.services, "remote-2")).toEqual(buildVideoContent(100));
});
