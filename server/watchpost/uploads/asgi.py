"""Streams a part's body to its view.

Django's ASGI handler copies a whole request body to a temporary file before it calls the view. For
a part, that doubles the writes and stores the bytes of unauthenticated clients.
"""

import asyncio
import re
from typing import Any

from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, Scope
from django.core.handlers.asgi import ASGIHandler

from watchpost.uploads.body_stream import RequestBodyStream

PART_PATH_PATTERN = re.compile(r"/uploads/[^/]+/parts/\d+")


class StreamingASGIHandler(ASGIHandler):
    """Calls a synchronous view before the body arrives."""

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        body: Any = RequestBodyStream(receive)
        # Django only forwards this argument to the two methods below.
        await super().__call__(scope, body, send)
        # Closing a connection with unread bytes resets it. A client that is still sending would
        # then report a network error instead of the response that refused its part.
        await body.discard_remainder()

    async def read_body(self, body: Any) -> Any:
        return body

    async def listen_for_disconnect(self, body: Any) -> None:
        """Wait until Django cancels this coroutine. The view sees a disconnection as EOF."""
        await asyncio.Event().wait()


class PartStreamingMiddleware:
    """Routes part requests to a StreamingASGIHandler and all other requests to application."""

    def __init__(self, application: ASGI3Application) -> None:
        self._application = application
        self._streaming_handler = StreamingASGIHandler()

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
