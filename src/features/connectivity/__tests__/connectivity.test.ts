import { createTestServices } from "@test/createTestServices";
import { startTestStore } from "@test/startTestStore";

import { selectIsOnline } from "../state";
import { DISCONNECTION_DEBOUNCE_MS } from "../state/startConnectivity";

afterEach(() => jest.useRealTimers());

it("starts offline when the phone has no network at launch", async () => {
  const services = createTestServices();
  services.network.setNetworkType("none");

  const { store } = await startTestStore(services);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it("goes offline after a lasting disconnection", async () => {
  const { store, services } = await startTestStore();
  jest.useFakeTimers();

  services.network.setNetworkType("none");
  jest.advanceTimersByTime(DISCONNECTION_DEBOUNCE_MS);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it("stays online through a handover from Wi-Fi to mobile data", async () => {
  const { store, services } = await startTestStore();
  const onlineStates: boolean[] = [];
  store.subscribe(() => onlineStates.push(selectIsOnline(store.getState())));
  jest.useFakeTimers();

  services.network.setNetworkType("none");
  jest.advanceTimersByTime(DISCONNECTION_DEBOUNCE_MS - 1);
  services.network.setNetworkType("cellular");
  jest.advanceTimersByTime(DISCONNECTION_DEBOUNCE_MS);

  expect(new Set(onlineStates)).toEqual(new Set([true]));
});
