import { createHash } from "node:crypto";

import { buildVideoContent } from "@test/factories/uploads";
import { disk } from "@test/uploads/fileSystemModel";
import { GIGABYTE, MEGABYTE, startPhoneModel } from "@test/uploads/phoneModel";
import { getStoredContent } from "@test/uploads/uploadDriver";
import { nativeRequests } from "@test/uploads/uploadTaskModel";

jest.useFakeTimers();

it("advances a 2 GB upload from 40% while the phone is locked for 2 minutes", async () => {
  const phone = await startPhoneModel();
  await phone.addVideo({ size: 2 * GIGABYTE });
  await phone.runForSeconds(103);
  expect(phone.app.getProgress().percent).toBe(40);

  await phone.lock();
  await phone.runForSeconds(120);
  await phone.unlock();

  expect(phone.app.getProgress().percent).toBeGreaterThan(80);
});

it("cuts each part from its own range of the video", async () => {
  const phone = await startPhoneModel();
  phone.app.server.partSize = 300;

  await phone.addVideo({ size: 1_000, content: buildVideoContent(1_000) });
  await phone.runForSeconds(3);

  expect(getStoredContent(phone.app.services, "remote-1")).toEqual(buildVideoContent(1_000));
});

it("PUTs a part with the checksum of all its blocks", async () => {
  const phone = await startPhoneModel();
  const content = buildVideoContent(3 * MEGABYTE);

  await phone.addVideo({ size: content.length, content });

  expect([...nativeRequests][0].options).toMatchObject({
    httpMethod: "PUT",
    headers: { "X-Checksum-SHA256": createHash("sha256").update(content).digest("hex") },
  });
});

it("reads at most 4 MiB at a time from a 5 GB video", async () => {
  const phone = await startPhoneModel();

  await phone.addVideo({ size: 5 * GIGABYTE });

  expect(disk.largestReadBytes).toBeGreaterThan(0);
  expect(disk.largestReadBytes).toBeLessThanOrEqual(4 * MEGABYTE);
});

it("lets a slow part take many minutes", async () => {
  const phone = await startPhoneModel();
  phone.link.bytesPerSec = 1_000;
  await phone.addVideo({ size: MEGABYTE });

  await phone.runForSeconds(600);

  expect([...nativeRequests][0].bytesSent).toBeGreaterThanOrEqual(300_000);
});

it("cancels the requests and deletes the part files on a user's pause", async () => {
  const phone = await startPhoneModel();
  await phone.addVideo({ size: 100 * MEGABYTE });

  await phone.app.sendUserEvent("pausedByUser");

  expect(nativeRequests.size).toBe(0);
  expect([...disk.files.keys()]).toEqual([`file:///documents/${phone.app.getUpload().localUri}`]);
});

it("leaves no file behind after completion", async () => {
  const phone = await startPhoneModel();
  await phone.addVideo({ size: 100 * MEGABYTE });

  await phone.runForSeconds(20);

  expect(phone.app.getUpload().state).toBe("completed");
  expect(disk.files.size).toBe(0);
});

it("fails with diskFull when no part file fits", async () => {
  const phone = await startPhoneModel();
  disk.capacityBytes = 105 * MEGABYTE;

  await phone.addVideo({ size: 100 * MEGABYTE });

  expect(phone.app.getUpload().error).toBe("diskFull");
});
