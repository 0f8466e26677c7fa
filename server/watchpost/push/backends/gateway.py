"""The request cycle that APNs and FCM have in common."""

from abc import abstractmethod
from typing import Any

import httpx

from watchpost.push.backends.base import Notification, PushBackend, PushOutcome, PushResult
from watchpost.push.backends.connections import ConnectionPool


class AccessTokenError(Exception):
    """The gateway's access token could not be obtained."""


class GatewayBackend(PushBackend):
    def __init__(self) -> None:
        self.connections = ConnectionPool()

    async def send(self, notification: Notification) -> PushResult:
        try:
            access_token = await self.get_access_token()
            response = await self._post_with_reconnect(notification, access_token)
            if self.is_access_token_expired(response):
                access_token = await self.get_access_token(expired_token=access_token)
                response = await self._post_with_reconnect(notification, access_token)
        except (httpx.RequestError, TimeoutError, AccessTokenError) as error:
            return PushResult(PushOutcome.UNAVAILABLE, repr(error))
        if response.is_success:
            return PushResult(PushOutcome.ACCEPTED)
        return self.classify_error(response)

    async def _post_with_reconnect(
        self, notification: Notification, access_token: str
    ) -> httpx.Response:
        try:
            return await self.post_notification(notification, access_token)
        except (httpx.ReadError, httpx.WriteError, httpx.RemoteProtocolError):
            # Only the next request reveals that a gateway has closed an idle connection.
            return await self.post_notification(notification, access_token)

    @abstractmethod
    async def get_access_token(self, expired_token: str | None = None) -> str:
        """Return a bearer token other than expired_token."""

    @abstractmethod
    async def post_notification(
        self, notification: Notification, access_token: str
    ) -> httpx.Response: ...

    @abstractmethod
    def is_access_token_expired(self, response: httpx.Response) -> bool: ...

    @abstractmethod
    def classify_error(self, response: httpx.Response) -> PushResult: ...


def parse_error_body(response: httpx.Response) -> dict[str, Any]:
    """Return the response's JSON object, or an empty one for a proxy's error page."""
    try:
        body: dict[str, Any] = response.json()
    except ValueError:
        return {}
    return body
