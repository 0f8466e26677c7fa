import { selectAuthStatus } from "@/features/auth/state";
import { createTestServices } from "@test/createTestServices";
import { startTestStore } from "@test/startTestStore";

const nativeError = new Error("Native module failure");

function startWithFailingFeature() {
  const services = createTestServices();
  services.push.onTap = () => {
    throw nativeError;
  };
  return startTestStore(services);
}

it("completes the startup when a feature fails to start", async () => {
  const { store } = await startWithFailingFeature();

  expect(selectAuthStatus(store.getState())).toBe("signedOut");
});

it("reports a feature that fails to start", async () => {
  const { services } = await startWithFailingFeature();

  expect(services.crashReporter.recordedErrors).toEqual([nativeError]);
});
