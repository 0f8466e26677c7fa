import type { SecureStore } from "@/services/device/SecureStore";

export interface FakeSecureStore extends SecureStore {
  readonly items: Map<string, string>;
  /** While locked, every method rejects, like the Keychain before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeSecureStore(): FakeSecureStore {
  const items = new Map<string, string>();
  let isLocked = false;

  function assertUnlocked(): void {
    if (isLocked) {
      throw new Error("The secure store is locked");
    }
  }

  return {
    items,
    setLocked(value) {
      isLocked = value;
    },
    async getItem(key) {
      assertUnlocked();
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertUnlocked();
      items.set(key, value);
    },
    async deleteItem(key) {
      assertUnlocked();
      items.delete(key);
    },
  };
}
