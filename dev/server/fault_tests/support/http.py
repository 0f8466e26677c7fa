import httpx

TIMEOUT_SECONDS = 60

# Without keep-alive, no request fails on a connection to a server that an earlier test killed.
client = httpx.Client(
    timeout=TIMEOUT_SECONDS, trust_env=False, limits=httpx.Limits(max_keepalive_connections=0)
)


def get_error(response: httpx.Response) -> tuple[int, str]:
    """Return the status code and the API's error code."""
    return response.status_code, response.json()["errors"][0]["code"]
