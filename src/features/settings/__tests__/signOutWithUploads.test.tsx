import { act, screen, userEvent } from "@testing-library/react-native";

import { UPLOAD_ABORT_TIMEOUT_MS } from "@/features/settings/viewModels/useSignOutViewModel";
import { pressButton } from "@test/pressButton";
import { renderUploadAt30Percent } from "@test/uploads/renderUploads";

jest.useFakeTimers();

async function openSignOutDialogDuringUpload() {
  const app = await renderUploadAt30Percent();
  await userEvent.press(screen.getByTestId("tab-Settings"));
  await pressButton("Sign out");
  return app;
}

it("says that an unfinished upload will be cancelled", async () => {
  await openSignOutDialogDuringUpload();

  expect(screen.getByText("1 unfinished upload will be cancelled.")).toBeOnTheScreen();
});

it("aborts the upload on the server", async () => {
  const app = await openSignOutDialogDuringUpload();

  await userEvent.press(screen.getByTestId("sign-out-confirm"));

  await screen.findByRole("heading", { name: "Sign in" });
  expect(app.server.remoteUploads.size).toBe(0);
});

it("signs out although the abort gets no response", async () => {
  const { services } = await openSignOutDialogDuringUpload();
  jest.spyOn(services.api.uploads, "abortUpload").mockReturnValue(new Promise(() => undefined));

  await userEvent.press(screen.getByTestId("sign-out-confirm"));
  await act(() => jest.advanceTimersByTimeAsync(UPLOAD_ABORT_TIMEOUT_MS));

  expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});
