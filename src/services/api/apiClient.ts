import {
  type AxiosInstance,
  type AxiosResponse,
  create,
  getAdapter,
  type InternalAxiosRequestConfig,
  isAxiosError,
  isCancel,
} from "axios";

import type { SecureStore } from "@/services/device/SecureStore";

import { convertAxiosError, createSessionEndedError } from "./ApiError";
import { type ApiSession, createApiSession } from "./apiSession";
import type { Language, TokenPair } from "./schema";
import { createTokenStorage, type TokenStorage } from "./tokenStorage";

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  baseUrl: string;
  secureStore: SecureStore;
  getLanguage: () => Language;
  /** Called once per session, when its refresh token is rejected or missing. */
  onSessionExpired: () => void;
}

export interface ApiClient {
  /**
   * Sends the access token and renews it after a 401. When the session ends, its requests in flight
   * reject at once with `isSessionEnded`, so a late response never reaches the next user. A
   * request with a `signal` of its own is exempt.
   */
  http: AxiosInstance;
  /** Sends no token. */
  publicHttp: AxiosInstance;
  baseUrl: string;
  tokenStorage: TokenStorage;
  getLanguage(): Language;
  getAccessToken(): Promise<string>;
  /** Returns a token to replace `rejectedToken`. All calls for one token share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  /** Exchanges `refreshToken` for new tokens without changing the current session. */
  requestTokens(refreshToken: string): Promise<TokenPair>;
  startSession(tokens: TokenPair): Promise<void>;
  /** Rejects requests until the next `startSession`. The stored tokens are left to the caller. */
  endSession(): void;
}

function throwApiError(error: unknown): never {
  if (isCancel(error)) {
    throw createSessionEndedError();
  }
  throw isAxiosError(error) ? convertAxiosError(error) : error;
}

function createHttp({ baseUrl, getLanguage }: ApiClientOptions): AxiosInstance {
  const http = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Serializes an array as a repeated parameter: type=a&type=b.
    paramsSerializer: { indexes: null },
  });
  http.interceptors.request.use((config) => {
    config.headers.set("Accept-Language", getLanguage());
    return config;
  });
  http.interceptors.response.use(null, throwApiError);
  return http;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, secureStore, getLanguage, onSessionExpired } = options;
  const tokenStorage = createTokenStorage(secureStore);
  const publicHttp = createHttp(options);
  const sendRequest = getAdapter(publicHttp.defaults.adapter);
  const http = createHttp(options);
  http.defaults.adapter = (config) => sendInSession(currentSession, config);
  let currentSession = createSession();

  function createSession(): ApiSession {
    return createApiSession({ tokenStorage, requestTokens, onExpired: handleExpiry });
  }

  function handleExpiry(): void {
    // The tokens are already invalid, so a failed deletion must not keep the user signed in.
    tokenStorage.deleteTokens().then(
      () => onSessionExpired(),
      () => onSessionExpired(),
    );
  }

  async function requestTokens(refreshToken: string): Promise<TokenPair> {
    return (await publicHttp.post<TokenPair>("/auth/refresh", { refreshToken })).data;
  }

  async function sendInSession(
    session: ApiSession,
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    function sendWithToken(token: string): Promise<AxiosResponse> {
      const headers = config.headers.concat({ Authorization: `Bearer ${token}` });
      return sendRequest({ ...config, headers, signal: config.signal ?? session.signal });
    }

    const accessToken = await session.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) {
        throw error;
      }
      return sendWithToken(await session.refreshAccessToken(accessToken));
    }
  }

  return {
    http,
    publicHttp,
    baseUrl,
    tokenStorage,
    getLanguage,
    requestTokens,
    getAccessToken: () => currentSession.getAccessToken(),
    refreshAccessToken: (rejectedToken) => currentSession.refreshAccessToken(rejectedToken),
    async startSession(tokens) {
      currentSession.end();
      await tokenStorage.writeTokens(tokens);
      currentSession = createSession();
    },
    endSession: () => currentSession.end(),
  };
}
