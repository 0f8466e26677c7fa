import { waitFor } from "@testing-library/react-native";

import { selectAuthStatus, selectCurrentUser } from "@/features/auth/state";
import { startSignedInStore, startTestStore } from "@test/startTestStore";

/** Signs in and terminates the app once the user is stored. */
async function storeSession() {
  const { services, user, terminate } = await startSignedInStore();
  await waitFor(() => expect(services.storage.items.get("watchpost.auth")).toContain(user.email));
  terminate();
  return { services, user };
}

afterEach(() => jest.useRealTimers());

it("stores every slice with its version", async () => {
  const { services } = await storeSession();

  const versions = [...services.storage.items.values()].map((json) => JSON.parse(json).version);

  expect(new Set(versions)).toEqual(new Set([1]));
});

it("restores the other slices when one is unreadable", async () => {
  const { services, user } = await storeSession();
  services.storage.items.set("watchpost.messageCache", '{"version":1,"val');

  const { store } = await startTestStore(services);

  expect(selectCurrentUser(store.getState())).toEqual(user);
});

it("reports an unreadable slice", async () => {
  const { services } = await storeSession();
  services.storage.items.set("watchpost.messageCache", '{"version":1,"val');

  await startTestStore(services);

  expect(services.crashReporter.recordedErrors).toEqual([expect.any(SyntaxError)]);
});

it("restores a slice whose first read fails", async () => {
  const { services, user } = await storeSession();
  jest.spyOn(services.storage, "getItem").mockRejectedValueOnce(new Error("Database is locked"));

  const { store } = await startTestStore(services);

  expect(selectCurrentUser(store.getState())).toEqual(user);
});

it("keeps the session through a background launch before the first unlock", async () => {
  const { services, user } = await storeSession();
  jest.useFakeTimers();
  services.appLifecycle.setActive(false);
  const getItem = jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("Encrypted"));
  const launch = startTestStore(services);
  await jest.advanceTimersByTimeAsync(60_000);

  getItem.mockRestore();
  services.appLifecycle.setActive(true);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(selectCurrentUser((await launch).store.getState())).toEqual(user);
});

it("starts signed out when the storage stays unreadable in the foreground", async () => {
  const { services } = await storeSession();
  jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("Database is corrupt"));

  const { store } = await startTestStore(services);

  expect(selectAuthStatus(store.getState())).toBe("signedOut");
});
