import { act, screen, userEvent } from "@testing-library/react-native";

import { renderSignedInApp } from "@test/renderApp";

import { createUploadDriver, createUploadTestServices } from "./uploadDriver";

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getUploadRow() {
  return screen.getByRole("button", { name: /^gate\.mp4/ });
}

export async function renderUploadsTab() {
  const app = createUploadDriver(await renderSignedInApp({ services: createUploadTestServices() }));
  await userEvent.press(screen.getByTestId("tab-Uploads"));
  return app;
}

export async function renderUploadAt30Percent() {
  const app = await renderUploadsTab();
  await act(() => app.shareVideo());
  await advanceTime(3_000);
  return app;
}
