"""Generated APNs and FCM credentials, as the environment variables that name them."""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from watchpost.push.tests import fake_gateways


def create_apns_credentials(directory: Path) -> dict[str, str]:
    key_path = directory / "apns.p8"
    key_path.write_text(_encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    return {
        "APNS_KEY_FILE": str(key_path),
        "APNS_KEY_ID": fake_gateways.APNS_KEY_ID,
        "APNS_TEAM_ID": fake_gateways.APNS_TEAM_ID,
    }


@contextmanager
def create_fcm_credentials(directory: Path) -> Iterator[dict[str, str]]:
    """Run a loopback OAuth server for a generated service account."""
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    with fake_gateways.FakeOAuthServer(key.public_key()) as oauth_server:
        service_account = {
            "type": "service_account",
            "project_id": fake_gateways.FCM_PROJECT_ID,
            "client_email": fake_gateways.FCM_CLIENT_EMAIL,
            "private_key": _encode_private_key(key),
            "token_uri": oauth_server.url,
        }
        service_account_path = directory / "service-account.json"
        service_account_path.write_text(json.dumps(service_account))
        threading.Thread(target=oauth_server.serve_forever, daemon=True).start()
        try:
            yield {"FCM_SERVICE_ACCOUNT_FILE": str(service_account_path)}
        finally:
            oauth_server.shutdown()


def _encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
