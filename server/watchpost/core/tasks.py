"""Enqueues Celery tasks without making a response depend on the broker."""

import logging
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

# One thread keeps the order of the tasks and reuses one broker connection.
_publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-publisher")


def enqueue_on_commit(task: "Task[..., Any]", *args: Any) -> None:
    """Enqueue task after the current transaction commits. A failure is logged, never raised."""
    if task.app.conf.task_always_eager:
        transaction.on_commit(lambda: _enqueue_task(task, args))
    else:
        transaction.on_commit(lambda: _publisher.submit(_enqueue_task, task, args))


def _enqueue_task(task: "Task[..., Any]", args: tuple[Any, ...]) -> None:
    try:
        task.apply_async(args)
    except OperationalError as error:
        logger.error("task=%s was not enqueued, the broker is unavailable: %s", task.name, error)
    except Exception:
        logger.exception("task=%s failed to enqueue", task.name)
