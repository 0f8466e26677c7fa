import { buildUpload } from "@test/factories/uploads";

import { transitionUpload, type UploadEvent } from "../state/transitionUpload";

const UPLOADS = {
  queued: buildUpload({ state: "queued" }),
  uploading: buildUpload({ state: "uploading" }),
  pausedByUser: buildUpload({ state: "paused", pauseReason: "user" }),
  pausedByNetwork: buildUpload({ state: "paused", pauseReason: "network" }),
  failed: buildUpload({ state: "failed", error: "retriesExhausted" }),
  completed: buildUpload({ state: "completed" }),
  cancelled: buildUpload({ state: "cancelled" }),
};

const UNFINISHED = ["queued", "uploading", "pausedByUser", "pausedByNetwork", "failed"];

it.each<[UploadEvent, string[], string]>([
  [{ type: "started" }, ["queued", "pausedByNetwork"], "uploading"],
  [{ type: "networkLost" }, ["uploading"], "paused"],
  [{ type: "wifiRequired" }, ["uploading", "pausedByNetwork"], "queued"],
  [{ type: "pausedByUser" }, ["uploading", "pausedByNetwork"], "paused"],
  [{ type: "resumed" }, ["pausedByUser"], "uploading"],
  [{ type: "retried" }, ["failed"], "uploading"],
  [{ type: "failed", error: "retriesExhausted" }, ["uploading"], "failed"],
  [
    { type: "failed", error: "sourceMissing" },
    ["queued", "uploading", "pausedByNetwork"],
    "failed",
  ],
  [{ type: "cancelled" }, UNFINISHED, "cancelled"],
  [{ type: "completed", completedAt: "2027-01-06T10:00:00Z" }, UNFINISHED, "completed"],
])("%j moves exactly %j to %s", (event, sourceNames, targetState) => {
  const transitions = Object.entries(UPLOADS)
    .filter(([, upload]) => transitionUpload(upload, event) !== upload)
    .map(([name, upload]) => [name, transitionUpload(upload, event).state]);

  expect(transitions).toEqual(sourceNames.map((name) => [name, targetState]));
});

it("keeps the progress when a failed upload is retried", () => {
  const progress = { remoteUploadId: "remote-1", partsDone: [1], bytesSent: 10 };

  const upload = transitionUpload({ ...UPLOADS.failed, ...progress }, { type: "retried" });

  expect(upload).toMatchObject({ ...progress, error: null });
});
