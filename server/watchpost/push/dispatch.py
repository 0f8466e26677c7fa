"""Sends notifications concurrently from synchronous code."""

import asyncio
import logging
import threading
from collections.abc import Coroutine
from concurrent.futures import Future
from functools import cache
from typing import Any, TypeVar

from django.core.exceptions import ImproperlyConfigured

from watchpost.push.backends.base import Notification, PushOutcome, PushResult
from watchpost.push.backends.registry import get_backend

logger = logging.getLogger(__name__)

T = TypeVar("T")

_event_loop_lock = threading.Lock()


def dispatch_notification(platform: str, notification: Notification) -> Future[PushResult]:
    """Start sending notification. The future holds a result for every kind of failure."""
    return submit_coroutine(_send_notification(platform, notification))


def submit_coroutine(coroutine: Coroutine[Any, Any, T]) -> Future[T]:
    """Run coroutine on the event loop that owns this process's gateway connections."""
    with _event_loop_lock:
        return asyncio.run_coroutine_threadsafe(coroutine, _start_event_loop())


@cache
def _start_event_loop() -> asyncio.AbstractEventLoop:
    # Started by the first send, so a prefork worker opens its connections after the fork.
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="push-gateways", daemon=True).start()
    return loop


async def _send_notification(platform: str, notification: Notification) -> PushResult:
    try:
        backend = get_backend(platform)
        if backend is None:
            reason = f"No push backend is configured for platform={platform}"
            return PushResult(PushOutcome.REJECTED, reason)
        return await backend.send(notification)
    except ImproperlyConfigured:
        # The cause names files of the server, and a test push shows the reason to its user.
        reason = f"The push credentials for platform={platform} cannot be loaded"
        logger.exception(reason)
        return PushResult(PushOutcome.UNAVAILABLE, reason)
    except Exception as error:
        # An unexpected failure for one device must not discard the results of the others.
        logger.exception("Sending collapse_id=%s failed", notification.collapse_id)
        return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)
