"""Publishes changes to the WebSocket consumers after the current transaction commits."""

import asyncio
import logging
from collections.abc import Sequence
from enum import IntEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.db import transaction
from django.utils import translation
from djangorestframework_camel_case.util import camelize
from redis import RedisError

from watchpost.accounts.models import Language
from watchpost.events.models import Event
from watchpost.events.texts import get_event_body, get_event_title
from watchpost.inbox.models import Message
from watchpost.inbox.serializers.responses import MessageSerializer, RecipientStateSerializer

logger = logging.getLogger(__name__)

# Shared, because a new serializer copies its fields, which costs five times its work on a message.
_message_serializer = MessageSerializer()
_state_serializer = RecipientStateSerializer()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    MEMBERSHIPS_CHANGED = 4205
    INVALID_FRAME = 4400
    UNAUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408


def get_group_name(owner_id: UUID) -> str:
    """Return the group of all connections of a site, a user or a session."""
    return f"inbox.{owner_id}"


def publish_messages_created(*, messages: Sequence[Message]) -> None:
    """Send message.created to the recipients of one event's messages."""
    transaction.on_commit(lambda: _send_messages("message.created", messages), robust=True)


def publish_message_updated(*, message_id: int) -> None:
    """Send message.updated to the connections of the message's user."""
    messages = Message.objects.filter(id=message_id).prefetch_content()
    transaction.on_commit(lambda: _send_messages("message.updated", list(messages)), robust=True)


def publish_event_updated(*, event: Event) -> None:
    """Send message.updated to all recipients of event."""
    messages = Message.objects.filter(event=event)
    transaction.on_commit(lambda: _send_messages("message.updated", list(messages)), robust=True)


def publish_messages_changed(*, owner_id: UUID) -> None:
    """Tell the connections of a site or user to refetch."""
    transaction.on_commit(lambda: _send_to_group(owner_id, {"type": "send.messages.changed"}))


def close_connections(*, owner_id: UUID, code: CloseCode) -> None:
    """Close the connections of a user or session."""
    broadcast = {"type": "close.connection", "code": code.value}
    transaction.on_commit(lambda: _send_to_group(owner_id, broadcast))


def personalize_message(
    broadcast: dict[str, Any], *, user_id: UUID, language: str
) -> dict[str, Any] | None:
    """Return a user's own message from a broadcast, or None if the user is not a recipient."""
    state = broadcast["recipient_states"].get(str(user_id))
    if state is None:
        return None
    template = broadcast["template"]
    images = [{**image, "messageId": state["id"]} for image in template["images"]]
    return {**template, **state, **broadcast["texts"][language], "images": images}


def _send_messages(frame_type: str, messages: Sequence[Message]) -> None:
    """Send one event's messages as one broadcast, which no consumer needs a query to complete."""
    if not messages:
        return
    event = messages[0].event
    states = camelize([_state_serializer.to_representation(message) for message in messages])
    broadcast = {
        "type": "send.message",
        "frame_type": frame_type,
        "template": camelize(_message_serializer.to_representation(messages[0])),
        "recipient_states": {state["userId"]: state for state in states},
        "texts": {language: _translate_texts(event, language) for language in Language.values},
    }
    owner_id = event.site_id if event.site_id and len(messages) > 1 else messages[0].user_id
    _send_to_group(owner_id, broadcast)


def _translate_texts(event: Event, language: str) -> dict[str, str]:
    with translation.override(language):
        return {"title": get_event_title(event), "body": get_event_body(event)}


def _send_to_group(owner_id: UUID, broadcast: dict[str, Any]) -> None:
    try:
        async_to_sync(_send_with_timeout)(get_group_name(owner_id), broadcast)
    except (RedisError, TimeoutError) as error:
        logger.error(
            "type=%s was not published, Redis is unavailable: %r", broadcast["type"], error
        )


async def _send_with_timeout(group_name: str, broadcast: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
        await channel_layer.group_send(group_name, broadcast)
