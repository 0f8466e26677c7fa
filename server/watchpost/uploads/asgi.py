"""Streams a part's body to its view.

Django's ASGI handler copies a whole request body to a temporary file before it calls the view. For
a part, that doubles the writes and stores the bytes of unauthenticated clients.
"""

import asyncio
import re
from typing import Any

from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, Scope
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler

from watchpost.uploads.errors import BodyTimeoutError

PART_PATH_PATTERN = re.compile(r"/uploads/[^/]+/parts/\d+")


class RequestBodyStream:
    """A request body that is received on demand. Call read() from the view's thread only."""

    def __init__(self, receive: ASGIReceiveCallable) -> None:
        self._receive = receive
        self._event_loop = asyncio.get_running_loop()
        self._buffer = b""
        self._has_more_body = True

    def read(self, size: int) -> bytes:
        """Return up to size bytes; none at the end of the body or after a disconnection."""
        while not self._buffer and self._has_more_body:
            future = asyncio.run_coroutine_threadsafe(self._receive_chunk(), self._event_loop)
            self._buffer, self._has_more_body = future.result()
        block, self._buffer = self._buffer[:size], self._buffer[size:]
        return block

    def close(self) -> None:
        self._has_more_body = False

    async def _receive_chunk(self) -> tuple[bytes, bool]:
        timeout_seconds = settings.UPLOAD_IDLE_TIMEOUT_SECONDS
        try:
            async with asyncio.timeout(timeout_seconds):
                message = await self._receive()
        except TimeoutError as error:
            raise BodyTimeoutError(f"No byte arrived for {timeout_seconds} s.") from error
        if message["type"] != "http.request":
            return b"", False
        return message.get("body", b""), message.get("more_body", False)


class StreamingASGIHandler(ASGIHandler):
    """Calls the view before the body arrives. Synchronous views only."""

    async def read_body(self, receive: Any) -> Any:
        return RequestBodyStream(receive)

    async def listen_for_disconnect(self, receive: Any) -> None:
        """Leave receive to the body stream. Django cancels this coroutine after the response."""
        await asyncio.Event().wait()


class PartStreamingMiddleware:
    """Routes part requests to a StreamingASGIHandler and all other requests to application."""

    def __init__(self, application: ASGI3Application) -> None:
        self._application = application
        self._streaming_handler: Any = StreamingASGIHandler()

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        application = self._streaming_handler if _is_part_request(scope) else self._application
        await application(scope, receive, send)


def _is_part_request(scope: Scope) -> bool:
    return (
        scope["type"] == "http"
        and scope["method"] == "PUT"
        and PART_PATH_PATTERN.fullmatch(scope["path"]) is not None
    )
