import asyncio
from concurrent.futures import Future
from contextlib import suppress

from asgiref.typing import ASGIReceiveCallable
from django.conf import settings

from watchpost.uploads.errors import BodyTimeoutError

# A slow client sends small chunks. Batching them avoids waking the view's thread for each one.
MIN_BATCH_SIZE_BYTES = 256 * 1024


class RequestBodyStream:
    """An ASGI request body that a synchronous view reads while it arrives."""

    def __init__(self, receive: ASGIReceiveCallable) -> None:
        self._receive = receive
        self._event_loop = asyncio.get_running_loop()
        self._has_more_body = True
        self._buffer = b""
        self._next_batch: Future[bytes] | None = None

    def read(self, size: int) -> bytes:
        """Return up to size bytes; none at the end of the body or after a disconnection.

        It blocks on the event loop, so it must be called from another thread.
        """
        if not self._buffer:
            self._buffer = (self._next_batch or self._request_batch()).result()
            # The next batch arrives while the view processes this one.
            self._next_batch = self._request_batch()
        block, self._buffer = self._buffer[:size], self._buffer[size:]
        return block

    def close(self) -> None:
        self._buffer = b""

    async def discard_remainder(self) -> None:
        with suppress(BodyTimeoutError):
            if self._next_batch:
                await asyncio.wrap_future(self._next_batch)
            while self._has_more_body:
                await self._receive_chunk()

    def _request_batch(self) -> Future[bytes]:
        return asyncio.run_coroutine_threadsafe(self._receive_batch(), self._event_loop)

    async def _receive_batch(self) -> bytes:
        chunks: list[bytes] = []
        batch_size = 0
        while self._has_more_body and batch_size < MIN_BATCH_SIZE_BYTES:
            chunks.append(await self._receive_chunk())
            batch_size += len(chunks[-1])
        return b"".join(chunks)

    async def _receive_chunk(self) -> bytes:
        timeout_seconds = settings.UPLOAD_IDLE_TIMEOUT_SECONDS
        try:
            async with asyncio.timeout(timeout_seconds):
                message = await self._receive()
        except TimeoutError as error:
            raise BodyTimeoutError(f"No byte arrived for {timeout_seconds} s.") from error
        if message["type"] != "http.request":
            self._has_more_body = False
            return b""
        self._has_more_body = message.get("more_body", False)
        return message.get("body", b"")
