import pytest
from channels.db import database_sync_to_async

from watchpost.accounts.tests.factories import AuthSessionFactory
from watchpost.accounts.tokens import issue_tokens
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.inbox.tests.socket_client import SocketClient


@pytest.fixture
def message(user):
    return MessageFactory(user=user)


@pytest.fixture
def colleague_message(message):
    return MessageFactory(event=message.event)


@pytest.fixture
async def open_socket(transactional_db):
    """A function that opens a socket without authenticating it."""
    sockets = []

    async def open_socket():
        sockets.append(SocketClient())
        assert await sockets[-1].connect()
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
def connect_user(open_socket):
    """A function that opens a ready socket on a new session of a user."""

    async def connect_user(user, **frame_fields):
        socket = await open_socket()
        socket.session = await database_sync_to_async(AuthSessionFactory)(user=user)
        access_token = issue_tokens(socket.session).access_token
        await socket.send_frame(type="authenticate", accessToken=access_token, **frame_fields)
        assert await socket.receive_frame() == {"type": "ready"}
        return socket

    return connect_user
