import { act, fireEvent, screen } from "@testing-library/react-native";

import { expireSession } from "@/features/auth/state";
import { ApiError } from "@/services/api/ApiError";
import { createTestServices } from "@test/createTestServices";
import { buildUser } from "@test/factories/users";
import { pressButton } from "@test/pressButton";
import { renderApp, renderSignedInApp } from "@test/renderApp";
import { TEST_PASSWORD } from "@test/startTestStore";

const user = buildUser();

async function renderSignIn() {
  const { services } = await renderApp();
  services.api.auth.addAccount({ user, password: TEST_PASSWORD });
  return services;
}

async function submitCredentials({ email = user.email, password = TEST_PASSWORD } = {}) {
  await fireEvent.changeText(await screen.findByLabelText("E-mail"), email);
  await fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}

it("signs in with an address that the keyboard followed with a space", async () => {
  await renderSignIn();

  await submitCredentials({ email: `${user.email} ` });

  expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
});

it("marks empty fields without sending a request", async () => {
  const services = await renderSignIn();

  await submitCredentials({ email: "", password: "" });

  expect(await screen.findByText("Enter your e-mail address.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(services.backend.receivedOperations).toEqual([]);
});

it.each([
  ["Wrong e-mail or password", { kind: "response", status: 401, code: "invalid_credentials" }],
  ["Can't reach Watchpost", { kind: "network" }],
  ["The server took too long", { kind: "timeout" }],
  ["Try again in 3 min.", { kind: "response", status: 429, retryAfterSec: 150 }],
  ["Something went wrong", { kind: "response", status: 500 }],
] as const)("shows %j for %j", async (expectedText, errorDetails) => {
  const services = await renderSignIn();
  services.backend.failNextRequest("auth.signIn", new ApiError(errorDetails));

  await submitCredentials();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("ignores the return key while a request is in flight", async () => {
  const services = await renderSignIn();
  services.backend.holdNextResponse("auth.signIn");
  await submitCredentials();

  await fireEvent(screen.getByLabelText("Password"), "submitEditing");

  expect(services.backend.receivedOperations).toEqual(["auth.signIn"]);
});

it("reveals the password on request", async () => {
  await renderSignIn();

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

it("explains an expired session", async () => {
  const { store } = await renderSignedInApp();

  await act(() => store.dispatch(expireSession()));

  expect(await screen.findByText("Your session has expired")).toBeOnTheScreen();
});

it("uses the system language", async () => {
  const services = createTestServices();
  services.localization.getSystemLanguages.mockReturnValue(["hu"]);

  await renderApp(services);

  expect(await screen.findByRole("button", { name: "Bejelentkezés" })).toBeOnTheScreen();
});
