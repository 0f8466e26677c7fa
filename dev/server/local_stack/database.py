"""A temporary database on the PostgreSQL server at DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from psycopg import sql


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop the database afterwards."""
    name = f"watchpost_stack_{secrets.token_hex(4)}"
    _execute_statement(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    try:
        yield _build_database_url(name)
    finally:
        _execute_statement(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


def _build_database_url(name: str) -> str:
    server_url = urlsplit(os.environ.get("DATABASE_URL", ""))
    return f"postgres://{server_url.netloc}/{name}?{server_url.query}".removesuffix("?")


def _execute_statement(statement: sql.Composed) -> None:
    with psycopg.connect(_build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)
