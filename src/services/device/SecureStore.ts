/** Encrypted storage for secrets: the Keychain on iOS and the Keystore on Android. */
export interface SecureStore {
  /** Resolves with null when `key` is absent, and rejects when the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
