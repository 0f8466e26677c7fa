"""The fake push gateway. The browser preview polls it through GET /dev/pushes."""

import asyncio
import hashlib
from typing import Any

from watchpost.push.backends.base import Notification, PushBackend, PushOutcome, PushResult
from watchpost_dev.journal import Journal


class FakePushBackend(PushBackend):
    async def send(self, notification: Notification) -> PushResult:
        push = {
            "title": notification.title,
            "body": notification.body,
            "payload": notification.payload,
        }
        await asyncio.to_thread(_get_journal(notification.push_token).append_record, push)
        return PushResult(PushOutcome.ACCEPTED)


def list_pushes(push_token: str) -> list[dict[str, Any]]:
    return _get_journal(push_token).read_records()


def _get_journal(push_token: str) -> Journal:
    return Journal(f"pushes-{hashlib.sha256(push_token.encode()).hexdigest()}")
