from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Create the database if it is missing, migrate it and load the built-in exercises."
    # Some system checks query the database, which may not exist yet. `migrate` runs them.
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        _check_redis_connection()
        with _connect_to_maintenance_database() as maintenance_connection:
            if options["reset"]:
                _drop_database(maintenance_connection, connection.settings_dict["NAME"])
            _create_missing_database(maintenance_connection, connection.settings_dict["NAME"])
        settings.VAR_DIRECTORY.mkdir(exist_ok=True)
        call_command("migrate", verbosity=0)
        call_command("load_exercises", stdout=self.stdout)


def _check_redis_connection() -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        client.ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable. Start it or set REDIS_URL.\n{error}") from error


def _connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {
        **connection.get_connection_params(),
        "dbname": "postgres",
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(
            "PostgreSQL is unreachable or refused the login. Start it or set DATABASE_URL, "
            f"as in postgres://user:password@127.0.0.1:5432/muruna.\n{error}"
        ) from error


def _drop_database(maintenance_connection: psycopg.Connection, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    maintenance_connection.execute(statement.format(sql.Identifier(name)))


def _create_missing_database(maintenance_connection: psycopg.Connection, name: str) -> None:
    cursor = maintenance_connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
    if cursor.fetchone():
        return
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE {}")
    locale = _find_utf8_locale(maintenance_connection)
    maintenance_connection.execute(statement.format(sql.Identifier(name), sql.Literal(locale)))


def _find_utf8_locale(maintenance_connection: psycopg.Connection) -> str:
    """Return a UTF-8 locale of the server. Under LC_CTYPE=C, pg_trgm ignores Arabic letters."""
    row = maintenance_connection.execute(
        "SELECT collctype FROM pg_collation WHERE collctype ~* '^(C|en_US)[.]utf-?8$' ORDER BY 1"
    ).fetchone()
    if row is None:
        raise CommandError(
            "PostgreSQL has neither the C.UTF-8 nor the en_US.UTF-8 locale. "
            "Create the database of DATABASE_URL with another UTF-8 locale."
        )
    return str(row[0])
