import { buildVideoContent } from "@test/factories/uploads";
import {
  getStoredContent,
  launchUploadDriver,
  startUploadAt30Percent,
  startUploadDriver,
} from "@test/uploads/uploadDriver";

jest.useFakeTimers();

it("stores the video's bytes, including a short last part", async () => {
  const app = await startUploadDriver();

  await app.shareVideo({ sizeBytes: 95 });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getStoredContent(app.services, app.getUpload().remoteUploadId)).toEqual(
    buildVideoContent(95),
  );
});

it("completes only once the server confirms the assembly", async () => {
  const app = await startUploadAt30Percent();
  const confirmAssembly = app.services.backend.holdNextResponse("uploads.completeUpload");
  await jest.advanceTimersByTimeAsync(7_000);
  expect(app.getProgress()).toMatchObject({ status: "completing", percent: 99 });

  confirmAssembly();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getProgress()).toMatchObject({ status: "completed", percent: 100 });
});

it("reports speed and remaining time", async () => {
  const app = await startUploadAt30Percent();

  expect(app.getProgress()).toMatchObject({ bytesPerSec: 10, remainingSec: 7 });
});

it("starts the second upload when the first completes", async () => {
  const app = await startUploadAt30Percent();
  await app.shareVideo();
  expect(app.getStates()).toEqual(["uploading", "queued"]);

  await jest.advanceTimersByTimeAsync(7_000);

  expect(app.getStates()).toEqual(["completed", "uploading"]);
});

it("gives a resumed upload its turn back", async () => {
  const app = await startUploadAt30Percent();
  await app.shareVideo({ sizeBytes: 20 });
  await app.sendUserEvent("pausedByUser");

  await app.sendUserEvent("resumed");
  await jest.advanceTimersByTimeAsync(6_000);

  expect(app.getProgress(0).percent).toBe(90);
  expect(app.getProgress(1)).toMatchObject({ status: "waitingForTurn", percent: 0 });
});

it("sends nothing while paused by the user", async () => {
  const app = await startUploadAt30Percent();

  await app.sendUserEvent("pausedByUser");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.server.receivedPartNumbers).toEqual([1, 2, 3]);
});

it("resumes at the first missing part after a relaunch", async () => {
  const app = await startUploadAt30Percent();
  await app.persistAndTerminate();

  await launchUploadDriver(app.services);
  await jest.advanceTimersByTimeAsync(7_000);

  expect(app.server.receivedPartNumbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

it("follows the server's list of parts when it resumes", async () => {
  const app = await startUploadAt30Percent();
  await app.sendUserEvent("pausedByUser");
  app.server.remoteUploads.get("remote-1")!.parts.delete(2);

  await app.sendUserEvent("resumed");
  await jest.advanceTimersByTimeAsync(2_000);

  expect(app.server.receivedPartNumbers).toEqual([1, 2, 3, 2, 4]);
});

describe("cancelling", () => {
  it("aborts the upload on the server", async () => {
    const app = await startUploadAt30Percent();

    await app.sendUserEvent("cancelled");

    expect(app.server.remoteUploads.size).toBe(0);
  });

  it("reaches the server after a relaunch when it happened offline", async () => {
    const app = await startUploadAt30Percent();
    await app.setNetworkType("none");
    await app.sendUserEvent("cancelled");
    await app.persistAndTerminate();
    const relaunchedApp = await launchUploadDriver(app.services);
    expect(relaunchedApp.getProgress().status).toBe("cancelling");

    await relaunchedApp.setNetworkType("cellular");

    expect(app.server.remoteUploads.size).toBe(0);
  });

  it("aborts an upload whose creation response was lost", async () => {
    const app = await startUploadDriver();
    app.services.backend.loseNextResponse("uploads.createUpload");
    await app.shareVideo();

    await app.sendUserEvent("cancelled");

    expect(app.server.remoteUploads.size).toBe(0);
  });
});

describe("the copy of the video", () => {
  it("is deleted on completion", async () => {
    const app = await startUploadAt30Percent();

    await jest.advanceTimersByTimeAsync(7_000);

    expect(app.services.uploads.videoStorage.files.size).toBe(0);
  });

  it("is deleted on cancellation", async () => {
    const app = await startUploadAt30Percent();

    await app.sendUserEvent("cancelled");

    expect(app.services.uploads.videoStorage.files.size).toBe(0);
  });

  it("is the only file that a launch keeps", async () => {
    const app = await startUploadAt30Percent();
    const { files } = app.services.uploads.videoStorage;
    files.set("uploads/unreferenced", new Uint8Array(1));
    await app.persistAndTerminate();

    await launchUploadDriver(app.services);

    expect([...files.keys()]).toEqual([app.getUpload().localUri]);
  });
});
