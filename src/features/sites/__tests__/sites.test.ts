import { signOut } from "@/features/auth/state";
import {
  loadSites,
  selectCameras,
  selectOfflineSources,
  selectSites,
} from "@/features/sites/state";
import { SITES_POLL_INTERVAL_MS } from "@/features/sites/state/startSites";
import { buildSite } from "@test/factories/sites";
import { startSignedInStore, startTestStore } from "@test/startTestStore";

jest.useFakeTimers({ advanceTimers: true });

const OFFLINE_SOURCE = { id: "1", name: "Yard recorder", lastSeenAt: "2027-01-09T09:21:00Z" };
const SITE = buildSite({ offlineSources: [OFFLINE_SOURCE] });

async function startWithSite() {
  const app = await startSignedInStore();
  app.services.api.sites.setSites([SITE]);
  await app.store.dispatch(loadSites());
  return app;
}

it("learns within a minute that a source is back online", async () => {
  const { store, services } = await startWithSite();
  services.api.sites.setSites([buildSite({ offlineSources: [] })]);

  await jest.advanceTimersByTimeAsync(SITES_POLL_INTERVAL_MS);

  expect(selectOfflineSources(store.getState())).toEqual([]);
});

it("does not poll in the background", async () => {
  const { services } = await startWithSite();
  services.appLifecycle.setActive(false);
  services.backend.receivedOperations = [];

  await jest.advanceTimersByTimeAsync(SITES_POLL_INTERVAL_MS);

  expect(services.backend.receivedOperations).not.toContain("sites.listSites");
});

it("keeps the sites when a request fails", async () => {
  const { store, services } = await startWithSite();
  services.backend.failNextRequest("sites.listSites");

  await store.dispatch(loadSites());

  expect(selectSites(store.getState())).toEqual([SITE]);
});

it("restores the cameras but not the offline sources after a restart", async () => {
  const { services, terminate } = await startWithSite();
  services.network.setNetworkType("none");
  await jest.runOnlyPendingTimersAsync();
  terminate();

  const { store } = await startTestStore(services);

  expect(selectCameras(store.getState())).toEqual(SITE.cameras);
  expect(selectOfflineSources(store.getState())).toEqual([]);
});

it("deletes the sites on sign-out", async () => {
  const { store } = await startWithSite();

  await store.dispatch(signOut());

  expect(selectSites(store.getState())).toEqual([]);
});
