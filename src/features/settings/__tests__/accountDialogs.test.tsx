import { act, screen, userEvent } from "@testing-library/react-native";

import { markMessageRead } from "@/features/messages/state";
import { buildMessage } from "@test/factories/messages";
import { pressButton } from "@test/pressButton";

import { renderSettings } from "./renderSettings";

describe("Sign out", () => {
  async function renderWithPendingChanges() {
    const messages = [buildMessage(), buildMessage()];
    const { store, services } = await renderSettings({ messages });
    services.backend.isServerReachable = false;
    await act(() => messages.forEach(({ id }) => store.dispatch(markMessageRead(id))));
    return services;
  }

  async function confirmSignOut() {
    await pressButton("Sign out");
    await userEvent.press(screen.getByTestId("sign-out-confirm"));
  }

  it("sends pending changes first", async () => {
    const services = await renderWithPendingChanges();
    services.backend.isServerReachable = true;

    await confirmSignOut();

    await screen.findByRole("heading", { name: "Sign in" });
    expect(services.api.messages.getStoredMessages()).toMatchObject([
      { read: true },
      { read: true },
    ]);
  });

  it("can be cancelled while a change is waiting for its response", async () => {
    const services = await renderWithPendingChanges();
    const releaseResponse = services.backend.holdNextResponse("messages.markRead");
    services.backend.isServerReachable = true;
    await confirmSignOut();

    await pressButton("Cancel");
    await act(releaseResponse);

    expect(services.api.auth.state.hasTokens).toBe(true);
  });

  it("says how many changes would be lost", async () => {
    await renderWithPendingChanges();

    await confirmSignOut();

    expect(
      await screen.findByText(/2 changes to your messages couldn't be sent/),
    ).toBeOnTheScreen();
  });

  it("proceeds once the loss is accepted", async () => {
    await renderWithPendingChanges();
    await confirmSignOut();

    await pressButton("Sign out anyway");

    expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  async function confirmDeletion() {
    await pressButton("Delete account");
    await userEvent.press(screen.getByTestId("delete-account-confirm"));
  }

  it("confirms the deletion on Sign in", async () => {
    await renderSettings();

    await confirmDeletion();

    expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
  });

  it("sends nothing when cancelled", async () => {
    const { services } = await renderSettings();
    await pressButton("Delete account");

    await pressButton("Cancel");

    expect(services.backend.receivedOperations).not.toContain("account.delete");
  });

  it("shows a failure in the dialog", async () => {
    const { services } = await renderSettings();
    services.backend.failNextRequest("account.delete");

    await confirmDeletion();

    expect(await screen.findByText("Couldn't delete your account.")).toBeOnTheScreen();
  });
});
