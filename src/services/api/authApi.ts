import type { ApiClient } from "./apiClient";
import { ApiError } from "./ApiError";
import type { AuthResponse, User } from "./schema";

export interface SignInRequest {
  email: string;
  password: string;
}

export interface SignUpRequest extends SignInRequest {
  name: string;
  acceptedTerms: boolean;
}

export interface AuthApi {
  signIn(request: SignInRequest): Promise<User>;
  signUp(request: SignUpRequest): Promise<User>;
  requestPasswordReset(email: string): Promise<void>;
  /** Rejects when the secure store cannot be read. */
  hasStoredTokens(): Promise<boolean>;
  /** Ends the session on this phone without a request, and queues it for `completePendingSignOuts`. */
  signOut(): Promise<void>;
  /** Revokes the queued sessions on the server. After a rejection the remaining ones stay queued. */
  completePendingSignOuts(): Promise<void>;
}

export function createAuthApi(client: ApiClient): AuthApi {
  const { publicHttp, tokenStorage } = client;

  async function startSession(path: string, request: SignInRequest | SignUpRequest): Promise<User> {
    const { user, ...tokens } = (await publicHttp.post<AuthResponse>(path, request)).data;
    await client.startSession(tokens);
    return user;
  }

  async function revokeSession(refreshToken: string): Promise<void> {
    try {
      // The session's access token may have expired while the phone was offline.
      const { accessToken } = await client.requestTokens(refreshToken);
      const headers = { Authorization: `Bearer ${accessToken}` };
      await publicHttp.post("/auth/signout", undefined, { headers });
    } catch (error) {
      const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) {
        throw error;
      }
    }
  }

  return {
    signIn: (request) => startSession("/auth/signin", request),
    signUp: (request) => startSession("/auth/signup", request),
    async requestPasswordReset(email) {
      await publicHttp.post("/auth/password-reset", { email });
    },
    hasStoredTokens: async () => (await tokenStorage.readTokens()) !== null,
    async signOut() {
      client.endSession();
      const tokens = await tokenStorage.readTokens();
      if (tokens) {
        await tokenStorage.addPendingSignOut(tokens.refreshToken);
        await tokenStorage.deleteTokens();
      }
    },
    async completePendingSignOuts() {
      for (const refreshToken of await tokenStorage.readPendingSignOuts()) {
        await revokeSession(refreshToken);
        await tokenStorage.removePendingSignOut(refreshToken);
      }
    },
  };
}
