import type { ApiClient } from "./apiClient";
import type { User } from "./schema";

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
      await http.delete("/account");
    },
  };
}
