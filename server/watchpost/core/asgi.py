"""Bounds request bodies, which Django would otherwise store in full before authentication."""

import json
import re
from collections.abc import Mapping
from http import HTTPStatus

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    ASGISendEvent,
    HTTPScope,
)

from watchpost.core.errors import build_client_error


class BodyLimitMiddleware:
    """Answers 413 as soon as a body's declared or received size exceeds its path's limit."""

    def __init__(
        self,
        application: ASGI3Application,
        *,
        default_limit_bytes: int,
        limit_bytes_by_path_pattern: Mapping[str, int],
    ) -> None:
        self._application = application
        self._default_limit_bytes = default_limit_bytes
        self._limit_bytes_by_path_pattern = limit_bytes_by_path_pattern

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        limit_bytes = self._get_limit_bytes(scope["path"])
        # The ASGI server refuses a Content-Length that is not a number.
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit_bytes:
            await _send_refusal(send, limit_bytes)
            return
        connection = _LimitedConnection(receive, send, limit_bytes)
        await self._application(scope, connection.receive, connection.send)

    def _get_limit_bytes(self, path: str) -> int:
        for pattern, limit_bytes in self._limit_bytes_by_path_pattern.items():
            if re.fullmatch(pattern, path):
                return limit_bytes
        return self._default_limit_bytes


class _LimitedConnection:
    """Counts a body without buffering it. Past the limit, the application sees a disconnection."""

    def __init__(
        self, receive: ASGIReceiveCallable, send: ASGISendCallable, limit_bytes: int
    ) -> None:
        self._receive = receive
        self._send = send
        self._limit_bytes = limit_bytes
        self._received_bytes = 0

    async def receive(self) -> ASGIReceiveEvent:
        if not self._is_limit_exceeded():
            event = await self._receive()
            if event["type"] == "http.request":
                self._received_bytes += len(event.get("body", b""))
            if not self._is_limit_exceeded():
                return event
            await _send_refusal(self._send, self._limit_bytes)
        return {"type": "http.disconnect"}

    async def send(self, event: ASGISendEvent) -> None:
        if not self._is_limit_exceeded():
            await self._send(event)

    def _is_limit_exceeded(self) -> bool:
        return self._received_bytes > self._limit_bytes


async def _send_refusal(send: ASGISendCallable, limit_bytes: int) -> None:
    await send_client_error(
        send,
        status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        code="request_too_large",
        detail=f"The request body exceeds {limit_bytes / 1024**2:g} MiB ({limit_bytes} bytes).",
    )


async def send_client_error(
    send: ASGISendCallable, *, status: HTTPStatus, code: str, detail: str
) -> None:
    """Send a whole response in the API's error format."""
    error = build_client_error(code=code, detail=detail)
    await send(
        {
            "type": "http.response.start",
            "status": status.value,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    await send(
        {"type": "http.response.body", "body": json.dumps(error).encode(), "more_body": False}
    )
