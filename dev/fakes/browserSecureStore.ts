import type { SecureStore } from "@/services/device/SecureStore";

const KEY_PREFIX = "secureStore.";

/** Keeps secrets unencrypted in localStorage, so that the preview's session survives a reload. */
export function createBrowserSecureStore(): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
