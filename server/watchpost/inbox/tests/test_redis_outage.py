import socket

import pytest

from config.settings.connections import build_channel_layers
from watchpost.inbox.tests.socket_client import SocketClient

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def _use_unavailable_redis(settings):
    """A port that is bound but not listening refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        port = reserved_socket.getsockname()[1]
        settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{port}")
        yield


def test_change_succeeds_although_it_cannot_be_published(api_client, message):
    assert api_client.post("/messages/read-all").json() == {"updatedCount": 1}


async def test_new_socket_is_refused():
    assert not await SocketClient().connect()
