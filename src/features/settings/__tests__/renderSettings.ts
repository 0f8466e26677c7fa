import { screen, userEvent } from "@testing-library/react-native";

import { renderSignedInApp } from "@test/renderApp";
import type { SignedInOptions } from "@test/startTestStore";

export async function renderSettings(options?: SignedInOptions) {
  const app = await renderSignedInApp(options);
  await userEvent.press(screen.getByTestId("tab-Settings"));
  return app;
}
