"""Queries and injects faults into the stack's own database, and no other on its server."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql

from local_stack import LocalStack, wait_until

# Covers a lease of 30 s, the longest backoff of 120 s and the sweep's interval, on a slow machine.
OUTBOX_TIMEOUT_SECONDS = 300

_CREATE_BLOCKING_TRIGGER = sql.SQL("""
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
    CREATE TRIGGER block_update BEFORE UPDATE OF {column} ON {table}
        FOR EACH ROW EXECUTE FUNCTION wait_for_lock()
""")


def terminate_connections(stack: LocalStack) -> None:
    with _connect_to_database(stack) as connection:
        connection.execute("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND backend_type = 'client backend'
                AND pid <> pg_backend_pid()
        """)


def wait_for_empty_outbox(stack: LocalStack) -> None:
    query = "SELECT FROM push_pushdelivery WHERE status = 'pending' LIMIT 1"
    with _connect_to_database(stack) as connection:
        wait_until(
            lambda: connection.execute(query).rowcount == 0,
            "no push delivery is pending",
            timeout_seconds=OUTBOX_TIMEOUT_SECONDS,
        )


@contextmanager
def block_updates(stack: LocalStack, *, table: str, column: str) -> Iterator[None]:
    """Make every UPDATE of column wait, which stops a request at an exact statement."""
    names = {"table": sql.Identifier(table), "column": sql.Identifier(column)}
    with _connect_to_database(stack) as connection:
        connection.execute("SELECT pg_advisory_lock(1)")
        connection.execute(_CREATE_BLOCKING_TRIGGER.format(**names))
        try:
            yield
        finally:
            connection.execute("SELECT pg_advisory_unlock(1)")
            connection.execute("DROP FUNCTION wait_for_lock CASCADE")


def wait_for_blocked_update(stack: LocalStack) -> None:
    query = """SELECT FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event = 'advisory'"""
    with _connect_to_database(stack) as connection:
        wait_until(lambda: connection.execute(query).rowcount > 0, "an UPDATE is blocked")


def _connect_to_database(stack: LocalStack) -> psycopg.Connection:
    return psycopg.connect(stack.database_url, autocommit=True)
