import type { UploadNotification, UploadNotifier } from "@/services/device/uploads/UploadNotifier";

export interface FakeUploadNotifier extends UploadNotifier {
  getDisplayedNotifications(): UploadNotification[];
  emitTap(): void;
}

export function createFakeUploadNotifier(): FakeUploadNotifier {
  const entries = new Map<string, { notification: UploadNotification; dueAtMs: number }>();
  const tapListeners = new Set<() => void>();

  async function scheduleNotification(
    notification: UploadNotification,
    delaySec: number,
  ): Promise<void> {
    entries.set(notification.id, { notification, dueAtMs: Date.now() + delaySec * 1000 });
  }

  return {
    scheduleNotification,
    showNotification: (notification) => scheduleNotification(notification, 0),
    removeNotification: async (id) => void entries.delete(id),
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    emitTap: () => tapListeners.forEach((listener) => listener()),
    getDisplayedNotifications: () =>
      [...entries.values()]
        .filter(({ dueAtMs }) => dueAtMs <= Date.now())
        .map(({ notification }) => notification),
  };
}
