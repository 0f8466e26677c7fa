from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from django.db import OperationalError
from django.db.backends.utils import CursorWrapper
from django.utils import timezone

from watchpost.accounts.tokens import issue_tokens
from watchpost.inbox.tests.socket_client import SocketClient
from watchpost.sites.tests.factories import MembershipFactory

pytestmark = pytest.mark.django_db(transaction=True)


async def test_ping_is_answered(connect_user, user):
    socket = await connect_user(user)

    await socket.send_frame(type="ping")

    assert await socket.receive_frame() == {"type": "pong"}


async def test_other_path_is_refused():
    socket = SocketClient("/messages")

    assert not await socket.connect()
    await socket.disconnect()


async def test_invalid_token_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_frame(type="authenticate", accessToken="invalid")

    assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize("text", ["{", "null", "[]", '{"type": "ping"}', "[" * 2000, " " * 5000])
async def test_invalid_first_frame_closes_the_socket(open_socket, text):
    socket = await open_socket()

    await socket.send_text(text)

    assert await socket.receive_close_code() == 4400


async def test_database_outage_during_authentication_asks_for_a_retry(open_socket, auth_session):
    socket = await open_socket()
    access_token = issue_tokens(auth_session).access_token

    with patch.object(CursorWrapper, "execute", side_effect=OperationalError):
        await socket.send_frame(type="authenticate", accessToken=access_token)

        assert await socket.receive_close_code() == 1013


async def test_socket_that_never_authenticates_is_closed(open_socket, settings):
    settings.WEBSOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 0.01

    socket = await open_socket()

    assert await socket.receive_close_code() == 4408


async def test_revoking_a_session_closes_only_its_socket(connect_user, user):
    revoked_socket, other_socket = await connect_user(user), await connect_user(user)

    await database_sync_to_async(revoked_socket.session.delete)()

    assert await revoked_socket.receive_close_code() == 4401
    assert await other_socket.receive_nothing()


async def test_session_expiry_closes_the_socket(connect_user, user, settings):
    settings.WEBSOCKET_CHECK_INTERVAL_SECONDS = 0.01
    socket = await connect_user(user)

    await database_sync_to_async(user.auth_sessions.update)(expires_at=timezone.now())

    assert await socket.receive_close_code() == 4401


async def test_removed_member_is_told_to_refetch_and_reconnect(connect_user, user, message):
    socket = await connect_user(user)

    await database_sync_to_async(message.membership.delete)()

    assert await socket.receive_frame() == {"type": "messages.changed"}
    assert await socket.receive_close_code() == 4205


async def test_new_member_is_told_to_refetch_and_reconnect(connect_user, user):
    socket = await connect_user(user)

    await database_sync_to_async(MembershipFactory)(user=user)

    assert await socket.receive_frame() == {"type": "messages.changed"}
    assert await socket.receive_close_code() == 4205
