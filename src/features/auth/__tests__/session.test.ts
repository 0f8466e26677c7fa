import { waitFor } from "@testing-library/react-native";

import {
  deleteAccount,
  expireSession,
  refreshAccount,
  selectAuthStatus,
  selectCurrentUser,
  selectSessionEndReason,
  signOut,
  updateAccount,
} from "@/features/auth/state";
import { SIGN_OUT_RETRY_DELAY_MS } from "@/features/auth/state/startAuth";
import { createTestServices } from "@test/createTestServices";
import { startSignedInStore, startTestStore, type TestStore } from "@test/startTestStore";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function relaunchApp({ services, terminate }: TestStore) {
  await jest.runOnlyPendingTimersAsync();
  terminate();
  return (await startTestStore(services)).store.getState();
}

describe("restoration", () => {
  it("keeps the user signed in without a network", async () => {
    const app = await startSignedInStore();
    app.services.network.setNetworkType("none");

    expect(selectAuthStatus(await relaunchApp(app))).toBe("signedIn");
  });

  it("keeps the user signed in when the secure store cannot be read", async () => {
    const app = await startSignedInStore();
    app.services.api.auth.hasStoredTokens = () => Promise.reject(new Error("Keychain is locked"));

    expect(selectAuthStatus(await relaunchApp(app))).toBe("signedIn");
  });

  it("expires a user who was restored from a backup without tokens", async () => {
    const app = await startSignedInStore();
    app.services.api.auth.state.hasTokens = false;

    expect(selectSessionEndReason(await relaunchApp(app))).toBe("expired");
  });

  it("revokes tokens that outlived an uninstall", async () => {
    const services = createTestServices();
    services.api.auth.state.hasTokens = true;

    const { store } = await startTestStore(services);

    expect(selectAuthStatus(store.getState())).toBe("signedOut");
    expect(services.backend.receivedOperations).toEqual(["auth.signOut"]);
  });

  it("remembers an expiry until the next sign-in", async () => {
    const app = await startSignedInStore();
    app.store.dispatch(expireSession());

    expect(selectSessionEndReason(await relaunchApp(app))).toBe("expired");
  });
});

describe("sign-out", () => {
  it("takes effect on the phone while offline", async () => {
    const { store, services } = await startSignedInStore();
    services.network.setNetworkType("none");

    await store.dispatch(signOut());

    expect(selectAuthStatus(store.getState())).toBe("signedOut");
  });

  it("reaches the server when the network returns", async () => {
    const { store, services } = await startSignedInStore();
    services.network.setNetworkType("none");
    await store.dispatch(signOut());

    services.network.setNetworkType("cellular");

    await waitFor(() => expect(services.backend.receivedOperations).toContain("auth.signOut"));
  });

  it("is retried while the server is unreachable", async () => {
    const { store, services } = await startSignedInStore();
    services.backend.isServerReachable = false;
    await store.dispatch(signOut());
    services.backend.isServerReachable = true;

    await jest.advanceTimersByTimeAsync(SIGN_OUT_RETRY_DELAY_MS);

    expect(services.backend.receivedOperations).toContain("auth.signOut");
  });

  it("is not turned into an expiry by a late 401", async () => {
    const { store } = await startSignedInStore();
    await store.dispatch(signOut());

    store.dispatch(expireSession());

    expect(selectSessionEndReason(store.getState())).toBe("signOut");
  });
});

describe("the images of a session that expired in the background", () => {
  async function expireInBackground() {
    const app = await startSignedInStore();
    app.services.appLifecycle.setActive(false);
    app.store.dispatch(expireSession());
    app.services.imageCache.clear.mockClear();
    return app;
  }

  it("are cleared on return to the foreground", async () => {
    const { services } = await expireInBackground();

    services.appLifecycle.setActive(true);

    expect(services.imageCache.clear).toHaveBeenCalled();
  });

  it("are cleared at the next launch", async () => {
    const app = await expireInBackground();

    await relaunchApp(app);

    expect(app.services.imageCache.clear).toHaveBeenCalled();
  });
});

describe("account deletion", () => {
  it("is not shown as an expiry when a 401 precedes its response", async () => {
    const { store, services } = await startSignedInStore();
    services.backend.holdNextResponse("account.delete");
    void store.dispatch(deleteAccount());

    store.dispatch(expireSession());

    expect(selectSessionEndReason(store.getState())).toBeNull();
  });

  it("applies that expiry when it fails", async () => {
    const { store, services } = await startSignedInStore();
    services.backend.failNextRequest("account.delete");
    const deletion = store.dispatch(deleteAccount());

    store.dispatch(expireSession());
    await Promise.allSettled([deletion]);

    expect(selectSessionEndReason(store.getState())).toBe("expired");
  });

  it("does not hide an expiry that follows its failure", async () => {
    const { store, services } = await startSignedInStore();
    services.backend.failNextRequest("account.delete");
    await Promise.allSettled([store.dispatch(deleteAccount())]);

    store.dispatch(expireSession());

    expect(selectSessionEndReason(store.getState())).toBe("expired");
  });
});

it("gives the crash reporter the user id only during the session", async () => {
  const { store, services, user } = await startSignedInStore();
  expect(services.crashReporter.getUserId()).toBe(user.id);

  await store.dispatch(signOut());

  expect(services.crashReporter.getUserId()).toBeNull();
});

it("keeps a new name when an older account response arrives later", async () => {
  const { store, services } = await startSignedInStore();
  const releaseResponse = services.backend.holdNextResponse("account.get");
  const refresh = store.dispatch(refreshAccount());
  await store.dispatch(updateAccount({ name: "Night Operator" }));

  releaseResponse();
  await refresh;

  expect(selectCurrentUser(store.getState())?.name).toBe("Night Operator");
});
