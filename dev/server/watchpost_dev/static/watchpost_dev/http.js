/** Sends a request to this server. Resolves with the JSON body, or rejects with the API's error. */
export async function requestJson(path, { token, json, ...options } = {}) {
  const headers = new Headers();
  if (token !== undefined) {
    headers.set("Authorization", `Bearer ${token}`);
  }
  if (json) {
    headers.set("Content-Type", "application/json");
  }

  const response = await fetch(path, { headers, body: JSON.stringify(json), ...options }).catch(
    (cause) => {
      throw new Error("The development server is not reachable.", { cause });
    },
  );
  const isJson = response.headers.get("Content-Type") === "application/json";
  const body = isJson ? await response.json() : null;
  if (!response.ok) {
    const detail = body?.errors[0].detail ?? "See the server's log.";
    throw new Error(`The server answered ${response.status}. ${detail}`);
  }
  return body;
}

/** Returns a query string that passes on one parameter of this page's URL. */
export function forwardQueryParameter(name) {
  const value = new URLSearchParams(location.search).get(name);
  return value ? `?${new URLSearchParams({ [name]: value })}` : "";
}
