import type { PushPayload, Snooze } from "@/services/api/schema";

const HOUR_MS = 3_600_000;

export function buildPushPayload(overrides: Partial<PushPayload> = {}): PushPayload {
  return { messageId: "1", type: "no_helmet", severity: "critical", imageUrls: [], ...overrides };
}

export function buildSnooze(overrides: Partial<Snooze> = {}): Snooze {
  return {
    cameraId: "camera-1",
    cameraName: "North fence",
    endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    ...overrides,
  };
}
