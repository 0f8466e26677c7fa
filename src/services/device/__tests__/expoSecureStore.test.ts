import * as ExpoSecureStore from "expo-secure-store";

import { createExpoSecureStore } from "@/services/device/expoSecureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it("stores an item so that it is readable while the phone is locked", async () => {
  await createExpoSecureStore().setItem("session.tokens", "secret");

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith("session.tokens", "secret", {
    keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
