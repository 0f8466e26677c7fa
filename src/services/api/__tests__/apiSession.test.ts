import { waitFor } from "@testing-library/react-native";

import { createAccountApi } from "@/services/api/accountApi";
import { createTestApiClient } from "@test/createTestApiClient";

const EXPIRED_TOKENS = { accessToken: "expired-access", refreshToken: "first-refresh" };
const RENEWED_TOKENS = { accessToken: "renewed-access", refreshToken: "second-refresh" };
const OTHER_USER_TOKENS = { accessToken: "other-access", refreshToken: "other-refresh" };

async function createClientWithExpiredToken() {
  const testClient = createTestApiClient();
  await testClient.client.startSession(EXPIRED_TOKENS);
  testClient.routes["/auth/refresh"] = () => ({ status: 200, data: RENEWED_TOKENS });
  testClient.routes["/sites"] = ({ headers }) => ({
    status: headers.Authorization === "Bearer renewed-access" ? 200 : 401,
  });
  return testClient;
}

/** Delays the responses of `path`, and returns the function that releases them. */
function holdResponses(routes, path: string) {
  const handleRequest = routes[path];
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  routes[path] = (request) => release.then(() => handleRequest(request));
  return releaseResponses;
}

describe("token refresh", () => {
  it("refreshes once for concurrent 401 responses", async () => {
    const { client, getRequests } = await createClientWithExpiredToken();

    await Promise.all([1, 2, 3].map(() => client.http.get("/sites")));

    expect(getRequests("/auth/refresh")).toHaveLength(1);
  });

  it("does not refresh again for a 401 that arrives after the refresh", async () => {
    const { client, routes, getRequests } = await createClientWithExpiredToken();
    routes["/account"] = routes["/sites"];
    const releaseResponses = holdResponses(routes, "/account");
    const slowRequest = client.http.get("/account");
    await client.http.get("/sites");

    releaseResponses();
    await slowRequest;

    expect(getRequests("/auth/refresh")).toHaveLength(1);
  });

  it("repeats a request with the same body", async () => {
    const { client, getRequests } = await createClientWithExpiredToken();

    await client.http.post("/sites", { name: "Yard" });

    expect(getRequests("/sites")[1].data).toBe('{"name":"Yard"}');
  });

  it("uses the renewed tokens after a relaunch", async () => {
    const { client, secureStore } = await createClientWithExpiredToken();

    await client.refreshAccessToken(EXPIRED_TOKENS.accessToken);

    expect(await createTestApiClient(secureStore).client.getAccessToken()).toBe("renewed-access");
  });
});

describe("expiry", () => {
  it("reports a rejected refresh token once and deletes the tokens", async () => {
    const { client, routes, onSessionExpired } = await createClientWithExpiredToken();
    routes["/auth/refresh"] = () => ({ status: 401 });

    await Promise.allSettled([client.http.get("/sites"), client.http.get("/sites")]);

    expect(await client.tokenStorage.readTokens()).toBeNull();
    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it.each([403, 429, 500])("keeps the session when the refresh returns %i", async (status) => {
    const { client, routes } = await createClientWithExpiredToken();
    routes["/auth/refresh"] = () => ({ status });

    await expect(client.http.get("/sites")).rejects.toMatchObject({ status });

    expect(await client.getAccessToken()).toBe("expired-access");
  });

  it("keeps the session when the refresh cannot reach the server", async () => {
    const { client, routes } = await createClientWithExpiredToken();
    delete routes["/auth/refresh"];

    await expect(client.http.get("/sites")).rejects.toMatchObject({ kind: "network" });

    expect(await client.getAccessToken()).toBe("expired-access");
  });

  it("reads the secure store again after a read error", async () => {
    const { secureStore } = await createClientWithExpiredToken();
    const { client } = createTestApiClient(secureStore);
    secureStore.setLocked(true);
    await expect(client.getAccessToken()).rejects.toMatchObject({ isTransient: true });

    secureStore.setLocked(false);

    expect(await client.getAccessToken()).toBe("expired-access");
  });
});

describe("a request that outlives its session", () => {
  it("rejects without waiting for the response", async () => {
    const { client, routes, getRequests } = await createClientWithExpiredToken();
    holdResponses(routes, "/sites");
    const request = client.http.get("/sites");
    await waitFor(() => expect(getRequests("/sites")).toHaveLength(1));

    client.endSession();

    await expect(request).rejects.toMatchObject({ isSessionEnded: true });
  });

  it("receives its response when it deletes the account", async () => {
    const { client, routes } = await createClientWithExpiredToken();
    routes["/account"] = () => ({ status: 204 });
    routes["/auth/refresh"] = () => ({ status: 401 });
    const releaseResponses = holdResponses(routes, "/account");
    const deletion = createAccountApi(client).deleteAccount();

    await Promise.allSettled([client.http.get("/sites")]);
    releaseResponses();

    await expect(deletion).resolves.toBeUndefined();
  });

  it.each([200, 401])(
    "leaves the next session alone when its refresh returns %i",
    async (status) => {
      const { client, routes, getRequests } = await createClientWithExpiredToken();
      routes["/auth/refresh"] = () => ({ status, data: RENEWED_TOKENS });
      const releaseResponses = holdResponses(routes, "/auth/refresh");
      const request = client.http.get("/sites");
      await waitFor(() => expect(getRequests("/auth/refresh")).toHaveLength(1));
      await client.startSession(OTHER_USER_TOKENS);

      releaseResponses();

      await expect(request).rejects.toMatchObject({ isSessionEnded: true });
      expect(await client.tokenStorage.readTokens()).toEqual(OTHER_USER_TOKENS);
    },
  );
});
