"""Encodes request bodies within the size limit of both gateways."""

import json
from collections.abc import Callable
from dataclasses import replace
from typing import Any

from watchpost.push.backends.base import Notification

MAX_BODY_BYTES = 4096
ELLIPSIS = "…"


def encode_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


def encode_body(
    notification: Notification, build_body: Callable[[Notification], dict[str, Any]]
) -> bytes:
    """Return build_body(notification) as JSON of at most MAX_BODY_BYTES."""
    while len(content := encode_json(build_body(notification)).encode()) > MAX_BODY_BYTES:
        notification = shrink_notification(notification)
    return content


def shrink_notification(notification: Notification) -> Notification:
    """Drop the last additional image URL or, without one, shorten the longer of the two texts."""
    image_urls = notification.payload["imageUrls"]
    if len(image_urls) > 1:
        return replace(notification, payload={**notification.payload, "imageUrls": image_urls[:-1]})
    if len(notification.title) > len(notification.body):
        return replace(notification, title=shorten_text(notification.title))
    return replace(notification, body=shorten_text(notification.body))


def shorten_text(text: str) -> str:
    """Replace the last tenth of text with an ellipsis."""
    if len(text) <= len(ELLIPSIS):
        raise ValueError(f"The notification exceeds {MAX_BODY_BYTES} bytes without any text")
    return text[: len(text) * 9 // 10 - len(ELLIPSIS)] + ELLIPSIS
