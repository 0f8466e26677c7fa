"""The part route through the ASGI application, where the body arrives after the view starts."""

import asyncio

import pytest

from config.asgi import application
from watchpost.accounts.tokens import issue_tokens
from watchpost.uploads.tests.helpers import PARTS, VIDEO, read_video, store_parts

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def access_token(auth_session):
    return issue_tokens(auth_session).access_token


def build_chunk(body, *, more_body=True):
    return {"type": "http.request", "body": body, "more_body": more_body}


def put_first_part(upload, token, messages):
    """Return the response status. The server consumes messages from the front of the list."""
    scope = {
        "type": "http",
        "method": "PUT",
        "path": f"/uploads/{upload.id}/parts/1",
        "headers": [(b"host", b"testserver"), (b"authorization", f"Bearer {token}".encode())],
    }
    sent_messages = []

    async def receive():
        return messages.pop(0) if messages else await asyncio.Future()

    async def send(message):
        sent_messages.append(message)

    asyncio.run(application(scope, receive, send))
    return sent_messages[0]["status"]


def test_part_that_arrives_in_chunks_is_stored(upload, access_token):
    messages = [
        build_chunk(PARTS[1][:10]),
        build_chunk(b""),
        build_chunk(PARTS[1][10:], more_body=False),
    ]

    put_first_part(upload, access_token, messages)
    store_parts(upload, 2, 3)

    assert read_video(upload) == VIDEO


def test_invalid_token_is_refused_before_the_body_arrives(upload, settings):
    settings.UPLOAD_IDLE_TIMEOUT_SECONDS = 0.01

    assert put_first_part(upload, "invalid", messages=[]) == 401


def test_body_of_a_refused_part_is_drained(upload):
    messages = [build_chunk(PARTS[1][:10]), build_chunk(PARTS[1][10:], more_body=False)]

    put_first_part(upload, "invalid", messages)

    assert messages == []


def test_part_is_not_stored_when_the_client_disconnects(upload, access_token):
    put_first_part(upload, access_token, [build_chunk(PARTS[1][:10]), {"type": "http.disconnect"}])

    assert upload.get_stored_part_numbers() == []


def test_idle_client_gets_a_timeout(upload, access_token, settings):
    settings.UPLOAD_IDLE_TIMEOUT_SECONDS = 0.01

    assert put_first_part(upload, access_token, [build_chunk(PARTS[1][:10])]) == 408
