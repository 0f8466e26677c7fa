import asyncio
import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.conf import settings
from django.db import DatabaseError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed, ParseError, ValidationError

from watchpost.core.parsers import parse_json
from watchpost.core.serializers import validate_data
from watchpost.inbox.publishing import CloseCode, personalize_message
from watchpost.inbox.serializers.frames import AuthenticateFrameSerializer, PingFrameSerializer
from watchpost.inbox.subscription import Subscription

logger = logging.getLogger(__name__)

MAX_FRAME_LENGTH = 4096


class InboxConsumer(AsyncJsonWebsocketConsumer):
    """Sends one user's Inbox changes, in the connection's language."""

    _subscription: Subscription | None = None
    _monitor_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (DatabaseError, RedisError) as error:
            logger.error("A WebSocket was closed, the database or Redis is unavailable: %r", error)
            await send({"type": "websocket.close", "code": CloseCode.TRY_AGAIN_LATER})
        finally:
            self._cancel_monitor()

    async def connect(self) -> None:
        await self.accept()
        self._monitor_task = asyncio.create_task(self._close_after_timeout())

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        # Broadcasts keep arriving until the client completes the closing handshake.
        self._subscription = None
        await super().close(code, reason)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if text_data is None or len(text_data) > MAX_FRAME_LENGTH:
            await self.close(CloseCode.INVALID_FRAME)
            return
        handle_frame = self._answer_ping if self._subscription else self._authenticate
        try:
            await handle_frame(parse_json(text_data.encode()))
        except (ParseError, ValidationError):
            await self.close(CloseCode.INVALID_FRAME)
        except AuthenticationFailed:
            await self.close(CloseCode.UNAUTHENTICATED)

    # Channels dispatches each broadcast of the publishing module to the method of its type.

    async def send_message(self, broadcast: dict[str, Any]) -> None:
        if not (subscription := self._subscription):
            return
        message = personalize_message(
            broadcast, user_id=subscription.user.id, language=subscription.language
        )
        if message:
            subscription.sent_message_ids.add(int(message["id"]))
            await self.send_json({"type": broadcast["frame_type"], "message": message})

    async def send_messages_changed(self, broadcast: dict[str, Any] | None = None) -> None:
        if self._subscription:
            await self.send_json({"type": "messages.changed"})

    async def close_connection(self, broadcast: dict[str, Any]) -> None:
        if self._subscription:
            await self.close(broadcast["code"])

    async def _authenticate(self, frame: Any) -> None:
        fields = validate_data(AuthenticateFrameSerializer, frame)
        subscription = await database_sync_to_async(Subscription)(
            access_token=fields["access_token"], language=fields.get("language")
        )
        # The base class leaves self.groups when the connection ends.
        self.groups = subscription.group_names
        for group_name in subscription.group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self._subscription = subscription
        self._cancel_monitor()
        self._monitor_task = asyncio.create_task(self._monitor_subscription(subscription))
        await self.send_json({"type": "ready"})

    async def _answer_ping(self, frame: Any) -> None:
        validate_data(PingFrameSerializer, frame)
        await self.send_json({"type": "pong"})

    def _cancel_monitor(self) -> None:
        if self._monitor_task:
            self._monitor_task.cancel()

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(settings.WEBSOCKET_AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    async def _monitor_subscription(self, subscription: Subscription) -> None:
        while self._subscription:
            await asyncio.sleep(settings.WEBSOCKET_CHECK_INTERVAL_SECONDS)
            await self._check_subscription(subscription)

    async def _check_subscription(self, subscription: Subscription) -> None:
        """Detect lost broadcasts: Pub/Sub delivers nothing while Redis is down."""
        try:
            if not await database_sync_to_async(subscription.is_session_active)():
                await self.close(CloseCode.UNAUTHENTICATED)
            elif await database_sync_to_async(subscription.detect_missed_messages)():
                await self.send_messages_changed()
        except DatabaseError as error:
            logger.error("A WebSocket was closed, the database is unavailable: %r", error)
            await self.close(CloseCode.TRY_AGAIN_LATER)
