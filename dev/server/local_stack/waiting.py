import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.05


def wait_until(
    condition: Callable[[], object], description: str, *, timeout_seconds: float = 120
) -> None:
    """Poll condition until it is true, or raise TimeoutError with description."""
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Not true after timeout_seconds={timeout_seconds}: {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
