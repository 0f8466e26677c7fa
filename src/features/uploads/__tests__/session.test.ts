import { expireSession, sessionStarted, signOut } from "@/features/auth/state";
import { buildUser } from "@test/factories/users";
import {
  addIncomingVideo,
  createUploadTestServices,
  launchUploadDriver,
  startUploadAt30Percent,
  startUploadDriver,
} from "@test/uploads/uploadDriver";

import { cancelUnfinishedUploads } from "../state";

jest.useFakeTimers();

describe("sharing", () => {
  it("queues the videos that launched the app, in order", async () => {
    const services = createUploadTestServices();
    const videos = ["a.mp4", "b.mp4"].map((fileName) => addIncomingVideo(services, { fileName }));
    services.uploads.shareReceiver.emitShare({ videos, failure: null });

    const app = await launchUploadDriver(services);

    expect(app.getUploads().map(({ fileName }) => fileName)).toEqual(["a.mp4", "b.mp4"]);
  });

  it("keeps a video shared while signed out until a sign-in after a relaunch", async () => {
    const app = await launchUploadDriver();
    await app.shareVideo();
    await app.persistAndTerminate();
    const relaunchedApp = await launchUploadDriver(app.services);

    relaunchedApp.store.dispatch(sessionStarted({ user: buildUser() }));

    expect(relaunchedApp.getUpload()).toMatchObject({ state: "uploading", userId: "user-1" });
  });

  it("asks a signed-out user to sign in", async () => {
    const app = await launchUploadDriver();

    await app.shareVideo();

    expect(app.services.toast.showInfo).toHaveBeenCalledWith("Sign in to upload the shared video.");
  });

  it("keeps neither a record nor a copy of a rejected video", async () => {
    const app = await startUploadDriver();

    await app.shareVideo({ sizeBytes: 6 * 1024 ** 3 });

    expect(app.getUploads()).toEqual([]);
    expect(app.services.uploads.videoStorage.files.size).toBe(0);
  });
});

describe("after the session expires", () => {
  it("sends nothing", async () => {
    const app = await startUploadAt30Percent();

    app.store.dispatch(expireSession());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.server.receivedPartNumbers).toEqual([1, 2, 3]);
  });

  it("continues when the same user signs in", async () => {
    const app = await startUploadAt30Percent();
    app.store.dispatch(expireSession());

    app.store.dispatch(sessionStarted({ user: buildUser() }));
    await jest.advanceTimersByTimeAsync(7_000);

    expect(app.getUpload().state).toBe("completed");
  });

  it("discards the upload and its video when another user signs in", async () => {
    const app = await startUploadAt30Percent();
    app.store.dispatch(expireSession());

    app.store.dispatch(sessionStarted({ user: buildUser({ id: "user-2" }) }));

    expect(app.getUploads()).toEqual([]);
    expect(app.services.uploads.videoStorage.files.size).toBe(0);
  });
});

describe("signing out", () => {
  it("leaves no abort for the next user's session to send", async () => {
    const app = await startUploadAt30Percent();
    await app.setNetworkType("none");
    await app.store.dispatch(cancelUnfinishedUploads());
    await app.store.dispatch(signOut());

    app.store.dispatch(sessionStarted({ user: buildUser({ id: "user-2" }) }));
    await app.setNetworkType("wifi");

    expect(app.services.backend.receivedOperations).not.toContain("uploads.abortUpload");
  });

  it("can abort every unfinished upload first", async () => {
    const app = await startUploadAt30Percent();
    await app.shareVideo();

    await app.store.dispatch(cancelUnfinishedUploads());

    expect(app.server.remoteUploads.size).toBe(0);
  });

  it("removes the uploads and their videos from the phone", async () => {
    const app = await startUploadAt30Percent();

    await app.store.dispatch(signOut());

    expect(app.getUploads()).toEqual([]);
    expect(app.services.uploads.videoStorage.files.size).toBe(0);
  });
});
