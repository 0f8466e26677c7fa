import { selectListEntries, selectMessageById, selectUnreadCount } from "@/features/messages/state";
import { type SignedInOptions, startSignedInStore, startTestStore } from "@test/startTestStore";

// Longer than the persistence throttle and the connectivity debounce, shorter than any poll.
const SETTLE_TIME_MS = 1_000;

/** Runs the requests, frames and writes to storage that are due. Requires fake timers. */
export async function flushAsyncWork() {
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

async function resolveWithTimers<Result>(promise: Promise<Result>) {
  await flushAsyncWork();
  return promise;
}

export type TestInbox = Awaited<ReturnType<typeof startInbox>>;

/** Signs in and waits for the first sync. */
export async function startInbox(options?: SignedInOptions) {
  const { user, ...firstLaunch } = await resolveWithTimers(startSignedInStore(options));
  const { services } = firstLaunch;
  let launch = firstLaunch;
  const getState = () => launch.store.getState();

  return {
    user,
    services,
    backend: services.backend,
    server: services.api.messages,
    getState,
    getListIds: () => selectListEntries(getState()).map((entry) => entry.id),
    getMessage: (messageId: string) => selectMessageById(getState(), messageId),
    getUnreadCount: () => selectUnreadCount(getState()),
    /** Dispatches action and runs the work that follows, without waiting for a held response. */
    async dispatch(action: unknown) {
      launch.store.dispatch(action);
      await flushAsyncWork();
    },
    startThunk: (thunk: unknown) => launch.store.dispatch(thunk),
    async setOnline(isOnline: boolean) {
      services.network.setNetworkType(isOnline ? "wifi" : "none");
      await flushAsyncWork();
    },
    async setActive(isActive: boolean) {
      services.appLifecycle.setActive(isActive);
      await flushAsyncWork();
    },
    terminateApp: () => launch.terminate(),
    async restartApp() {
      await flushAsyncWork();
      launch.terminate();
      launch = await resolveWithTimers(startTestStore(services));
    },
  };
}

export function getIdsNewestFirst(messages: { id: string }[]) {
  return messages.map((message) => message.id).reverse();
}
