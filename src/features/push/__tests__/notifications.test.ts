import { expireSession, selectCurrentUser, sessionStarted, signOut } from "@/features/auth/state";
import { selectTappedMessageId, tappedMessageOpened } from "@/features/push/state";
import { createTestServices } from "@test/createTestServices";
import { buildPushPayload } from "@test/factories/push";

import { flushPromises, signInAndSettle } from "./helpers";

const payload = buildPushPayload({ messageId: "42" });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("a tapped message", () => {
  it("is kept from a cold start until the user has signed in", async () => {
    const services = createTestServices();
    services.push.emitTap(payload);

    const { store } = await signInAndSettle(services);

    expect(selectTappedMessageId(store.getState())).toBe("42");
  });

  it("is kept when the session turns out to have expired", async () => {
    const { store, services } = await signInAndSettle();
    services.push.emitTap(payload);

    store.dispatch(expireSession());

    expect(selectTappedMessageId(store.getState())).toBe("42");
  });

  it("is cleared once it has been opened", async () => {
    const { store, services } = await signInAndSettle();
    services.push.emitTap(payload);

    store.dispatch(tappedMessageOpened());

    expect(selectTappedMessageId(store.getState())).toBeNull();
  });

  it("is cleared by a sign-out", async () => {
    const { store, services } = await signInAndSettle();
    services.push.emitTap(payload);

    await store.dispatch(signOut());

    expect(selectTappedMessageId(store.getState())).toBeNull();
  });
});

describe("sign-out", () => {
  it("clears the delivered notifications and the badge", async () => {
    const { store, services } = await signInAndSettle();
    Object.assign(services.push.state, { deliveredPayloads: [payload], badgeCount: 1 });

    await store.dispatch(signOut());

    expect(services.push.state).toMatchObject({ deliveredPayloads: [], badgeCount: 0 });
  });

  it("hides a notification that arrives afterwards", async () => {
    const { store, services } = await signInAndSettle();
    await store.dispatch(signOut());

    services.push.emitNotification(payload);
    await flushPromises();

    expect(services.push.state.deliveredPayloads).toEqual([]);
  });

  it("hides notifications only until the next sign-in", async () => {
    const { store, services } = await signInAndSettle();
    const user = selectCurrentUser(store.getState())!;
    await store.dispatch(signOut());
    store.dispatch(sessionStarted({ user }));

    services.push.emitNotification(payload);
    await flushPromises();

    expect(services.push.state.deliveredPayloads).toEqual([payload]);
  });
});
