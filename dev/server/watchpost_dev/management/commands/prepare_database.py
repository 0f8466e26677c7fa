import shutil
from pathlib import Path
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

from watchpost_dev.seed import create_administrator, is_database_empty, seed_database


class Command(BaseCommand):
    help = "Create the database at DATABASE_URL if it is missing, migrate it and seed it once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="First drop the database and delete its files."
        )
        parser.add_argument("--no-seed", action="store_true", help="Create only the administrator.")

    def handle(self, *args: Any, reset: bool, no_seed: bool, **options: Any) -> None:
        try:
            _create_database(drop_existing=reset)
        except psycopg.Error as error:
            reason = " ".join(str(error).split())
            raise CommandError(f"PostgreSQL is not usable at DATABASE_URL: {reason}") from error

        media_root = Path(settings.MEDIA_ROOT)
        if reset and media_root.exists():
            shutil.rmtree(media_root)
        media_root.mkdir(parents=True, exist_ok=True)

        call_command("migrate", verbosity=0)
        create_administrator()
        if not no_seed and is_database_empty():
            self.stdout.write("Creating sample data.")
            seed_database()
        self.stdout.write(f"Database {connection.settings_dict['NAME']} is ready.")


def _create_database(*, drop_existing: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True) as server:
        if drop_existing:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
