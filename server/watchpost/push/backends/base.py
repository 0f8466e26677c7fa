"""The interface between the outbox and a platform's push gateway."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import TypedDict


class PushPayload(TypedDict):
    """The data that the app receives. PushPayloadSerializer describes it in the OpenAPI file."""

    messageId: str | None
    type: str | None
    severity: str
    imageUrls: list[str]


@dataclass(frozen=True, kw_only=True)
class Notification:
    """One push to one device, with its text in the device's language."""

    push_token: str
    apns_environment: str
    title: str
    body: str
    payload: PushPayload
    expires_at: datetime
    # iOS: the icon's number, the id under which a retry replaces its duplicate, and the group.
    badge_count: int
    collapse_id: str
    thread_id: str
    # Android: a notification replaces the displayed one with the same tag.
    tag: str


class PushOutcome(Enum):
    ACCEPTED = auto()
    # The token is no longer valid, so the device is removed.
    UNREGISTERED = auto()
    # Repeating the request cannot succeed.
    REJECTED = auto()
    # The request is repeated with backoff.
    UNAVAILABLE = auto()


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    reason: str = ""
    retry_after_seconds: int = 0


class PushBackend(ABC):
    """A gateway client, selected per platform by the PUSH_BACKENDS setting.

    Each process creates one instance without arguments and calls it from one event loop.
    """

    @abstractmethod
    async def send(self, notification: Notification) -> PushResult:
        """Send notification and classify the gateway's response."""
