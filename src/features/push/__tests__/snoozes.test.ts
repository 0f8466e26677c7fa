import { signOut } from "@/features/auth/state";
import { endSnooze, loadSnoozes, selectActiveSnoozes, snoozeCamera } from "@/features/push/state";
import { ApiError } from "@/services/api/ApiError";
import type { AppStore } from "@/store/createAppStore";
import { buildSnooze } from "@test/factories/push";

import { returnToApp, signInAndSettle } from "./helpers";

const MINUTE_MS = 60_000;

function getSnoozedCameraIds(store: AppStore) {
  return selectActiveSnoozes(store.getState()).map(({ cameraId }) => cameraId);
}

async function signInAndSnoozeGate() {
  const testStore = await signInAndSettle();
  await testStore.store.dispatch(snoozeCamera({ cameraId: "gate", durationMinutes: 120 }));
  return testStore;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("loads a snooze from another phone on return to the app", async () => {
  const { store, services } = await signInAndSettle();
  services.api.snoozes.snoozes = [buildSnooze({ cameraId: "yard" })];

  await returnToApp(services);

  expect(getSnoozedCameraIds(store)).toEqual(["yard"]);
});

it("keeps one snooze per camera", async () => {
  const { store } = await signInAndSnoozeGate();

  const snooze = await store.dispatch(snoozeCamera({ cameraId: "gate", durationMinutes: 30 }));

  expect(selectActiveSnoozes(store.getState())).toEqual([snooze]);
});

it("removes each snooze at its own end time", async () => {
  const { store } = await signInAndSnoozeGate();
  await store.dispatch(snoozeCamera({ cameraId: "yard", durationMinutes: 30 }));

  await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

  expect(getSnoozedCameraIds(store)).toEqual(["gate"]);
});

it("removes a snooze that ended while the app was suspended", async () => {
  const { store, services } = await signInAndSnoozeGate();
  services.backend.isServerReachable = false;

  jest.setSystemTime(Date.now() + 120 * MINUTE_MS);
  await returnToApp(services);

  expect(getSnoozedCameraIds(store)).toEqual([]);
});

it("ends a snooze on the server and in the app", async () => {
  const { store, services } = await signInAndSnoozeGate();

  await store.dispatch(endSnooze("gate"));

  expect(services.api.snoozes.snoozes).toEqual([]);
  expect(getSnoozedCameraIds(store)).toEqual([]);
});

it("keeps showing a snooze that could not be ended", async () => {
  const { store, services } = await signInAndSnoozeGate();
  services.backend.isServerReachable = false;

  await expect(store.dispatch(endSnooze("gate"))).rejects.toBeInstanceOf(ApiError);

  expect(getSnoozedCameraIds(store)).toEqual(["gate"]);
});

it("ignores a list that is older than a new snooze", async () => {
  const { store, services } = await signInAndSettle();
  const releaseResponse = services.backend.holdNextResponse("snoozes.listSnoozes");
  const loading = store.dispatch(loadSnoozes());

  await store.dispatch(snoozeCamera({ cameraId: "gate", durationMinutes: 30 }));
  releaseResponse();
  await loading;

  expect(getSnoozedCameraIds(store)).toEqual(["gate"]);
});

it("clears the snoozes at sign-out", async () => {
  const { store } = await signInAndSnoozeGate();

  await store.dispatch(signOut());

  expect(getSnoozedCameraIds(store)).toEqual([]);
});
