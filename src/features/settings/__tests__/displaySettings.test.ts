import { waitFor } from "@testing-library/react-native";

import { signIn, signOut } from "@/features/auth/state";
import { selectIsOnline } from "@/features/connectivity/state";
import {
  displaySettingsChanged,
  selectColorScheme,
  selectLanguage,
} from "@/features/settings/state";
import { i18n } from "@/locales/i18n";
import { ApiError } from "@/services/api/ApiError";
import { createTestServices } from "@test/createTestServices";
import { buildUser } from "@test/factories/users";
import { startSignedInStore, startTestStore, TEST_PASSWORD } from "@test/startTestStore";

describe("following the system", () => {
  it.each([
    [["fr", "de", "en"], "de"],
    [["ja"], "en"],
  ])("resolves the languages %j to %s", async (systemLanguages, expectedLanguage) => {
    const services = createTestServices();
    services.localization.getSystemLanguages.mockReturnValue(systemLanguages);

    await startTestStore(services);

    expect(i18n.language).toBe(expectedLanguage);
  });

  it("applies a system language that changed in the background", async () => {
    const { services } = await startTestStore();
    services.appLifecycle.setActive(false);
    services.localization.getSystemLanguages.mockReturnValue(["hu"]);

    services.appLifecycle.setActive(true);

    expect(i18n.language).toBe("hu");
  });

  it("applies a change of the system's color scheme", async () => {
    const { store, services } = await startTestStore();

    services.appearance.setSystemColorScheme("dark");

    expect(selectColorScheme(store.getState())).toBe("dark");
  });

  it("returns to a system scheme that changed during an override", async () => {
    const { store, services } = await startSignedInStore({ user: buildUser({ theme: "light" }) });
    services.appearance.setSystemColorScheme("dark");

    store.dispatch(displaySettingsChanged({ theme: "system" }));

    expect(selectColorScheme(store.getState())).toBe("dark");
  });
});

it("applies the chosen appearance to native UI", async () => {
  const { store, services } = await startSignedInStore();

  store.dispatch(displaySettingsChanged({ theme: "dark" }));

  expect(services.appearance.getColorScheme()).toBe("dark");
});

describe("account sync", () => {
  it("adopts the account's language at sign-in", async () => {
    await startSignedInStore({ user: buildUser({ locale: "de" }) });

    expect(i18n.language).toBe("de");
  });

  it("adopts a change from another phone on return to the foreground", async () => {
    const { services } = await startSignedInStore();
    services.appLifecycle.setActive(false);
    services.backend.user = buildUser({ locale: "hu" });

    services.appLifecycle.setActive(true);

    await waitFor(() => expect(i18n.language).toBe("hu"));
  });

  it("sends a change that was made offline when the network returns", async () => {
    const { store, services } = await startSignedInStore();
    services.network.setNetworkType("none");
    await waitFor(() => expect(selectIsOnline(store.getState())).toBe(false));
    store.dispatch(displaySettingsChanged({ locale: "de" }));

    services.network.setNetworkType("wifi");

    await waitFor(() => expect(services.backend.user?.locale).toBe("de"));
    expect(selectLanguage(store.getState())).toBe("de");
  });

  it("saves the last of two overlapping changes", async () => {
    const { store, services } = await startSignedInStore();
    const releaseResponse = services.backend.holdNextResponse("account.update");
    store.dispatch(displaySettingsChanged({ locale: "de" }));
    store.dispatch(displaySettingsChanged({ locale: "hu" }));

    releaseResponse();

    await waitFor(() => expect(services.backend.user?.locale).toBe("hu"));
    expect(selectLanguage(store.getState())).toBe("hu");
  });

  it("reverts a change that the server rejects, with a message", async () => {
    const { store, services } = await startSignedInStore();
    services.backend.failNextRequest(
      "account.update",
      new ApiError({ kind: "response", status: 400 }),
    );

    store.dispatch(displaySettingsChanged({ locale: "de" }));

    await waitFor(() =>
      expect(services.toast.showError).toHaveBeenCalledWith("Couldn't save the change."),
    );
    expect(selectLanguage(store.getState())).toBe("en");
  });

  it("does not give an unsynced change to the next user", async () => {
    const { store, services } = await startSignedInStore();
    const nextUser = buildUser({ id: "user-2", email: "manager@example.com" });
    services.api.auth.addAccount({ user: nextUser, password: TEST_PASSWORD });
    services.backend.failNextRequest("account.update");
    store.dispatch(displaySettingsChanged({ locale: "de" }));
    await store.dispatch(signOut());

    await store.dispatch(signIn({ email: nextUser.email, password: TEST_PASSWORD }));

    expect(selectLanguage(store.getState())).toBe("en");
  });
});
