from django.db import connection


def release_connection() -> None:
    """Return the thread's connection to the pool before slow work; the next query takes one."""
    if not connection.in_atomic_block:
        connection.close()
