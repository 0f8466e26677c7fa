import * as ExpoSecureStore from "expo-secure-store";

import type { SecureStore } from "./SecureStore";

export function createExpoSecureStore(): SecureStore {
  // Background uploads read the tokens while the phone is locked, which the default level forbids.
  const options = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    getItem: (key) => ExpoSecureStore.getItemAsync(key, options),
    setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, options),
  };
}
