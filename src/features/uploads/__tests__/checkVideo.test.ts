import type { IncomingVideo } from "@/services/device/uploads/IncomingVideo";
import { buildIncomingVideo } from "@test/factories/uploads";

import { getRejectionReason, getVideoMetadata } from "../state/videoImport/checkVideo";

type Overrides = Partial<IncomingVideo>;

const getMetadata = (overrides: Overrides) => getVideoMetadata(buildIncomingVideo(overrides));

it.each<[string, Overrides]>([
  ["exactly 5,368,709,120 bytes", { sizeBytes: 5_368_709_120 }],
  ["exactly 86,400 s", { durationMs: 86_400_000 }],
  ["less than a second", { durationMs: 400 }],
  ["unknown duration", { durationMs: null }],
])("accepts a video of %s", (_description, overrides) => {
  expect(getRejectionReason(getMetadata(overrides))).toBeNull();
});

it.each<[Overrides, string]>([
  [{ sizeBytes: 5_368_709_121 }, "tooLarge"],
  [{ durationMs: 86_400_001 }, "tooLong"],
  [{ sizeBytes: 0 }, "empty"],
  [{ mimeType: "image/jpeg" }, "notVideo"],
  [{ mimeType: "application/octet-stream", fileName: "report.pdf" }, "notVideo"],
])("rejects %j as %s", (overrides, expectedReason) => {
  expect(getRejectionReason(getMetadata(overrides))).toBe(expectedReason);
});

it.each([
  ["application/octet-stream", "CH01.MKV", "video/x-matroska"],
  [null, "yard.2027.mov", "video/quicktime"],
  ["video/*", "gate.mp4", "video/mp4"],
  ["video/*", "gate.dav", "video/x-unknown"],
  ["VIDEO/MP4", "gate", "video/mp4"],
])("resolves the type %s of %s to %s", (mimeType, fileName, expectedType) => {
  expect(getMetadata({ mimeType, fileName }).mimeType).toBe(expectedType);
});

it.each([
  [400, 1],
  [0, null],
])("converts a duration of %d ms to %s s", (durationMs, expectedSec) => {
  expect(getMetadata({ durationMs }).durationSec).toBe(expectedSec);
});
