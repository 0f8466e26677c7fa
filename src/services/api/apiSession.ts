import { ApiError, createSessionEndedError } from "./ApiError";
import type { TokenPair } from "./schema";
import type { TokenStorage } from "./tokenStorage";

/** The tokens of one sign-in. Once it has ended, its token methods reject with `session_ended`. */
export interface ApiSession {
  /** Aborted when the session ends. */
  readonly signal: AbortSignal;
  getAccessToken(): Promise<string>;
  /** Returns a token to replace `rejectedToken`. All calls for one token share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  end(): void;
}

interface ApiSessionOptions {
  tokenStorage: TokenStorage;
  requestTokens: (refreshToken: string) => Promise<TokenPair>;
  onExpired: () => void;
}

/** The Keychain is unavailable before the first unlock. Callers retry, as they do when offline. */
function throwStorageError(): never {
  throw new ApiError({ kind: "network", code: "secure_store_unavailable" });
}

/** Creates the session of the tokens in `tokenStorage`, which it reads on first use. */
export function createApiSession({
  tokenStorage,
  requestTokens,
  onExpired,
}: ApiSessionOptions): ApiSession {
  const abortController = new AbortController();
  let cachedTokens: TokenPair | null = null;
  let activeRefresh: Promise<string> | null = null;

  function assertActive(): void {
    if (abortController.signal.aborted) {
      throw createSessionEndedError();
    }
  }

  function expireSession(): never {
    assertActive();
    abortController.abort();
    onExpired();
    throw createSessionEndedError();
  }

  async function getTokens(): Promise<TokenPair> {
    cachedTokens ??= await tokenStorage.readTokens().catch(throwStorageError);
    assertActive();
    return cachedTokens ?? expireSession();
  }

  async function refreshTokens(): Promise<string> {
    const { refreshToken } = await getTokens();
    const tokens = await requestTokens(refreshToken).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 401) {
        expireSession();
      }
      throw error;
    });
    assertActive();
    cachedTokens = tokens;
    await tokenStorage.writeTokens(tokens).catch(throwStorageError);
    return tokens.accessToken;
  }

  return {
    signal: abortController.signal,
    getAccessToken: async () => (await getTokens()).accessToken,
    async refreshAccessToken(rejectedToken) {
      const { accessToken } = await getTokens();
      if (accessToken !== rejectedToken) {
        return accessToken;
      }
      activeRefresh ??= refreshTokens().finally(() => {
        activeRefresh = null;
      });
      return activeRefresh;
    },
    end: () => abortController.abort(),
  };
}
