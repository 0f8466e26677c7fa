import { signIn } from "@/features/auth/state";
import type { Message, User } from "@/services/api/schema";
import { type AppStore, createAppStore } from "@/store/createAppStore";

import { createTestServices, type TestServices } from "./createTestServices";
import { buildUser } from "./factories/users";

export const TEST_PASSWORD = "test-password";

export interface TestStore {
  store: AppStore;
  services: TestServices;
  /** Ends the app's process: stops its features and discards its later writes to storage. */
  terminate: () => void;
}

export interface SignedInOptions {
  services?: TestServices;
  user?: User;
  messages?: Message[];
}

const runningStores = new Set<TestStore>();

afterEach(() => runningStores.forEach((testStore) => testStore.terminate()));

/** Launches the app without rendering it. Passing the services of a terminated store relaunches it. */
export async function startTestStore(services = createTestServices()): Promise<TestStore> {
  let isTerminated = false;
  const storage = {
    getItem: (key: string) => services.storage.getItem(key),
    setItem: async (key: string, value: string) => {
      if (!isTerminated) {
        await services.storage.setItem(key, value);
      }
    },
  };
  const { store, startup } = createAppStore({ ...services, storage });
  const stopFeatures = await startup;

  const testStore: TestStore = {
    store,
    services,
    terminate() {
      isTerminated = true;
      runningStores.delete(testStore);
      stopFeatures();
    },
  };
  runningStores.add(testStore);
  return testStore;
}

export async function startSignedInStore({
  services = createTestServices(),
  user = buildUser(),
  messages = [],
}: SignedInOptions = {}): Promise<TestStore & { user: User }> {
  services.api.auth.addAccount({ user, password: TEST_PASSWORD });
  services.api.messages.addMessages(messages);
  const testStore = await startTestStore(services);
  await testStore.store.dispatch(signIn({ email: user.email, password: TEST_PASSWORD }));
  return { ...testStore, user };
}
