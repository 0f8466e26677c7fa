import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { ApiError } from "@/services/api/ApiError";
import { FAKE_APP_CONFIG } from "@dev/fakes/api/fakeConfigApi";
import { buildUser } from "@test/factories/users";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { TEST_PASSWORD } from "@test/startTestStore";

const EMAIL = "analyst@example.com";

async function renderSignUp() {
  const { services } = await renderApp();
  await pressButton("Create an account");
  return services;
}

async function submitForm({ password = TEST_PASSWORD, acceptsTerms = true } = {}) {
  await fireEvent.changeText(screen.getByLabelText("Name"), " Video Analyst ");
  await fireEvent.changeText(screen.getByLabelText("E-mail"), EMAIL);
  await fireEvent.changeText(screen.getByLabelText("Password"), password);
  if (acceptsTerms) {
    await userEvent.press(screen.getByRole("checkbox"));
  }
  await pressButton("Create account");
}

it("creates the account with a trimmed name", async () => {
  const services = await renderSignUp();

  await submitForm();

  await screen.findByText("No messages yet");
  expect(services.backend.user).toMatchObject({ name: "Video Analyst", email: EMAIL });
});

it("requires consent to the terms", async () => {
  const services = await renderSignUp();

  await submitForm({ acceptsTerms: false });

  expect(await screen.findByText("Accept the terms to continue.")).toBeOnTheScreen();
  expect(services.backend.user).toBeNull();
});

it("validates a field when it loses focus", async () => {
  await renderSignUp();

  await userEvent.type(screen.getByLabelText("Password"), "short");

  expect(await screen.findByText("Use at least 8 characters.")).toBeOnTheScreen();
});

it("shows an address in use on the e-mail field", async () => {
  const services = await renderSignUp();
  services.api.auth.addAccount({ user: buildUser({ email: EMAIL }), password: TEST_PASSWORD });

  await submitForm();

  expect(await screen.findByHintText("This address is already in use.")).toHaveDisplayValue(EMAIL);
});

it.each([
  ["password_too_common", "This password is too easy to guess."],
  ["max_length", "This entry wasn't accepted. Check it and try again."],
])("shows the server's %s error on the password field", async (code, expectedText) => {
  const services = await renderSignUp();
  const error = new ApiError({ kind: "response", status: 400, code, attr: "password" });
  services.backend.failNextRequest("auth.signUp", error);

  await submitForm();

  expect(await screen.findByHintText(expectedText)).toHaveDisplayValue(TEST_PASSWORD);
});

it.each([
  ["Terms of use", FAKE_APP_CONFIG.termsUrl],
  ["Privacy policy", FAKE_APP_CONFIG.privacyUrl],
])("opens the server's address for %s", async (name, expectedUrl) => {
  const services = await renderSignUp();

  await userEvent.press(screen.getByRole("link", { name }));

  expect(services.links.openWebPage).toHaveBeenCalledWith(expectedUrl);
});

it("says so when the server has no address for the terms", async () => {
  const services = await renderSignUp();
  services.api.config.getConfig = async () => ({ ...FAKE_APP_CONFIG, termsUrl: null });

  await userEvent.press(screen.getByRole("link", { name: "Terms of use" }));

  expect(services.toast.showInfo).toHaveBeenCalledWith(
    expect.stringContaining("hasn't been published"),
  );
});
