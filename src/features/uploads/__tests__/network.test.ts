import { wifiOnlyChanged } from "@/features/settings/state";
import { startUploadAt30Percent, startUploadDriver } from "@test/uploads/uploadDriver";

jest.useFakeTimers();

it("pauses when the network is lost", async () => {
  const app = await startUploadAt30Percent();

  await app.setNetworkType("none");

  expect(app.getProgress()).toMatchObject({
    status: "waitingForNetwork",
    upload: { state: "paused" },
  });
});

it("resumes by itself, with no less progress, when the network returns", async () => {
  const app = await startUploadAt30Percent();
  await app.setNetworkType("none");
  const pausedPercent = app.getProgress().percent;

  await app.setNetworkType("wifi");

  expect(app.getUpload().state).toBe("uploading");
  expect(app.getProgress().percent).toBeGreaterThanOrEqual(pausedPercent);
});

it("uses no retry for a part that fails before the disconnection is reported", async () => {
  const app = await startUploadAt30Percent();
  await jest.advanceTimersByTimeAsync(900);

  app.services.network.setNetworkType("none");
  await jest.advanceTimersByTimeAsync(200);

  expect(app.getProgress()).toMatchObject({ retry: null, upload: { partsDone: [1, 2, 3] } });
});

it("keeps a user's pause when the network returns", async () => {
  const app = await startUploadAt30Percent();
  await app.setNetworkType("none");
  await app.sendUserEvent("pausedByUser");

  await app.setNetworkType("wifi");

  expect(app.getProgress().status).toBe("pausedByUser");
});

it("leaves a new upload queued while offline", async () => {
  const app = await startUploadDriver();
  await app.setNetworkType("none");

  await app.shareVideo();

  expect(app.getProgress()).toMatchObject({
    status: "waitingForNetwork",
    upload: { state: "queued" },
  });
});

describe("with Wi-Fi only", () => {
  async function startUploadWaitingForWifi() {
    const app = await startUploadAt30Percent();
    app.store.dispatch(wifiOnlyChanged(true));
    await app.setNetworkType("cellular");
    return app;
  }

  it("waits in the queue on mobile data", async () => {
    const app = await startUploadWaitingForWifi();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getProgress()).toMatchObject({
      status: "waitingForWifi",
      upload: { state: "queued" },
    });
    expect(app.server.receivedPartNumbers).toEqual([1, 2, 3]);
  });

  it("continues when Wi-Fi returns", async () => {
    const app = await startUploadWaitingForWifi();

    await app.setNetworkType("wifi");
    await jest.advanceTimersByTimeAsync(7_000);

    expect(app.getUpload().state).toBe("completed");
  });

  it("continues on mobile data when the setting is turned off", async () => {
    const app = await startUploadWaitingForWifi();

    app.store.dispatch(wifiOnlyChanged(false));
    await jest.advanceTimersByTimeAsync(7_000);

    expect(app.getUpload().state).toBe("completed");
  });

  it("queries the network before each part, in case its change event was missed", async () => {
    const app = await startUploadDriver();
    app.store.dispatch(wifiOnlyChanged(true));
    await app.shareVideo();

    app.services.network.getNetworkType = async () => "cellular";
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.getRequestedPartNumbers()).toEqual([1]);
  });
});
