import queue
import threading
from types import SimpleNamespace

import pytest
from kombu.exceptions import OperationalError

from watchpost.core.tasks import enqueue_on_commit

TIMEOUT_SECONDS = 5

pytestmark = pytest.mark.django_db


def build_task(apply_async, *, is_eager):
    app = SimpleNamespace(conf=SimpleNamespace(task_always_eager=is_eager))
    return SimpleNamespace(name="example", app=app, apply_async=apply_async)


def test_task_is_not_enqueued_before_the_commit():
    enqueued_arguments = []

    enqueue_on_commit(build_task(enqueued_arguments.append, is_eager=True), "id")

    assert enqueued_arguments == []


def test_caller_does_not_wait_for_the_broker(django_capture_on_commit_callbacks):
    caller_returned = threading.Event()
    results = queue.Queue()

    def apply_async(args):
        results.put((args, caller_returned.wait(TIMEOUT_SECONDS)))

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_on_commit(build_task(apply_async, is_eager=False), "id")
    caller_returned.set()

    assert results.get(timeout=TIMEOUT_SECONDS) == (("id",), True)


def test_broker_failure_is_logged_instead_of_raised(django_capture_on_commit_callbacks, caplog):
    def apply_async(args):
        raise OperationalError("connection refused")

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_on_commit(build_task(apply_async, is_eager=True))

    assert "task=example was not enqueued" in caplog.text
