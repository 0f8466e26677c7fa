import threading
import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection

SOURCE_TOKEN = "source-token"
TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.01


def list_stored_originals(media_root):
    return [path for path in media_root.glob("**/originals/**/*") if path.is_file()]


def run_concurrently(function, *, thread_count):
    """Call function in thread_count threads that start together, and return their results."""
    barrier = threading.Barrier(thread_count, timeout=TIMEOUT_SECONDS)

    def call_function(_thread_index):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_function, range(thread_count)))


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
