import asyncio

import httpx
from django.conf import settings

CONNECTION_COUNT = 16
# 15 payloads of 4,096 bytes fit in HTTP/2's initial flow control window.
REQUESTS_PER_CONNECTION = 15
# Shorter than the idle timeout after which NAT gateways silently drop a connection.
KEEPALIVE_SECONDS = 180


class ConnectionPool:
    """Spreads concurrent requests over several HTTP/2 connections, opened on demand.

    One httpx client multiplexes everything over a single connection, where a stream without a
    response keeps the others from reading theirs, and with that delays the queued requests.
    """

    def __init__(self) -> None:
        ssl_context = httpx.create_ssl_context()
        self._clients = [
            httpx.AsyncClient(
                http2=True,
                verify=ssl_context,
                timeout=settings.PUSH_TIMEOUT_SECONDS,
                limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
            )
            for _ in range(CONNECTION_COUNT)
        ]
        # A client index per free request slot, lowest first: light traffic uses one connection.
        self._free_slots: asyncio.PriorityQueue[int] = asyncio.PriorityQueue()
        for slot_index in range(CONNECTION_COUNT * REQUESTS_PER_CONNECTION):
            self._free_slots.put_nowait(slot_index // REQUESTS_PER_CONNECTION)

    async def post(self, url: str, *, headers: dict[str, str], content: bytes) -> httpx.Response:
        # Bounds the queue during an outage; the outbox retries a request that gets no slot.
        async with asyncio.timeout(settings.PUSH_TIMEOUT_SECONDS):
            client_index = await self._free_slots.get()
        try:
            # httpx's timeout detects a silent connection; this one a silent stream on a busy one.
            async with asyncio.timeout(2 * settings.PUSH_TIMEOUT_SECONDS):
                return await self._clients[client_index].post(url, headers=headers, content=content)
        finally:
            self._free_slots.put_nowait(client_index)

    async def close(self) -> None:
        for client in self._clients:
            await client.aclose()
