import { AxiosError } from "axios";

import { createTestApiClient } from "@test/createTestApiClient";

async function createSignedInClient() {
  const testClient = createTestApiClient();
  await testClient.client.startSession({ accessToken: "access", refreshToken: "refresh" });
  return testClient;
}

it("sends the access token and the language", async () => {
  const { client, routes, getRequests } = await createSignedInClient();
  routes["/sites"] = () => ({ status: 200 });

  await client.http.get("/sites");

  expect(getRequests("/sites")[0].headers).toMatchObject({
    Authorization: "Bearer access",
    "Accept-Language": "hu",
  });
});

it("repeats the parameter for each value of an array", () => {
  const { client } = createTestApiClient();

  const uri = client.http.getUri({ url: "/messages", params: { severity: ["info", "critical"] } });

  expect(uri).toBe("https://api.example.com/messages?severity=info&severity=critical");
});

it("rejects with the code, field and retry delay of an error response", async () => {
  const { client, routes } = await createSignedInClient();
  routes["/sites"] = () => ({
    status: 429,
    headers: { "retry-after": "42" },
    data: { errors: [{ code: "throttled", detail: "Request was throttled.", attr: "email" }] },
  });

  await expect(client.http.get("/sites")).rejects.toMatchObject({
    kind: "response",
    status: 429,
    code: "throttled",
    attr: "email",
    retryAfterSec: 42,
  });
});

it("treats a proxy's HTML error page as a transient error without a code", async () => {
  const { client, routes } = await createSignedInClient();
  routes["/sites"] = () => ({ status: 502, data: "<h1>Bad Gateway</h1>" });

  await expect(client.http.get("/sites")).rejects.toMatchObject({ code: null, isTransient: true });
});

it.each([
  [AxiosError.ETIMEDOUT, "timeout"],
  [AxiosError.ERR_NETWORK, "network"],
])("converts %s to the kind %s", async (axiosCode, kind) => {
  const { client, routes } = await createSignedInClient();
  routes["/sites"] = () => Promise.reject(new AxiosError("No response", axiosCode));

  await expect(client.http.get("/sites")).rejects.toMatchObject({ name: "ApiError", kind });
});
