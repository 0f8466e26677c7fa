import type { ApiClient } from "./apiClient";
import type { Snooze, SnoozeDuration } from "./schema";

export interface SnoozesApi {
  listSnoozes(): Promise<Snooze[]>;
  snoozeCamera(cameraId: string, durationMinutes: SnoozeDuration): Promise<Snooze>;
  endSnooze(cameraId: string): Promise<void>;
}

export function createSnoozesApi({ http }: ApiClient): SnoozesApi {
  return {
    listSnoozes: async () => (await http.get<Snooze[]>("/snoozes")).data,
    snoozeCamera: async (cameraId, durationMinutes) =>
      (await http.put<Snooze>(`/snoozes/${cameraId}`, { durationMinutes })).data,
    async endSnooze(cameraId) {
      await http.delete(`/snoozes/${cameraId}`);
    },
  };
}
