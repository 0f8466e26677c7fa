import { createAuthApi } from "@/services/api/authApi";
import { createTestApiClient } from "@test/createTestApiClient";
import { buildUser } from "@test/factories/users";

const CREDENTIALS = { email: "operator@example.com", password: "test-password" };

function createTestAuthApi(secureStore?) {
  const testClient = createTestApiClient(secureStore);
  const { routes, getRequests } = testClient;
  routes["/auth/signin"] = () => {
    const refreshToken = `session-${getRequests("/auth/signin").length}`;
    return { status: 200, data: { accessToken: "access", refreshToken, user: buildUser() } };
  };
  routes["/auth/refresh"] = ({ data }) => {
    const { refreshToken } = JSON.parse(data);
    return { status: 200, data: { accessToken: `${refreshToken}-access`, refreshToken } };
  };
  routes["/auth/signout"] = () => ({ status: 204 });
  const getSignOutHeaders = () =>
    getRequests("/auth/signout").map(({ headers }) => headers.Authorization);
  return { ...testClient, authApi: createAuthApi(testClient.client), getSignOutHeaders };
}

async function createSignedOutAuthApi() {
  const testApi = createTestAuthApi();
  await testApi.authApi.signIn(CREDENTIALS);
  await testApi.authApi.signOut();
  return testApi;
}

it("does not treat wrong credentials as an expired session", async () => {
  const { authApi, routes, onSessionExpired } = createTestAuthApi();
  routes["/auth/signin"] = () => ({ status: 401 });

  await expect(authApi.signIn(CREDENTIALS)).rejects.toMatchObject({ isSessionEnded: false });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it("removes the tokens on sign-out", async () => {
  const { authApi } = await createSignedOutAuthApi();

  expect(await authApi.hasStoredTokens()).toBe(false);
});

it("completes an offline sign-out after a relaunch", async () => {
  const { authApi, routes, secureStore } = await createSignedOutAuthApi();
  delete routes["/auth/refresh"];
  await expect(authApi.completePendingSignOuts()).rejects.toMatchObject({ kind: "network" });
  const relaunchedApi = createTestAuthApi(secureStore);

  await relaunchedApi.authApi.completePendingSignOuts();

  expect(relaunchedApi.getSignOutHeaders()).toEqual(["Bearer session-1-access"]);
});

it("revokes only the earlier session when another one has started", async () => {
  const { authApi, getSignOutHeaders } = await createSignedOutAuthApi();
  await authApi.signIn(CREDENTIALS);

  await authApi.completePendingSignOuts();

  expect(getSignOutHeaders()).toEqual(["Bearer session-1-access"]);
  expect(await authApi.hasStoredTokens()).toBe(true);
});

it("dequeues a session that the server has already revoked", async () => {
  const { authApi, client, routes } = await createSignedOutAuthApi();
  routes["/auth/refresh"] = () => ({ status: 401 });

  await authApi.completePendingSignOuts();

  expect(await client.tokenStorage.readPendingSignOuts()).toEqual([]);
});
