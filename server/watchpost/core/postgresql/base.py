"""Django's PostgreSQL backend, with a pool that recovers at once from a database restart."""

from typing import Any

from django.db.backends.postgresql import base
from psycopg import OperationalError


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        """Replace all broken connections of the pool as soon as one is found.

        CONN_HEALTH_CHECKS finds them one by one with exponential backoff, so the first request
        after a restart would time out.
        """
        connection = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except OperationalError:
            self.pool.putconn(connection)
            self.pool.check()
            return super().get_new_connection(conn_params)
        return connection
