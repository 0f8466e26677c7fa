from django.db import connection


def release_database_connection() -> None:
    """Return this thread's connection to the pool before a transfer of unbounded duration.

    The next query takes a connection from the pool again.
    """
    if not connection.in_atomic_block:
        connection.close()
