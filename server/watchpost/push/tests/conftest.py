import json
import threading
from contextlib import contextmanager

import pytest
import trustme
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.core.cache import cache

from watchpost.events.tests.factories import EventFactory
from watchpost.inbox.services import create_messages
from watchpost.push.backends.registry import get_backend, load_backend
from watchpost.push.dispatch import submit_coroutine
from watchpost.push.services import create_deliveries
from watchpost.push.tests import fake_gateways
from watchpost.push.tests.factories import DeviceFactory
from watchpost.sites.tests.factories import CameraFactory, MembershipFactory


@pytest.fixture(autouse=True)
def _reset_backends():
    load_backend.cache_clear()
    cache.clear()


@pytest.fixture(autouse=True)
def _wait_for_all_results(settings):
    """A background thread could not record a result in a test's uncommitted transaction."""
    settings.PUSH_RESULT_WAIT_SECONDS = None


@pytest.fixture
def backend(settings):
    """The RecordingBackend of both platforms."""
    backend_path = "watchpost.push.tests.recording_backend.RecordingBackend"
    settings.PUSH_BACKENDS = {"ios": backend_path, "android": backend_path}
    return get_backend("ios")


@pytest.fixture
def device(auth_session):
    return DeviceFactory(session=auth_session)


@pytest.fixture
def site(user):
    return MembershipFactory(user=user).site


@pytest.fixture
def camera(site):
    return CameraFactory(source__site=site, name="Construction yard")


@pytest.fixture
def publish_event(site, django_capture_on_commit_callbacks):
    """A function that notifies the members of an event, or of a new one with the given fields."""

    def publish_event(event=None, **fields):
        event = event or EventFactory(site=site, **fields)
        with django_capture_on_commit_callbacks(execute=True):
            create_deliveries(event=event, messages=create_messages(event=event))
        return event

    return publish_event


@pytest.fixture
def certificate(tmp_path, monkeypatch):
    """A loopback certificate whose authority the backends trust."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    return authority.issue_cert("127.0.0.1")


@pytest.fixture
def apns_gateway(settings, tmp_path, certificate):
    key = ec.generate_private_key(ec.SECP256R1())
    key_file = tmp_path / "apns.p8"
    key_file.write_text(_encode_private_key(key))
    settings.APNS_KEY_FILE = str(key_file)
    settings.APNS_KEY_ID = fake_gateways.APNS_KEY_ID
    settings.APNS_TEAM_ID = fake_gateways.APNS_TEAM_ID
    backend_path = "watchpost.push.backends.apns.ApnsBackend"
    settings.PUSH_BACKENDS = {**settings.PUSH_BACKENDS, "ios": backend_path}
    gateway = fake_gateways.FakeApnsGateway(key.public_key())
    with _run_gateway(gateway, "ios", certificate) as url:
        settings.APNS_BASE_URLS = {"production": url, "development": f"{url}/sandbox"}
        yield gateway


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def oauth_server(service_account_key):
    with fake_gateways.FakeOAuthServer(service_account_key.public_key()) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def fcm_gateway(settings, tmp_path, certificate, service_account_key, oauth_server):
    service_account = {
        "type": "service_account",
        "project_id": fake_gateways.FCM_PROJECT_ID,
        "client_email": fake_gateways.FCM_CLIENT_EMAIL,
        "private_key": _encode_private_key(service_account_key),
        "token_uri": oauth_server.url,
    }
    service_account_file = tmp_path / "service-account.json"
    service_account_file.write_text(json.dumps(service_account))
    settings.FCM_SERVICE_ACCOUNT_FILE = str(service_account_file)
    backend_path = "watchpost.push.backends.fcm.FcmBackend"
    settings.PUSH_BACKENDS = {**settings.PUSH_BACKENDS, "android": backend_path}
    gateway = fake_gateways.FakeFcmGateway(oauth_server)
    with _run_gateway(gateway, "android", certificate) as url:
        settings.FCM_BASE_URL = url
        yield gateway


@contextmanager
def _run_gateway(gateway, platform, certificate):
    submit_coroutine(gateway.server.start(certificate)).result()
    yield gateway.server.url
    submit_coroutine(gateway.server.stop()).result()
    submit_coroutine(get_backend(platform).connections.close()).result()


def _encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
