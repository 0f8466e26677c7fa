import { backgroundService } from "@test/uploads/backgroundActionsModel";
import { MEGABYTE, startPhoneModel } from "@test/uploads/phoneModel";
import { nativeRequests } from "@test/uploads/uploadTaskModel";

jest.useFakeTimers();

/** The upload has ten parts and takes 20 seconds. */
async function startUpload() {
  const phone = await startPhoneModel();
  await phone.addVideo({ size: 160 * MEGABYTE });
  return phone;
}

it("keeps two parts in flight", async () => {
  const phone = await startUpload();

  await phone.runForSeconds(5);

  expect(nativeRequests.size).toBe(2);
});

it("runs a dataSync service with a progress notification", async () => {
  const phone = await startUpload();

  await phone.runForSeconds(10);

  expect(backgroundService.options).toMatchObject({
    foregroundServiceType: ["dataSync"],
    taskDesc: "gate.mp4 · 50%",
    progressBar: { max: 100, value: 50 },
  });
});

it("stops the service after the last upload", async () => {
  const phone = await startUpload();
  await phone.lock();

  await phone.runForSeconds(25);

  expect(backgroundService.isRunning()).toBe(false);
});

it("keeps the service running through a backoff while locked", async () => {
  const phone = await startUpload();
  phone.app.failNextParts(6);
  await phone.lock();

  await phone.runForSeconds(60);

  expect(phone.app.getUpload().state).toBe("completed");
});

it("keeps the service running through a network outage while locked", async () => {
  const phone = await startUpload();
  await phone.lock();
  await phone.app.setNetworkType("none");
  await phone.runForSeconds(120);

  await phone.app.setNetworkType("wifi");
  await phone.runForSeconds(25);

  expect(phone.app.getUpload().state).toBe("completed");
});

it("makes no progress while locked once the system has stopped the service", async () => {
  const phone = await startUpload();
  await phone.lock();

  await backgroundService.stop();
  await phone.runForSeconds(30);

  expect(phone.app.server.receivedPartNumbers).toEqual([]);
});

it("restarts a service that the system stopped when the app returns", async () => {
  const phone = await startUpload();
  await phone.lock();
  await phone.runForSeconds(2);
  await backgroundService.stop();
  await phone.runForSeconds(3_600);

  await phone.unlock();
  await phone.runForSeconds(2);

  expect(backgroundService.isRunning()).toBe(true);
});

it("retries a part whose connection has been idle for 60 s", async () => {
  const phone = await startUpload();
  phone.link.bytesPerSec = 0;

  await phone.runForSeconds(60);

  expect(phone.app.getProgress().retry?.retryNumber).toBe(1);
});
