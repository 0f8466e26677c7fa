// These helpers need Jest's fake timers.
import { createTestServices, type TestServices } from "@test/createTestServices";
import { startSignedInStore, startTestStore, type TestStore } from "@test/startTestStore";

const PERSISTENCE_DELAY_MS = 1_000;

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Signs in and waits for the requests that follow. */
export async function signInAndSettle(services = createTestServices()) {
  const testStore = await startSignedInStore({ services });
  await flushPromises();
  return testStore;
}

export async function returnToApp(services: TestServices) {
  services.appLifecycle.setActive(false);
  services.appLifecycle.setActive(true);
  await flushPromises();
}

export async function relaunchApp({ services, terminate }: TestStore) {
  await jest.advanceTimersByTimeAsync(PERSISTENCE_DELAY_MS);
  terminate();
  const testStore = await startTestStore(services);
  await flushPromises();
  return testStore;
}
