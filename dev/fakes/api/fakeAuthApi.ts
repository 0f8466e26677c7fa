import { ApiError } from "@/services/api/ApiError";
import type { AuthApi } from "@/services/api/authApi";
import type { User } from "@/services/api/schema";

import type { FakeBackend } from "./fakeBackend";

interface FakeAccount {
  user: User;
  password: string;
}

export interface FakeAuthApi extends AuthApi {
  /** Stands in for the secure store's contents. */
  readonly state: { hasTokens: boolean; pendingSignOutCount: number };
  addAccount(account: FakeAccount): void;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createFakeAuthApi(backend: FakeBackend): FakeAuthApi {
  const accountsByEmail = new Map<string, FakeAccount>();
  const state = { hasTokens: false, pendingSignOutCount: 0 };

  function addAccount(account: FakeAccount): void {
    accountsByEmail.set(normalizeEmail(account.user.email), account);
  }

  function startSession(user: User): User {
    backend.user = user;
    state.hasTokens = true;
    return user;
  }

  return {
    state,
    addAccount,
    signIn: ({ email, password }) =>
      backend.handleRequest("auth.signIn", () => {
        const account = accountsByEmail.get(normalizeEmail(email));
        if (account?.password !== password) {
          throw new ApiError({ kind: "response", status: 401, code: "invalid_credentials" });
        }
        return startSession(account.user);
      }),
    signUp: ({ name, email, password }) =>
      backend.handleRequest("auth.signUp", () => {
        if (accountsByEmail.has(normalizeEmail(email))) {
          throw new ApiError({ kind: "response", status: 409, code: "email_in_use" });
        }
        const user: User = {
          id: `new-user-${accountsByEmail.size + 1}`,
          email: normalizeEmail(email),
          name,
          locale: "system",
          theme: "system",
          createdAt: new Date().toISOString(),
        };
        addAccount({ user, password });
        return startSession(user);
      }),
    requestPasswordReset: () => backend.handleRequest("auth.requestPasswordReset", () => undefined),
    hasStoredTokens: async () => state.hasTokens,
    async signOut() {
      if (state.hasTokens) {
        state.hasTokens = false;
        state.pendingSignOutCount += 1;
        backend.user = null;
      }
    },
    async completePendingSignOuts() {
      if (state.pendingSignOutCount > 0) {
        await backend.handleRequest("auth.signOut", () => {
          state.pendingSignOutCount = 0;
        });
      }
    },
  };
}
