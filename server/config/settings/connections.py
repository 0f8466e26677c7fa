"""Builds the settings that depend on the address of PostgreSQL or Redis."""

from typing import Any

import environ

REDIS_TIMEOUT_SECONDS = 0.5
DATABASE_TIMEOUT_SECONDS = 10


def build_databases(database_url: str) -> dict[str, dict[str, Any]]:
    """Return DATABASES with one connection pool per process."""
    env = environ.Env()
    database = env.db_url_config(database_url)
    database["ENGINE"] = "watchpost.core.postgresql"
    database["OPTIONS"] = {
        "connect_timeout": DATABASE_TIMEOUT_SECONDS,
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", default=10),
            "timeout": DATABASE_TIMEOUT_SECONDS,
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_channel_layers(redis_url: str) -> dict[str, dict[str, Any]]:
    """Return CHANNEL_LAYERS on Redis Pub/Sub, which resubscribes after a restart of Redis."""
    host = {"address": redis_url, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
    return {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": "watchpost"},
        }
    }


def build_caches(redis_url: str) -> dict[str, dict[str, Any]]:
    """Return CACHES on Redis, which all processes share."""
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "OPTIONS": {
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        }
    }
