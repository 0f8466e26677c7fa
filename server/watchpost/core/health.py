import logging

from celery import current_app
from django.conf import settings
from django.db import DatabaseError, connection, models
from redis import Redis, RedisError

logger = logging.getLogger(__name__)


class HealthStatus(models.TextChoices):
    OK = "ok"
    DEGRADED = "degraded"
    UNAVAILABLE = "unavailable"


def get_health_status() -> HealthStatus:
    """Without the broker the server still accepts events, so it is only degraded."""
    if not _is_database_reachable():
        return HealthStatus.UNAVAILABLE
    return HealthStatus.OK if _is_broker_reachable() else HealthStatus.DEGRADED


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError as error:
        logger.error("The database is unavailable: %s", error)
        return False
    return True


def _is_broker_reachable() -> bool:
    if current_app.conf.task_always_eager:
        return True
    timeout = settings.REDIS_TIMEOUT_SECONDS
    try:
        with Redis.from_url(
            settings.CELERY_BROKER_URL, socket_connect_timeout=timeout, socket_timeout=timeout
        ) as client:
            client.ping()
    except RedisError as error:
        logger.error("The broker is unavailable: %s", error)
        return False
    return True
