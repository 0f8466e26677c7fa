import {
  launchUploadDriver,
  startUploadAt30Percent,
  type UploadDriver,
} from "@test/uploads/uploadDriver";

import { resumeUploadsInBackground } from "../state";
import { MAX_NETWORK_WAIT_MS } from "../state/background/startBackgroundExecution";
import { INTERRUPTION_DELAY_SEC } from "../state/background/startUploadNotifications";

jest.useFakeTimers();

function getNotificationTitles({ services }: UploadDriver) {
  return services.uploads.notifier.getDisplayedNotifications().map(({ title }) => title);
}

describe("background execution", () => {
  it("shows the current upload's progress", async () => {
    const { services } = await startUploadAt30Percent();

    expect(services.uploads.backgroundExecution.notification?.body).toMatch(
      /^gate\.mp4 · [23]\d%$/,
    );
  });

  it("stops when the queue is empty", async () => {
    const { services } = await startUploadAt30Percent();

    await jest.advanceTimersByTimeAsync(8_000);

    expect(services.uploads.backgroundExecution.notification).toBeNull();
  });

  it("waits for the network for a limited time", async () => {
    const app = await startUploadAt30Percent();
    const { backgroundExecution } = app.services.uploads;
    app.services.appLifecycle.setActive(false);
    await app.setNetworkType("none");
    await jest.advanceTimersByTimeAsync(MAX_NETWORK_WAIT_MS - 5_000);
    expect(backgroundExecution.notification?.body).toBe("gate.mp4 · Waiting for a connection");

    await jest.advanceTimersByTimeAsync(10_000);

    expect(backgroundExecution.notification).toBeNull();
  });

  it("is not started from the background", async () => {
    const app = await startUploadAt30Percent();
    await app.persistAndTerminate();
    app.services.appLifecycle.setActive(false);

    await launchUploadDriver(app.services);

    expect(app.services.uploads.backgroundExecution.startCount).toBe(1);
  });
});

describe("the periodic task", () => {
  it("is registered only while an upload is unfinished", async () => {
    const { services } = await startUploadAt30Percent();
    expect(services.uploads.backgroundExecution.isResumeTaskEnabled).toBe(true);

    await jest.advanceTimersByTimeAsync(7_000);

    expect(services.uploads.backgroundExecution.isResumeTaskEnabled).toBe(false);
  });

  it("stays pending until the upload of a terminated app is complete", async () => {
    const app = await startUploadAt30Percent();
    await app.persistAndTerminate();
    app.services.appLifecycle.setActive(false);
    const headlessApp = await launchUploadDriver(app.services);

    const statesAtEnd = headlessApp.store
      .dispatch(resumeUploadsInBackground())
      .then(headlessApp.getStates);
    await jest.advanceTimersByTimeAsync(9_000);

    expect(await statesAtEnd).toEqual(["completed"]);
  });
});

describe("a local notification", () => {
  it.each([
    { isActive: false, expectedTitles: ["Upload failed"] },
    { isActive: true, expectedTitles: [] },
  ])(
    "reports a failure only in the background (isActive=$isActive)",
    async ({ isActive, expectedTitles }) => {
      const app = await startUploadAt30Percent();
      app.services.appLifecycle.setActive(isActive);
      app.failNextParts(6);

      await jest.advanceTimersByTimeAsync(80_000);

      expect(getNotificationTitles(app)).toEqual(expectedTitles);
    },
  );

  it("reports an upload that the system stopped", async () => {
    const app = await startUploadAt30Percent();

    app.terminate();
    await jest.advanceTimersByTimeAsync(INTERRUPTION_DELAY_SEC * 1000);

    expect(getNotificationTitles(app)).toEqual(["Upload interrupted"]);
  });

  it("does not appear during a long upload", async () => {
    const app = await startUploadAt30Percent();
    app.services.uploads.partTransfer.partDurationMs = 600_000;

    await jest.advanceTimersByTimeAsync(2 * INTERRUPTION_DELAY_SEC * 1000);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it("does not appear after completion", async () => {
    const app = await startUploadAt30Percent();

    await jest.advanceTimersByTimeAsync(2 * INTERRUPTION_DELAY_SEC * 1000);

    expect(getNotificationTitles(app)).toEqual([]);
  });
});
