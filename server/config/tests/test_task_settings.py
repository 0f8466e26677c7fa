import pytest

from config import celery_app


@pytest.fixture(scope="module")
def task_names():
    celery_app.autodiscover_tasks(force=True)
    return set(celery_app.tasks)


def test_every_scheduled_task_exists(task_names, settings):
    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= task_names


def test_every_routed_task_exists(task_names, settings):
    assert set(settings.CELERY_TASK_ROUTES) <= task_names


@pytest.mark.parametrize(
    "task_name",
    ["watchpost.push.tasks.enqueue_due_deliveries", "watchpost.accounts.tasks.enqueue_due_mails"],
)
def test_outbox_is_polled_at_least_every_30_seconds(settings, task_name):
    entries = settings.CELERY_BEAT_SCHEDULE.values()

    [interval] = [entry["schedule"] for entry in entries if entry["task"] == task_name]

    assert interval.total_seconds() <= 30
