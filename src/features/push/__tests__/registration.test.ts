import { selectAuthStatus, signOut } from "@/features/auth/state";
import {
  requestPushPermission,
  selectIsPushUnavailable,
  selectPushPermission,
  sendTestPush,
} from "@/features/push/state";
import { INITIAL_RETRY_DELAY_MS } from "@/features/push/state/startRegistration";
import { displaySettingsChanged } from "@/features/settings/state";
import { createTestServices } from "@test/createTestServices";
import type { FakePushState } from "@test/fakePushService";
import { startTestStore } from "@test/startTestStore";

import { flushPromises, relaunchApp, returnToApp, signInAndSettle } from "./helpers";

function signInWithPushState(pushState: Partial<FakePushState>) {
  const services = createTestServices();
  Object.assign(services.push.state, pushState);
  return signInAndSettle(services);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("registration", () => {
  it("registers the token and language after sign-in", async () => {
    const { services } = await signInWithPushState({ pushToken: "token-1" });

    expect(services.api.devices.registrations).toEqual([
      { pushToken: "token-1", platform: "android", language: "en" },
    ]);
  });

  it("creates channels, then prompts, then requests the token", async () => {
    const services = createTestServices();
    services.push.state.permission = "undetermined";
    const steps = (["configureChannels", "requestPermission", "getToken"] as const).map((name) =>
      jest.spyOn(services.push, name),
    );

    await signInAndSettle(services);

    const [channelsOrder, promptOrder, tokenOrder] = steps.map(
      (step) => step.mock.invocationCallOrder[0],
    );
    expect(channelsOrder).toBeLessThan(promptOrder);
    expect(promptOrder).toBeLessThan(tokenOrder);
  });

  it("registers again at launch", async () => {
    const { services } = await relaunchApp(await signInAndSettle());

    expect(services.api.devices.registrations).toHaveLength(2);
  });

  it("registers a rotated token", async () => {
    const { services } = await signInAndSettle();

    services.push.rotateToken("rotated-token");
    await flushPromises();

    expect(services.api.devices.registrations.at(-1)?.pushToken).toBe("rotated-token");
  });

  it("applies a new language to the device and the channel names", async () => {
    const { store, services } = await signInAndSettle();

    store.dispatch(displaySettingsChanged({ locale: "hu" }));
    await flushPromises();

    expect(services.api.devices.registrations.at(-1)?.language).toBe("hu");
    expect(services.push.state.channelNames?.critical).toBe("Kritikus riasztások");
  });

  it("registers the current token before a test push", async () => {
    const { store, services } = await signInWithPushState({ tokenError: new Error() });
    services.push.state.tokenError = null;

    await expect(store.dispatch(sendTestPush())).resolves.toEqual({
      delivered: true,
      reason: null,
    });
    expect(services.api.devices.registrations).toHaveLength(1);
  });
});

describe("a failed registration", () => {
  const tokenError = new Error("SERVICE_NOT_AVAILABLE");

  it("leaves the user signed in, with push unavailable", async () => {
    const { store } = await signInWithPushState({ tokenError });

    expect(selectAuthStatus(store.getState())).toBe("signedIn");
    expect(selectIsPushUnavailable(store.getState())).toBe(true);
  });

  it("is retried after a delay", async () => {
    const { store, services } = await signInWithPushState({ tokenError });

    services.push.state.tokenError = null;
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

    expect(selectIsPushUnavailable(store.getState())).toBe(false);
  });

  it("is retried at once when the network changes", async () => {
    const { services } = await signInWithPushState({ tokenError });

    services.push.state.tokenError = null;
    services.network.setNetworkType("cellular");
    await flushPromises();

    expect(services.api.devices.registrations).toHaveLength(1);
  });

  it("is reported once, not on each retry", async () => {
    const { services } = await signInWithPushState({ tokenError });

    await jest.advanceTimersByTimeAsync(10 * INITIAL_RETRY_DELAY_MS);

    expect(services.crashReporter.recordedErrors).toEqual([tokenError]);
  });

  it("is not retried after sign-out", async () => {
    const { store, services } = await signInWithPushState({ tokenError });

    await store.dispatch(signOut());
    services.push.state.tokenError = null;
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

    expect(services.api.devices.registrations).toEqual([]);
  });
});

describe("permission", () => {
  it("is not requested before sign-in", async () => {
    const services = createTestServices();
    services.push.state.permission = "undetermined";

    await startTestStore(services);
    await flushPromises();

    expect(services.push.state.promptCount).toBe(0);
  });

  it.each([
    ["granted", false],
    ["denied", true],
    ["undetermined", true],
  ] as const)("answered with %s makes push unavailable: %s", async (promptAnswer, expected) => {
    const { store } = await signInWithPushState({ permission: "undetermined", promptAnswer });

    expect(selectIsPushUnavailable(store.getState())).toBe(expected);
  });

  it("is read again on return from the system settings", async () => {
    const { store, services } = await signInWithPushState({ permission: "denied" });

    services.push.state.permission = "granted";
    await returnToApp(services);

    expect(selectPushPermission(store.getState())).toBe("granted");
  });

  it("is not requested again on each return to the app", async () => {
    const { services } = await signInWithPushState({
      permission: "undetermined",
      promptAnswer: "undetermined",
    });

    await returnToApp(services);

    expect(services.push.state.promptCount).toBe(1);
  });

  it("can be requested again after a dismissed prompt", async () => {
    const { store, services } = await signInWithPushState({
      permission: "undetermined",
      promptAnswer: "undetermined",
    });

    services.push.state.promptAnswer = "granted";
    await store.dispatch(requestPushPermission());

    expect(selectIsPushUnavailable(store.getState())).toBe(false);
  });
});
