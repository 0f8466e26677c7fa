import { screen, userEvent } from "@testing-library/react-native";

import { renderSignedInApp } from "@test/renderApp";
import type { SignedInOptions } from "@test/startTestStore";

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function renderSettings(options?: SignedInOptions) {
  const app = await renderSignedInApp(options);
  await userEvent.press(screen.getByTestId("tab-Settings"));
  return app;
}
