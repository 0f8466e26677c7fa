import { createMessagesApi } from "@/services/api/messagesApi";
import { createTestApiClient } from "@test/createTestApiClient";

const FILTER = {
  severities: ["critical", "warning"],
  types: [],
  cameraIds: ["7"],
  isUnreadOnly: false,
  isUnhandledOnly: true,
};

async function createApiWithRoute(path: string) {
  const { client, routes, getRequests } = createTestApiClient();
  await client.startSession({ accessToken: "access", refreshToken: "refresh" });
  routes[path] = () => ({ status: 200 });
  return {
    api: createMessagesApi(client),
    http: client.http,
    getRequest: () => getRequests(path)[0],
  };
}

it("sends only the filters that are set, repeating a parameter for each value", async () => {
  const { api, http, getRequest } = await createApiWithRoute("/messages");

  await api.listMessages({ filter: FILTER, cursor: null, limit: 50 });

  expect(http.getUri(getRequest())).toBe(
    "https://api.example.com/messages?severity=critical&severity=warning&camera=7&unhandled=true&limit=50",
  );
});

it("sends the filter and maxMessageId to mark all read", async () => {
  const { api, getRequest } = await createApiWithRoute("/messages/read-all");

  await api.markAllRead(FILTER, "42");

  expect(JSON.parse(getRequest().data)).toEqual({
    severity: ["critical", "warning"],
    type: [],
    camera: ["7"],
    unhandled: true,
    maxMessageId: "42",
  });
});

it("escapes a message id in the path", async () => {
  const { api, getRequest } = await createApiWithRoute("/messages/..%2Faccount");

  await api.getMessage("../account");

  expect(getRequest()).toBeDefined();
});
