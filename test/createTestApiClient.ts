import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from "axios";

import { createApiClient } from "@/services/api/apiClient";
import { createFakeSecureStore } from "@dev/fakes/fakeSecureStore";

interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type RouteHandler = (request: InternalAxiosRequestConfig) => FakeResponse | Promise<FakeResponse>;

function rejectOnAbort(request: InternalAxiosRequestConfig) {
  return new Promise<never>((_resolve, reject) => {
    request.signal?.addEventListener?.("abort", () => reject(new CanceledError()));
  });
}

/** The real ApiClient on an axios adapter that answers from `routes`, by path. */
export function createTestApiClient(secureStore = createFakeSecureStore()) {
  const routes: Record<string, RouteHandler> = {};
  const requests: InternalAxiosRequestConfig[] = [];

  axios.defaults.adapter = async (request) => {
    requests.push(request);
    const handleRequest = routes[request.url!];
    if (!handleRequest) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }
    const result = await Promise.race([handleRequest(request), rejectOnAbort(request)]);
    const response = { data: "", headers: {}, statusText: "", config: request, ...result };
    if (response.status >= 400) {
      throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, request, null, response);
    }
    return response;
  };

  const onSessionExpired = jest.fn();
  const client = createApiClient({
    baseUrl: "https://api.example.com",
    secureStore,
    getLanguage: () => "hu",
    onSessionExpired,
  });
  const getRequests = (path: string) => requests.filter(({ url }) => url === path);
  return { client, routes, getRequests, secureStore, onSessionExpired };
}
