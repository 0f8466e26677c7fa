import type { SecureStore } from "@/services/device/SecureStore";

import type { TokenPair } from "./schema";

const TOKENS_KEY = "session.tokens";
const PENDING_SIGN_OUTS_KEY = "session.pendingSignOuts";

/** Typed access to the secrets in the secure store. */
export interface TokenStorage {
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  deleteTokens(): Promise<void>;
  /** Returns the refresh tokens of sessions that ended on this phone and are not yet revoked. */
  readPendingSignOuts(): Promise<string[]>;
  addPendingSignOut(refreshToken: string): Promise<void>;
  removePendingSignOut(refreshToken: string): Promise<void>;
}

export function createTokenStorage(secureStore: SecureStore): TokenStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations in call order, so that a slow write cannot undo a later deletion. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readJson<Value>(key: string, defaultValue: Value): Promise<Value> {
    const json = await secureStore.getItem(key);
    return json === null ? defaultValue : (JSON.parse(json) as Value);
  }

  function updatePendingSignOuts(update: (refreshTokens: string[]) => string[]): Promise<void> {
    return enqueueOperation(async () => {
      const refreshTokens = await readJson<string[]>(PENDING_SIGN_OUTS_KEY, []);
      await secureStore.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(update(refreshTokens)));
    });
  }

  return {
    readTokens: () => enqueueOperation(() => readJson<TokenPair | null>(TOKENS_KEY, null)),
    writeTokens: (tokens) =>
      enqueueOperation(() => secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens))),
    deleteTokens: () => enqueueOperation(() => secureStore.deleteItem(TOKENS_KEY)),
    readPendingSignOuts: () =>
      enqueueOperation(() => readJson<string[]>(PENDING_SIGN_OUTS_KEY, [])),
    addPendingSignOut: (refreshToken) =>
      updatePendingSignOuts((refreshTokens) => [...refreshTokens, refreshToken]),
    removePendingSignOut: (refreshToken) =>
      updatePendingSignOuts((refreshTokens) =>
        refreshTokens.filter((token) => token !== refreshToken),
      ),
  };
}
