import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

async function renderForgotPassword() {
  const { services } = await renderApp();
  await fireEvent.changeText(await screen.findByLabelText("E-mail"), "operator@example.com");
  await pressButton("Forgot password?");
  return services;
}

it("requests a link for the address that was typed on Sign in", async () => {
  await renderForgotPassword();

  await pressButton("Send link");

  expect(await screen.findByText(/If operator@example.com has an account/)).toBeOnTheScreen();
});

it("keeps the form when the server is unreachable", async () => {
  const services = await renderForgotPassword();
  services.backend.isServerReachable = false;

  await pressButton("Send link");

  expect(await screen.findByText("Can't reach Watchpost")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("operator@example.com");
});
