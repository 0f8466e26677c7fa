import { addMinutes } from "date-fns/addMinutes";

import type { Snooze } from "@/services/api/schema";
import type { SnoozesApi } from "@/services/api/snoozesApi";

import type { FakeBackend } from "./fakeBackend";

export interface FakeSnoozesApi extends SnoozesApi {
  /** The server's snoozes, ended ones included. */
  snoozes: Snooze[];
  /** Names by camera id. A camera without an entry is named by its id. */
  cameraNames: Record<string, string>;
}

export function createFakeSnoozesApi(backend: FakeBackend): FakeSnoozesApi {
  function removeSnooze(cameraId: string): void {
    api.snoozes = api.snoozes.filter((snooze) => snooze.cameraId !== cameraId);
  }

  const api: FakeSnoozesApi = {
    snoozes: [],
    cameraNames: {},
    listSnoozes: () =>
      backend.handleRequest("snoozes.listSnoozes", () =>
        api.snoozes.filter(({ endsAt }) => Date.parse(endsAt) > Date.now()),
      ),
    snoozeCamera: (cameraId, durationMinutes) =>
      backend.handleRequest("snoozes.snoozeCamera", () => {
        const snooze = {
          cameraId,
          cameraName: api.cameraNames[cameraId] ?? cameraId,
          endsAt: addMinutes(Date.now(), durationMinutes).toISOString(),
        };
        removeSnooze(cameraId);
        api.snoozes.push(snooze);
        return snooze;
      }),
    endSnooze: (cameraId) =>
      backend.handleRequest("snoozes.endSnooze", () => removeSnooze(cameraId)),
  };
  return api;
}
