import pytest

MIB = 1024**2

pytestmark = pytest.mark.django_db(transaction=True)


class ChunkedBody:
    """A body of 100 chunks of 1 MiB that counts how many of them were read."""

    read_count = 0

    async def __aiter__(self):
        for _ in range(100):
            self.read_count += 1
            yield bytes(MIB)


@pytest.mark.parametrize(
    ("path", "limit_mib"),
    [("/auth/signin", 1), ("/events", 64), ("/hik/token", 64), ("/uploads/1/parts/1", 16)],
)
async def test_refusal_names_the_limit_of_the_route(asgi_client, path, limit_mib):
    response = await asgi_client.post(path, headers={"Content-Length": str(limit_mib * MIB + 1)})

    [error] = response.json()["errors"]
    assert (response.status_code, error["code"]) == (413, "request_too_large")
    assert f"exceeds {limit_mib} MiB" in error["detail"]


async def test_declared_oversize_body_is_not_read(asgi_client):
    body = ChunkedBody()

    await asgi_client.post("/auth/signin", content=body, headers={"Content-Length": str(100 * MIB)})

    assert body.read_count == 0


async def test_body_without_a_length_is_read_only_up_to_the_limit(asgi_client):
    body = ChunkedBody()

    response = await asgi_client.post("/auth/signin", content=body)

    assert (response.status_code, body.read_count) == (413, 2)


async def test_body_of_exactly_the_limit_reaches_the_view(asgi_client):
    response = await asgi_client.post("/messages/read-all", content=bytes(MIB))

    assert response.status_code == 401
