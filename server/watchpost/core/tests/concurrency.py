"""Helpers for tests that use the database from several threads."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.01


def run_concurrently(functions):
    """Call the functions at once, each on its own database connection, and return their results."""
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def call_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
