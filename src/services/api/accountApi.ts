import type { ApiClient } from "./apiClient";
import type { User } from "./schema";

/** The server deletes every message of the account before it responds. */
const DELETION_TIMEOUT_MS = 60_000;

export type AccountChanges = Partial<Pick<User, "name" | "locale" | "theme">>;

export interface AccountApi {
  getAccount(): Promise<User>;
  updateAccount(changes: AccountChanges): Promise<User>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi({ http }: ApiClient): AccountApi {
  return {
    getAccount: async () => (await http.get<User>("/account")).data,
    updateAccount: async (changes) => (await http.patch<User>("/account", changes)).data,
    async deleteAccount() {
      // The deletion revokes the session, which must not abort the request before its response.
      const { signal } = new AbortController();
      await http.delete("/account", { signal, timeout: DELETION_TIMEOUT_MS });
    },
  };
}
