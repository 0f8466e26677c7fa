import { renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { advanceTime } from "@test/uploads/renderUploads";
import { startUploadAt30Percent } from "@test/uploads/uploadDriver";

import { useUploadPresentation } from "../viewModels/useUploadPresentation";

jest.useFakeTimers();

it("does not re-render for the progress of another upload", async () => {
  const app = await startUploadAt30Percent();
  await app.shareVideo();
  const { result } = await renderHook(() => useUploadPresentation(app.getUpload(1).id), {
    wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
  });
  const firstResult = result.current;

  await advanceTime(3_000);

  expect(result.current).toBe(firstResult);
});
