import threading
from contextlib import closing

import pytest

from watchpost.ingest.frigate.client import FrigateClient
from watchpost.ingest.frigate.handler import FrigateHandler
from watchpost.ingest.frigate.tests.fake_frigate import CREDENTIALS, FakeFrigate
from watchpost.ingest.tests.factories import FrigateConnectionFactory


@pytest.fixture
def fake_frigate():
    with FakeFrigate() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def frigate_connection(source, fake_frigate):
    return FrigateConnectionFactory(
        source=source,
        api_url=fake_frigate.url,
        api_username=CREDENTIALS["user"],
        api_password=CREDENTIALS["password"],
    )


@pytest.fixture
def frigate_client(frigate_connection):
    with closing(FrigateClient(frigate_connection)) as client:
        yield client


@pytest.fixture
def handler(frigate_connection, frigate_client):
    return FrigateHandler(frigate_connection, frigate_client)
