import type { BackgroundTaskOptions } from "react-native-background-actions";

/** Models react-native-background-actions. `options` is null unless its service is running. */
export const backgroundService = {
  options: null as BackgroundTaskOptions | null,
  isRunning: () => backgroundService.options !== null,
  async start(task: () => Promise<void>, options: BackgroundTaskOptions) {
    backgroundService.options = options;
    void task().then(backgroundService.stop);
  },
  async updateNotification(changes: Partial<BackgroundTaskOptions>) {
    if (backgroundService.options === null) {
      throw new Error("A BackgroundAction must be running before updating the notification");
    }
    Object.assign(backgroundService.options, changes);
  },
  async stop() {
    backgroundService.options = null;
  },
};

beforeEach(backgroundService.stop);
