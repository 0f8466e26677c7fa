"""Posts events in the background, like a source that retries until each one is acknowledged."""

from collections.abc import Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial

import httpx

from fault_tests.support.alerts import SampleEvent, post_event
from local_stack import Site, wait_until

CONCURRENT_REQUEST_COUNT = 8


@dataclass(frozen=True)
class EventBatch:
    futures: list[Future[None]]

    def count_remaining_events(self) -> int:
        return sum(not future.done() for future in self.futures)

    def wait_for_events(self, event_count: int) -> None:
        """Wait until event_count more events are acknowledged, or all of them."""
        target_count = max(0, self.count_remaining_events() - event_count)
        wait_until(
            lambda: self.count_remaining_events() <= target_count,
            f"event_count={event_count} more events are acknowledged",
        )

    def wait_for_all_events(self) -> None:
        for future in self.futures:
            future.result()


@contextmanager
def post_event_batch(
    server_url: str, site: Site, events: Sequence[SampleEvent]
) -> Iterator[EventBatch]:
    """Enter the block while requests are in flight, and leave it when all are acknowledged."""
    executor = ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT)
    try:
        batch = EventBatch(
            [executor.submit(_post_with_retries, server_url, site, event) for event in events]
        )
        batch.wait_for_events(CONCURRENT_REQUEST_COUNT)
        yield batch
        batch.wait_for_all_events()
    finally:
        executor.shutdown(cancel_futures=True)


def _post_with_retries(server_url: str, site: Site, event: SampleEvent) -> None:
    wait_until(partial(_try_post_event, server_url, site, event), f"{event} is acknowledged")


def _try_post_event(server_url: str, site: Site, event: SampleEvent) -> bool:
    try:
        response = post_event(server_url, site, event)
    except httpx.TransportError:
        return False
    assert not response.is_client_error, f"{event} was refused: {response.text}"
    return response.is_success
