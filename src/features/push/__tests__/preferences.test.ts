import { signOut } from "@/features/auth/state";
import {
  loadPreferences,
  selectIsPushUnavailable,
  selectPreferences,
  selectPreferencesStatus,
  setEventTypeEnabled,
  setPushEnabled,
} from "@/features/push/state";
import { ApiError } from "@/services/api/ApiError";
import type { Preferences } from "@/services/api/schema";
import { createTestServices } from "@test/createTestServices";

import { flushPromises, relaunchApp, returnToApp, signInAndSettle } from "./helpers";

const UPDATE_OPERATION = "preferences.updatePreferences";

function getDisabledTypes(preferences: Preferences | null) {
  return preferences?.types.filter(({ enabled }) => !enabled).map(({ type }) => type);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("shows a change before the server confirms it", async () => {
  const { store, services } = await signInAndSettle();
  services.backend.holdNextResponse(UPDATE_OPERATION);

  void store.dispatch(setEventTypeEnabled({ type: "running", enabled: false }));

  expect(getDisabledTypes(selectPreferences(store.getState()))).toEqual(["running"]);
});

it("reverts only the change that could not be saved", async () => {
  const { store, services } = await signInAndSettle();
  services.backend.failNextRequest(UPDATE_OPERATION);

  const failedChange = store.dispatch(setEventTypeEnabled({ type: "running", enabled: false }));
  const savedChange = store.dispatch(setEventTypeEnabled({ type: "zone_exit", enabled: false }));
  await expect(failedChange).rejects.toBeInstanceOf(ApiError);
  await savedChange;

  expect(getDisabledTypes(selectPreferences(store.getState()))).toEqual(["zone_exit"]);
});

it("does not undo the master switch with a change made while it is being saved", async () => {
  const { store, services } = await signInAndSettle();

  await Promise.all([
    store.dispatch(setPushEnabled(false)),
    store.dispatch(setEventTypeEnabled({ type: "running", enabled: false })),
  ]);

  expect(services.api.preferences.preferences.pushEnabled).toBe(false);
});

it("keeps a type that was changed on another phone", async () => {
  const { store, services } = await signInAndSettle();
  await services.api.preferences.updatePreferences({
    pushEnabled: true,
    types: [{ type: "zone_exit", enabled: false }],
  });

  await store.dispatch(setEventTypeEnabled({ type: "running", enabled: false }));

  expect(getDisabledTypes(services.api.preferences.preferences)).toEqual(["zone_exit", "running"]);
});

it("ignores a response that is older than a saved change", async () => {
  const { store, services } = await signInAndSettle();
  const releaseResponse = services.backend.holdNextResponse("preferences.getPreferences");
  const loading = store.dispatch(loadPreferences());

  await store.dispatch(setPushEnabled(false));
  releaseResponse();
  await loading;

  expect(selectPreferences(store.getState())?.pushEnabled).toBe(false);
});

it("discards a queued change at sign-out", async () => {
  const { store, services } = await signInAndSettle();
  services.backend.holdNextResponse(UPDATE_OPERATION);
  void store.dispatch(setPushEnabled(false));
  const queuedResult = store.dispatch(setPushEnabled(true)).catch((error: unknown) => error);

  await store.dispatch(signOut());
  await flushPromises();

  expect(await queuedResult).toMatchObject({ isSessionEnded: true });
  expect(selectPreferences(store.getState())).toBeNull();
});

it("reports push as unavailable after the master switch was turned off elsewhere", async () => {
  const { store, services } = await signInAndSettle();
  await services.api.preferences.updatePreferences({ pushEnabled: false, types: [] });

  await returnToApp(services);

  expect(selectIsPushUnavailable(store.getState())).toBe(true);
});

it("has the status failed when the first load fails", async () => {
  const services = createTestServices();
  services.backend.failNextRequest("preferences.getPreferences");

  const { store } = await signInAndSettle(services);

  expect(selectPreferencesStatus(store.getState())).toBe("failed");
});

it("shows the cached preferences after a launch without the server", async () => {
  const testStore = await signInAndSettle();
  testStore.services.backend.isServerReachable = false;

  const { store } = await relaunchApp(testStore);

  expect(selectPreferencesStatus(store.getState())).toBe("loaded");
});
