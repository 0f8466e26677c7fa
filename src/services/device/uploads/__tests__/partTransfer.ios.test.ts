import { wifiOnlyChanged } from "@/features/settings/state";
import { disk } from "@test/uploads/fileSystemModel";
import { GIGABYTE, MEGABYTE, startPhoneModel } from "@test/uploads/phoneModel";
import { launchUploadDriver } from "@test/uploads/uploadDriver";
import { nativeRequests } from "@test/uploads/uploadTaskModel";

import { IOS_RESERVED_DISK_BYTES } from "../expoPartTransfer";

jest.useFakeTimers();

const TEN_PARTS = 160 * MEGABYTE;

it("sends the next upload too while the phone is locked", async () => {
  const phone = await startPhoneModel();
  await phone.addVideo({ size: TEN_PARTS });
  await phone.addVideo({ size: TEN_PARTS });

  await phone.lock();
  await phone.runForSeconds(60);
  await phone.unlock();

  expect(phone.app.getStates()).toEqual(["completed", "completed"]);
});

it("keeps as many parts enqueued as fit beside the reserved disk space", async () => {
  const phone = await startPhoneModel();
  disk.capacityBytes = GIGABYTE + IOS_RESERVED_DISK_BYTES + TEN_PARTS;
  await phone.addVideo({ size: GIGABYTE });

  await phone.runForSeconds(30);

  expect(nativeRequests.size).toBe(10);
});

it("completes one part at a time with less free space than the reserve", async () => {
  const phone = await startPhoneModel();
  disk.capacityBytes = TEN_PARTS + 50 * MEGABYTE;
  await phone.addVideo({ size: TEN_PARTS });

  await phone.runForSeconds(21);

  expect(phone.app.getUpload().state).toBe("completed");
});

it("shows paused and leaves the requests enqueued while offline", async () => {
  const phone = await startPhoneModel();
  await phone.addVideo({ size: TEN_PARTS });
  const enqueuedRequests = [...nativeRequests];

  await phone.app.setNetworkType("none");

  expect(phone.app.getUpload().state).toBe("paused");
  expect(enqueuedRequests.every((request) => nativeRequests.has(request))).toBe(true);
});

it("uses no mobile data while suspended after Wi-Fi only is turned on", async () => {
  const phone = await startPhoneModel();
  await phone.addVideo({ size: TEN_PARTS });
  phone.app.store.dispatch(wifiOnlyChanged(true));
  await phone.lock();

  // A suspended app receives no network event.
  phone.app.services.network.getCurrentNetworkType = () => "cellular";
  await phone.runForSeconds(60);

  expect(nativeRequests.size).toBe(10);
  expect(phone.link.cellularBytes).toBe(0);
});

it("sends an upload that waits for Wi-Fi when Wi-Fi appears while suspended", async () => {
  const phone = await startPhoneModel();
  phone.app.store.dispatch(wifiOnlyChanged(true));
  await phone.app.setNetworkType("cellular");
  await phone.addVideo({ size: TEN_PARTS });
  await phone.lock();

  phone.app.services.network.getCurrentNetworkType = () => "wifi";
  await phone.runForSeconds(60);

  expect(phone.app.server.receivedPartNumbers).toHaveLength(10);
});

describe("after the system has terminated the app", () => {
  async function terminateDuringUpload() {
    const phone = await startPhoneModel();
    await phone.addVideo({ size: TEN_PARTS });
    nativeRequests.forEach((request) => (request.callbacks = null));
    await phone.app.persistAndTerminate();
    return phone;
  }

  it("learns at launch that the requests have finished", async () => {
    const phone = await terminateDuringUpload();
    await phone.runForSeconds(60);

    const relaunchedApp = await launchUploadDriver(phone.app.services);

    expect(relaunchedApp.getUpload().state).toBe("completed");
  });

  it("sends nothing once the user pauses the relaunched app's upload", async () => {
    const phone = await terminateDuringUpload();
    const relaunchedApp = await launchUploadDriver(phone.app.services);

    await relaunchedApp.sendUserEvent("pausedByUser");
    await phone.runForSeconds(60);

    expect(relaunchedApp.server.receivedPartNumbers).toEqual([]);
  });
});

it.each([
  { capacityBytes: Infinity, expectedCount: 0 },
  { capacityBytes: 2 * TEN_PARTS, expectedCount: 1 },
])(
  "reports $expectedCount interruptions when locked with a disk of $capacityBytes bytes",
  async ({ capacityBytes, expectedCount }) => {
    const phone = await startPhoneModel();
    disk.capacityBytes = capacityBytes;
    await phone.addVideo({ size: TEN_PARTS });

    await phone.lock();
    await phone.runForSeconds(300);

    expect(phone.app.services.uploads.notifier.getDisplayedNotifications()).toHaveLength(
      expectedCount,
    );
  },
);
