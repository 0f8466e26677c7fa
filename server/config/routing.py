"""Routes each ASGI connection by its protocol."""

from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.urls import path, re_path

from watchpost.core.asgi import BodyLimitMiddleware
from watchpost.core.media_types import MediaTypeMiddleware
from watchpost.inbox.consumers import InboxConsumer
from watchpost.uploads.asgi import PART_PATH_PATTERN, PartStreamingMiddleware

DEFAULT_BODY_LIMIT_BYTES = 1024**2
EVENT_BODY_LIMIT_BYTES = 64 * 1024**2


def create_router(django_application: Any) -> ProtocolTypeRouter:
    http_application = BodyLimitMiddleware(
        MediaTypeMiddleware(PartStreamingMiddleware(django_application)),
        default_limit_bytes=DEFAULT_BODY_LIMIT_BYTES,
        limit_bytes_by_path_pattern={
            "/events": EVENT_BODY_LIMIT_BYTES,
            "/hik/.+": EVENT_BODY_LIMIT_BYTES,
            PART_PATH_PATTERN.pattern: settings.UPLOAD_PART_SIZE_BYTES,
        },
    )
    # The socket authenticates with a token, not a cookie, so it needs no check of Origin.
    websocket_routes: list[Any] = [
        path("ws", InboxConsumer.as_asgi()),  # type: ignore[arg-type]  # stubbed for views only
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]  # stubbed for views only
    ]
    return ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(websocket_routes)})
