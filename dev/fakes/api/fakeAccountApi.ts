import type { AccountApi } from "@/services/api/accountApi";
import { createSessionEndedError } from "@/services/api/ApiError";
import type { User } from "@/services/api/schema";

import type { FakeBackend } from "./fakeBackend";

export function createFakeAccountApi(backend: FakeBackend): AccountApi {
  function getUser(): User {
    if (backend.user === null) {
      throw createSessionEndedError();
    }
    return backend.user;
  }

  return {
    getAccount: () => backend.handleRequest("account.get", getUser),
    updateAccount: (changes) =>
      backend.handleRequest("account.update", () => {
        backend.user = { ...getUser(), ...changes };
        return backend.user;
      }),
    deleteAccount: () =>
      backend.handleRequest("account.delete", () => {
        backend.user = null;
      }),
  };
}
