"""A loopback gateway that the real APNs and FCM backends reach over HTTP/2 and TLS."""

import asyncio
import json
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from pathlib import Path
from typing import Any

import trustme

from local_stack.push_credentials import create_apns_credentials, create_fcm_credentials
from watchpost.push.tests.http2_server import Http2Server, Request, Response

APNS_PATH_PREFIX = "/3/device/"


@dataclass(frozen=True)
class ReceivedPush:
    push_token: str
    # The OpenAPI file's PushPayload.
    payload: dict[str, Any]
    status_code: int
    # time.perf_counter() after delay_seconds.
    responded_at: float


@dataclass
class PushGateway:
    """Responds to every push with status_code after delay_seconds. Both can change at any time."""

    delay_seconds: float = 0
    status_code: int = HTTPStatus.OK
    # Includes the requests that have no response yet, which pushes does not.
    request_count: int = 0
    pushes: list[ReceivedPush] = field(default_factory=list, repr=False)

    async def handle_request(self, request: Request) -> Response:
        self.request_count += 1
        await asyncio.sleep(self.delay_seconds)
        push_token, payload = _parse_request(request)
        push = ReceivedPush(push_token, payload, self.status_code, time.perf_counter())
        self.pushes.append(push)
        # Without this header, the FCM backend waits a minute after a 429.
        headers = {} if push.status_code == HTTPStatus.OK else {"retry-after": "1"}
        return Response(push.status_code, headers=headers)


def _parse_request(request: Request) -> tuple[str, dict[str, Any]]:
    path = request.headers[":path"]
    if path.startswith(APNS_PATH_PREFIX):
        return path.removeprefix(APNS_PATH_PREFIX), request.body["body"]
    message = request.body["message"]
    return message["token"], json.loads(message["data"]["body"])


@contextmanager
def serve_push_gateway(gateway: PushGateway, directory: Path) -> Iterator[dict[str, str]]:
    """Serve gateway from a thread, and yield the environment that directs the backends to it."""
    authority = trustme.CA()
    authority_path = directory / "gateway-authority.pem"
    authority_path.write_bytes(authority.cert_pem.bytes())
    server = Http2Server(gateway.handle_request)

    with create_fcm_credentials(directory) as fcm_environment, asyncio.Runner() as runner:
        runner.run(server.start(authority.issue_cert("127.0.0.1")))
        loop = runner.get_loop()
        thread = threading.Thread(target=loop.run_forever, name="push-gateway", daemon=True)
        thread.start()
        try:
            yield {
                **create_apns_credentials(directory),
                **fcm_environment,
                "APNS_PRODUCTION_URL": server.url,
                "APNS_DEVELOPMENT_URL": server.url,
                "FCM_BASE_URL": server.url,
                "SSL_CERT_FILE": str(authority_path),
            }
        finally:
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            runner.run(server.stop())
