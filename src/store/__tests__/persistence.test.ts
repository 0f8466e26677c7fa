import { waitFor } from "@testing-library/react-native";

import { selectCurrentUser } from "@/features/auth/state";
import { startSignedInStore, startTestStore } from "@test/startTestStore";

/** Signs in and terminates the app once the user is stored. */
async function storeSession() {
  const { services, user, terminate } = await startSignedInStore();
  await waitFor(() => expect(services.storage.items.get("watchpost.auth")).toContain(user.email));
  terminate();
  return { services, user };
}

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
