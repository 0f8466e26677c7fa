"""Celery's queues and schedule."""

from datetime import timedelta

from celery.schedules import crontab

from config.settings.connections import REDIS_TIMEOUT_SECONDS

CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_ROUTES = {
    "watchpost.push.tasks.send_deliveries": {"queue": "push"},
    "watchpost.push.tasks.enqueue_due_deliveries": {"queue": "push"},
}

CELERY_TASK_IGNORE_RESULT = True
# Without this, every new thread builds a result backend of its own to enqueue a task.
CELERY_RESULT_BACKEND_THREAD_SAFE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# Workers log through LOGGING, which redacts secrets.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    # If True, a Celery 5.7 worker exits when it loses Redis while a task is unacknowledged. With
    # False, a killed worker's tasks are lost, but the outboxes repeat pushes, mail and deletions.
    "ack_emulation": False,
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": 5,
}
# Workers and beat reconnect for as long as the broker is down.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True

_HOURLY_TASKS = (
    "watchpost.accounts.tasks.delete_expired_sessions",
    "watchpost.events.tasks.delete_expired_events",
    "watchpost.push.tasks.delete_old_deliveries",
    "watchpost.push.tasks.warn_expiring_sessions",
    "watchpost.uploads.tasks.clean_up_uploads",
)

_OUTBOX_TASK_INTERVALS = {
    "watchpost.accounts.tasks.enqueue_due_mails": timedelta(seconds=30),
    "watchpost.push.tasks.enqueue_due_deliveries": timedelta(seconds=10),
}
CELERY_BEAT_SCHEDULE = {
    **{
        # Runs that queue up while no worker is available are redundant.
        name: {"task": name, "schedule": interval, "options": {"expires": 60}}
        for name, interval in _OUTBOX_TASK_INTERVALS.items()
    },
    **{name: {"task": name, "schedule": crontab(minute=0)} for name in _HOURLY_TASKS},
}
